import { useTranslation } from 'react-i18next';

import type { TradeRequestResponse } from '@/api/generated';
import { useTradeRequestsInfiniteQuery } from '@/api/tradeRequests';
import { CloseRequestSheet } from '@/components/requests/CloseRequestSheet';
import { SentRequestCard, SentRequestListSkeleton } from '@/components/requests/SentRequestCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSheetSubject } from '@/hooks/useSheetSubject';
import type { RootScreenProps } from '@/navigation/types';

export function SentRequestsScreen({ navigation }: RootScreenProps<'SentRequests'>) {
  const { t } = useTranslation();
  const query = useTradeRequestsInfiniteQuery({ direction: 'sent' });
  const withdrawal = useSheetSubject<TradeRequestResponse>();

  return (
    <Screen header={<ScreenHeader title={t('requests.sent.title')} />}>
      <PagedList
        query={query}
        keyExtractor={(request) => request.id}
        renderItem={(request) => (
          <SentRequestCard request={request} onWithdraw={() => withdrawal.openSheet(request)} />
        )}
        skeleton={<SentRequestListSkeleton />}
        empty={
          <EmptyState
            icon="paper-plane-outline"
            title={t('requests.sent.emptyTitle')}
            message={t('requests.sent.emptyMessage')}
            action={{
              label: t('requests.sent.browse'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        }
      />
      <CloseRequestSheet
        {...withdrawal.visibility}
        request={withdrawal.subject}
        action="withdraw"
      />
    </Screen>
  );
}
