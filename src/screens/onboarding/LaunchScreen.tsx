import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { useThemeColors } from '@/hooks/useThemeColors';

interface LaunchScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Shown outside the navigator: while the account loads, if that fails, and after a crash. */
export function LaunchScreen({ error, onRetry }: LaunchScreenProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View className="flex-1 justify-center bg-background">
      {error === undefined ? (
        <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
      ) : (
        <ErrorState error={error} onRetry={onRetry} />
      )}
    </View>
  );
}
