import { useTranslation } from 'react-i18next';

import { useTradeRequestsInfiniteQuery } from '@/api/tradeRequests';
import { CloseRequestSheet } from '@/components/requests/CloseRequestSheet';
import { SentRequestCard } from '@/components/requests/SentRequestCard';
import { useRequestSheet } from '@/components/requests/useRequestSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootScreenProps } from '@/navigation/types';

export function SentRequestsScreen({ navigation }: RootScreenProps<'SentRequests'>) {
  const { t } = useTranslation();
  const query = useTradeRequestsInfiniteQuery({ direction: 'sent' });
  const withdrawal = useRequestSheet();

  return (
    <Screen header={<ScreenHeader title={t('requests.sent.title')} />}>
      <PagedList
        query={query}
        keyExtractor={(request) => request.id}
        renderItem={(request) => (
          <SentRequestCard request={request} onWithdraw={() => withdrawal.openSheet(request)} />
        )}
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
      <CloseRequestSheet {...withdrawal.sheetProps} action="withdraw" />
    </Screen>
  );
}
