import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenComplaintsInfiniteQuery } from '@/api/moderation';
import { Avatar } from '@/components/ui/Avatar';
import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { TraderName } from '@/components/user/TraderName';

import { ComplaintOverview } from './ComplaintOverview';
import { EmptyModerationList } from './EmptyModerationList';
import { ComplaintQueueSkeleton } from './skeletons';

export function ComplaintQueue({ onRefresh }: { onRefresh: () => unknown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOpenComplaintsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });

  return (
    <PagedList
      query={query}
      onRefresh={onRefresh}
      keyExtractor={({ id }) => id}
      renderItem={(complaint) => (
        <Card
          className="gap-2.5 p-3.5"
          onPress={() => navigation.navigate('ComplaintReview', { complaintId: complaint.id })}
        >
          <ComplaintOverview complaint={complaint} numberOfLines={2} />
          <Divider />
          <View className="flex-row items-center gap-2">
            <Avatar name={complaint.target.displayName} size={28} />
            <View className="flex-1">
              <TraderName user={complaint.target} variant="label" />
            </View>
            <Icon name="chevron-forward" size={18} color="muted" />
          </View>
        </Card>
      )}
      skeleton={<ComplaintQueueSkeleton />}
      empty={
        <EmptyModerationList
          query={query}
          icon="flag-outline"
          tone="success"
          title={t('moderation.complaint.emptyTitle')}
          message={t('moderation.complaint.emptyMessage')}
        />
      }
    />
  );
}
