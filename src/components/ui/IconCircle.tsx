import { View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { type Tone, tones } from '@/constants/tones';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  iconColor?: ColorToken;
}

export function IconCircle({ icon, tone = 'neutral', size = 40, iconColor }: IconCircleProps) {
  const colors = useThemeColors();
  const { foreground, background } = tones[tone];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={iconColor ?? foreground} />
    </View>
  );
}
