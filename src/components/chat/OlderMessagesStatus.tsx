import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useThemeColors } from '@/hooks/useThemeColors';

interface OlderMessagesStatusProps {
  hasFailed: boolean;
  onRetry: () => void;
}

/** Renders above the oldest loaded message while the server has earlier ones. */
export function OlderMessagesStatus({ hasFailed, onRetry }: OlderMessagesStatusProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View className="mt-6 min-h-14 flex-row items-center justify-center gap-2 px-4">
      {hasFailed ? (
        <>
          <Text variant="secondary" color="muted" className="shrink">
            {t('chat.olderFailed')}
          </Text>
          <TextLink label={t('common.retry')} onPress={onRetry} />
        </>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
      )}
    </View>
  );
}
