import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SearchFilters } from '@/api/feed';
import { useListSavedSearchesQuery, useSaveSearchMutation } from '@/api/savedSearches';
import { Chip } from '@/components/ui/Chip';
import { showToast } from '@/components/ui/toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { buildSearchKey, isSavableSearch, pickSearchFilters } from './searchFilters';

/** A chip that saves `filters`, or opens the saved searches if they already include `filters`. */
export function SaveSearchButton({ filters }: { filters: SearchFilters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSavable = isSavableSearch(filters);
  const { data } = useListSavedSearchesQuery(undefined, { skip: !isSavable });
  const [saveSearch] = useSaveSearchMutation();
  const openSavedSearches = () => navigation.navigate('Saved', { tab: 'searches' });
  const { run, isPending } = useAsyncAction(async () => {
    await saveSearch({ newSavedSearch: pickSearchFilters(filters) }).unwrap();
    showToast(t('saved.searches.saved'), {
      detail: t('saved.searches.savedDetail'),
      onPress: openSavedSearches,
    });
  });
  if (!isSavable) {
    return null;
  }

  const searchKey = buildSearchKey(filters);
  const isSaved = data?.results.some((search) => buildSearchKey(search.filters) === searchKey);
  return isSaved ? (
    <Chip
      role="button"
      selected
      icon="bookmark"
      label={t('saved.searches.saved')}
      onPress={openSavedSearches}
    />
  ) : (
    <Chip
      icon="bookmark-outline"
      label={t(isPending ? 'saved.searches.saving' : 'saved.searches.save')}
      onPress={run}
    />
  );
}
