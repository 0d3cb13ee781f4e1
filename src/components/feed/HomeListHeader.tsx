import { useTranslation } from 'react-i18next';

import type { ItemSummary } from '@/api/generated';
import { SaveSearchButton } from '@/components/saved/SaveSearchButton';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useCities } from '@/hooks/useCities';

import { FirstItemCard } from './FirstItemCard';
import { ScopeChips } from './ScopeChips';
import type { HomeFilterState } from './useHomeFilters';

interface HomeListHeaderProps {
  filterState: HomeFilterState;
  /** Undefined while loading, as is `inReviewCount`. */
  activeItems: ItemSummary[] | undefined;
  inReviewCount: number | undefined;
  /** Leaves out the first-item card, which would push Retry off the screen. */
  hasFeedFailed: boolean;
}

export function HomeListHeader({
  filterState,
  activeItems,
  inReviewCount,
  hasFeedFailed,
}: HomeListHeaderProps) {
  const { t } = useTranslation();
  const { getCityName } = useCities();
  const { filters, scope, isNarrowed, changeFilters } = filterState;
  const needsFirstItem = activeItems?.length === 0 && inReviewCount !== undefined;

  function getHeading(): string {
    if (filters.cityCode === null) {
      return t('home.newEverywhere');
    }
    // The name is empty until the cities have loaded.
    const city = getCityName(filters.cityCode);
    return city === '' ? t('home.newItems') : t('home.newInCity', { city });
  }

  return (
    <>
      {activeItems && activeItems.length > 0 && (
        <ScopeChips
          activeItems={activeItems}
          value={scope}
          onChange={(pickedScope) => changeFilters({ scope: pickedScope })}
        />
      )}
      {needsFirstItem && !isNarrowed && !hasFeedFailed && (
        <>
          <FirstItemCard inReviewCount={inReviewCount} />
          <SectionHeading className="mt-1" title={getHeading()} />
        </>
      )}
      {isNarrowed && (
        <SectionHeading
          title={t('home.results')}
          className="-my-1"
          trailing={<SaveSearchButton filters={filters} />}
        />
      )}
    </>
  );
}
