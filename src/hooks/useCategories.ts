import { useListCategoriesQuery } from '@/api/catalog';
import { isIconName, type IconName } from '@/constants/icons';

import { useLanguage } from './useLanguage';

const DEFAULT_CATEGORY_ICON: IconName = 'pricetag-outline';

interface LocalizedCategory {
  id: string;
  name: string;
  icon: IconName;
  active: boolean;
}

/** Returns the categories in the app's language. The getters also resolve inactive categories. */
export function useCategories() {
  const language = useLanguage();
  const query = useListCategoriesQuery();
  const categories = (query.data?.results ?? []).map(
    ({ id, nameTr, nameEn, icon, active }): LocalizedCategory => ({
      id,
      name: language === 'tr' ? nameTr : nameEn,
      icon: isIconName(icon) ? icon : DEFAULT_CATEGORY_ICON,
      active,
    }),
  );
  const findCategory = (categoryId: string) => categories.find(({ id }) => id === categoryId);

  return {
    query,
    activeCategories: categories.filter(({ active }) => active),
    getCategoryName: (categoryId: string) => findCategory(categoryId)?.name ?? '',
    getCategoryIcon: (categoryId: string) =>
      findCategory(categoryId)?.icon ?? DEFAULT_CATEGORY_ICON,
  };
}
