import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { IconButton } from '@/components/ui/IconButton';
import { useThemeColors } from '@/hooks/useThemeColors';

/** The back and overflow buttons over a photo, under a scrim that keeps the status bar legible. */
export function FloatingHeader({ onOpenMenu }: { onOpenMenu?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();

  return (
    <View className="absolute inset-x-0 top-0" style={styles.passThrough}>
      <FocusedStatusBar onDarkSurface />
      <LinearGradient
        colors={[colors.scrim, 'transparent']}
        style={{ height: insets.top + 4, pointerEvents: 'none' }}
      />
      <View className="flex-row justify-between px-3.5" style={styles.passThrough}>
        <IconButton
          variant="floating"
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        {onOpenMenu && (
          <IconButton
            variant="floating"
            icon="ellipsis-horizontal"
            label={t('common.moreOptions')}
            onPress={onOpenMenu}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });
