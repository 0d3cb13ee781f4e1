import { useTranslation } from 'react-i18next';

import type { ItemCard } from '@/api/generated';

import { useCategories } from './useCategories';

/** Returns `Open to all offers` or `Wants Furniture, Books`. */
export function useWantedLabel(item: Pick<ItemCard, 'openToAll' | 'wantedCategoryIds'>): string {
  const { t } = useTranslation();
  const { getCategoryName } = useCategories();
  if (item.openToAll) {
    return t('common.item.openToAll');
  }
  const categories = item.wantedCategoryIds.map(getCategoryName).filter(Boolean).join(', ');
  return t('common.item.wants', { categories });
}
