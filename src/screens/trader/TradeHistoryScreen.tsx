import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTradeHistoryInfiniteQuery } from '@/api/account';
import { TradeHistoryCard, TradeHistorySkeleton } from '@/components/account/TradeHistoryCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { RootScreenProps } from '@/navigation/types';

const STATES = ['completed', 'cancelled'] as const;

export function TradeHistoryScreen({ navigation }: RootScreenProps<'TradeHistory'>) {
  const { t } = useTranslation();
  const [state, setState] = useState<(typeof STATES)[number]>('completed');
  const query = useTradeHistoryInfiniteQuery({ state }, { refetchOnMountOrArgChange: true });

  return (
    <Screen header={<ScreenHeader title={t('profile.history.title')} />}>
      <PagedList
        query={query}
        skeleton={<TradeHistorySkeleton />}
        keyExtractor={(match) => match.id}
        header={
          <SegmentedControl
            options={STATES.map((value) => ({ value, label: t(`profile.history.${value}.tab`) }))}
            value={state}
            onChange={setState}
          />
        }
        renderItem={(match) => (
          <TradeHistoryCard
            match={match}
            onPress={() => navigation.navigate('Chat', { matchId: match.id })}
          />
        )}
        empty={
          <EmptyState
            icon="swap-horizontal"
            title={t(`profile.history.${state}.emptyTitle`)}
            message={t(`profile.history.${state}.emptyMessage`)}
            action={{
              label: t('profile.history.browse'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        }
      />
    </Screen>
  );
}
