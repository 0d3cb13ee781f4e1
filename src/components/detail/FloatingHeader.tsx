import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/hooks/useThemeColors';

/** The header's height under the status bar. */
export const FLOATING_HEADER_HEIGHT = 52;

interface FloatingHeaderProps {
  /** Turns the header into an opaque bar with this title, once the photo has scrolled away. */
  title?: string;
  /** False over the skeleton, which needs no scrim. */
  hasPhoto: boolean;
  onOpenMenu?: () => void;
}

/** The back and overflow buttons over a photo, under a scrim that keeps the status bar legible. */
export function FloatingHeader({ title, hasPhoto, onOpenMenu }: FloatingHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const isOpaque = title !== undefined;
  const hasScrim = hasPhoto && !isOpaque;
  const buttonVariant = isOpaque ? 'plain' : 'floating';

  return (
    <View className="absolute inset-x-0 top-0" style={styles.passThrough}>
      <FocusedStatusBar onDarkSurface={hasScrim} />
      {isOpaque && <View className="absolute inset-0 border-b border-border bg-card" />}
      {hasScrim && (
        <LinearGradient
          colors={[colors.scrim, 'transparent']}
          style={[styles.scrim, { height: insets.top + FLOATING_HEADER_HEIGHT }]}
        />
      )}
      <View
        className="flex-row items-center justify-between gap-1 px-3.5"
        style={[styles.passThrough, { marginTop: insets.top, height: FLOATING_HEADER_HEIGHT }]}
      >
        <IconButton
          variant={buttonVariant}
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        {isOpaque && (
          <Text variant="heading" numberOfLines={1} className="flex-1">
            {title}
          </Text>
        )}
        {onOpenMenu && (
          <IconButton
            variant={buttonVariant}
            icon="ellipsis-horizontal"
            label={t('common.moreOptions')}
            onPress={onOpenMenu}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0.8, pointerEvents: 'none' },
});
