import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import {
  fontFamilies,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  typeScale,
} from '@/constants/typography';
import { useThemeColors } from '@/hooks/useThemeColors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
  /** Uses fixed-width digits, for prices and counters. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  tabular = false,
  style,
  ...props
}: TextProps) {
  const colors = useThemeColors();
  const { weight: defaultWeight, ...metrics } = typeScale[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        { ...metrics, fontFamily: fontFamilies[weight ?? defaultWeight], color: colors[color] },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
