import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { resolveServerUrl } from '@/api/serverUrl';
import { IconText } from '@/components/ui/IconText';
import { useThemeColors } from '@/hooks/useThemeColors';

/** A photo whose view has the photo's own aspect ratio, so that a zoomed pan stops at its edges. */
export function FittedPhoto({ url, label }: { url: string; label: string }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const windowSize = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <View
      className="items-center justify-center"
      style={fitContainer(aspectRatio ?? 1, windowSize)}
    >
      {hasFailed && (
        <IconText icon="image-outline" variant="secondary" color="onPrimary">
          {t('common.loadFailed')}
        </IconText>
      )}
      {!hasFailed && aspectRatio === null && <ActivityIndicator color={colors.onPrimary} />}
      <Image
        source={{ uri: resolveServerUrl(url) }}
        contentFit="contain"
        draggable={false}
        allowDownscaling={false}
        accessible
        accessibilityLabel={label}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
