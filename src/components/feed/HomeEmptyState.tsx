import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

import type { HomeFilterState } from './useHomeFilters';

interface HomeEmptyStateProps {
  filterState: HomeFilterState;
  hasActiveItems: boolean;
}

/** Offers each step that would widen an empty feed. */
export function HomeEmptyState({ filterState, hasActiveItems }: HomeEmptyStateProps) {
  const { t } = useTranslation();
  const { filters, scope, isNarrowed, changeFilters, clearFilters } = filterState;
  const actions = [
    filters.cityCode !== null && {
      label: t('home.empty.showAllTurkey'),
      onPress: () => changeFilters({ cityCode: null, district: null }),
    },
    hasActiveItems &&
      scope.kind !== 'all' && {
        label: t('home.empty.showAllRanges'),
        onPress: () => changeFilters({ scope: { kind: 'all' } }),
      },
    isNarrowed && { label: t('home.filters.clear'), onPress: clearFilters },
  ].filter((action) => action !== false);

  return (
    <View className="items-center">
      <EmptyState
        className="!pb-5 !pt-8"
        icon={isNarrowed ? 'search' : 'swap-horizontal'}
        title={t(isNarrowed ? 'common.noResults' : 'home.empty.title')}
        message={t(isNarrowed ? 'home.empty.noResultsMessage' : 'home.empty.message')}
      />
      <View className="min-w-56 gap-1">
        {actions.map((action, index) => (
          <Button key={action.label} {...action} variant={index === 0 ? 'tinted' : 'text'} />
        ))}
      </View>
    </View>
  );
}
