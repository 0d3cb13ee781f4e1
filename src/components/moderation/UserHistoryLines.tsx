import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UserHistory } from '@/api/generated';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

/** A user's join date and review counts, with pills for a suspension and for complaints. */
export function UserHistoryLines({ history }: { history: UserHistory }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isSuspended, upheldComplaintCount, openComplaintCount } = history;

  return (
    <View className="gap-1.5">
      <Text variant="secondary" color="muted">
        {joinDetails(
          t('moderation.history.joined', { date: formatDate(history.joinedAt, language) }),
          t('moderation.history.items', {
            approved: history.approvedItemCount,
            rejected: history.rejectedItemCount,
          }),
        )}
      </Text>
      {(isSuspended || upheldComplaintCount > 0 || openComplaintCount > 0) && (
        <View className="flex-row flex-wrap gap-1.5">
          {isSuspended && (
            <Pill tone="accent" icon="ban" label={t('moderation.history.suspended')} />
          )}
          {upheldComplaintCount > 0 && (
            <Pill
              tone="accent"
              label={t('moderation.history.upheld', { count: upheldComplaintCount })}
            />
          )}
          {openComplaintCount > 0 && (
            <Pill
              tone="warning"
              label={t('moderation.history.open', { count: openComplaintCount })}
            />
          )}
        </View>
      )}
    </View>
  );
}
