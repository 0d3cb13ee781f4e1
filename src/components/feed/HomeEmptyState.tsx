import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';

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

  // The first-item card is above, and a second large block would push the action off the screen.
  if (!hasActiveItems && !isNarrowed) {
    return (
      <Notice
        tone="neutral"
        icon="swap-horizontal"
        message={t('home.empty.title')}
        actions={actions.length > 0 ? actions : undefined}
      />
    );
  }
  const [firstAction, ...otherActions] = actions;
  return (
    <EmptyState
      icon={isNarrowed ? 'search' : 'swap-horizontal'}
      title={t(isNarrowed ? 'common.noResults' : 'home.empty.title')}
      message={t(isNarrowed ? 'home.empty.noResultsMessage' : 'home.empty.message')}
      action={firstAction && { ...firstAction, variant: 'tinted' }}
    >
      {otherActions.map((action) => (
        <Button key={action.label} {...action} variant="text" size="medium" />
      ))}
    </EmptyState>
  );
}
