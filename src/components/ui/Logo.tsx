import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

import { Text } from './Text';

/** The mark and wordmark, for use on the gradient. */
export function Logo({ size = 28 }: { size?: number }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.appName')}
      className="flex-row items-center gap-2"
    >
      <Svg
        width={size}
        height={size}
        viewBox="0 0 32 32"
        fill="none"
        strokeWidth={3.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M5 12.5H27L20.5 6" stroke={colors.onPrimary} />
        <Path d="M27 19.5H5L11.5 26" stroke={colors.goldOnGradient} />
      </Svg>
      <Text
        variant="title"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.8, lineHeight: size }}
      >
        {t('common.wordmark')}
      </Text>
    </View>
  );
}
