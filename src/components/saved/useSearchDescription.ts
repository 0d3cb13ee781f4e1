import { useTranslation } from 'react-i18next';

import type { SearchFilters } from '@/api/generated';
import { useCategories } from '@/hooks/useCategories';
import { useCities } from '@/hooks/useCities';
import { joinDetails } from '@/utils/text';

/** Names a search by its text or else its category, and lists the other filters, except the band. */
export function useSearchDescription(filters: SearchFilters) {
  const { t } = useTranslation();
  const { getCategoryName, getCategoryIcon } = useCategories();
  const { formatLocation } = useCities();
  const { query, categoryId, cityCode, district, condition } = filters;
  const categoryName = categoryId === null ? null : getCategoryName(categoryId);

  return {
    icon: categoryId === null ? ('search' as const) : getCategoryIcon(categoryId),
    name: query ?? categoryName ?? t('saved.searches.allItems'),
    details: joinDetails(
      query !== null && categoryName,
      cityCode === null ? t('common.location.allTurkey') : formatLocation(cityCode, district),
      condition && t(`common.condition.${condition}`),
    ),
  };
}
