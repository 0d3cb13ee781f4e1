import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { resolveServerUrl } from '@/api/serverUrl';
import { useThemeColors } from '@/hooks/useThemeColors';

interface FittedPhotoProps {
  url: string;
  label: string;
  onError: () => void;
}

/** A photo whose view has the photo's own aspect ratio, so that a zoomed pan stops at its edges. */
export function FittedPhoto({ url, label, onError }: FittedPhotoProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const windowSize = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  return (
    <View
      className="items-center justify-center"
      style={fitContainer(aspectRatio ?? 1, windowSize)}
    >
      {aspectRatio === null && (
        <ActivityIndicator size="large" color={colors.onPrimary} aria-label={t('common.loading')} />
      )}
      <Image
        source={{ uri: resolveServerUrl(url) }}
        contentFit="contain"
        draggable={false}
        allowDownscaling={false}
        accessible
        accessibilityLabel={label}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
