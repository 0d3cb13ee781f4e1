import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import logoImage from '../../../assets/images/logo.svg';
import { Text } from './Text';

/** The mark and wordmark, for use on the gradient. */
export function Logo({ size = 28 }: { size?: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.appName')}
      className="flex-row items-center gap-2"
    >
      <Image source={logoImage} accessibilityLabel="" style={{ width: size, height: size }} />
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
