import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { SavedSearchResponse } from '@/api/generated';
import { useDeleteSavedSearchMutation, useMarkSearchOpenedMutation } from '@/api/savedSearches';
import { BandLabel } from '@/components/item/BandLabel';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useOpenSearch } from '@/hooks/useOpenSearch';

import { formatNewItemCount } from './formatNewItemCount';
import { useSearchDescription } from './useSearchDescription';

export function SavedSearchRow({ search }: { search: SavedSearchResponse }) {
  const { t } = useTranslation();
  const openSearch = useOpenSearch();
  const [markSearchOpened] = useMarkSearchOpenedMutation();
  const [deleteSavedSearch] = useDeleteSavedSearchMutation();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const { icon, name, details } = useSearchDescription(search.filters);
  const { band } = search.filters;
  const hasNewItems = search.newItemCount > 0;

  function openResults() {
    // A failure leaves the count as it is, which loses nothing.
    void markSearchOpened({ searchId: search.id });
    openSearch(search.filters);
  }

  return (
    <View className="flex-row items-center pr-1">
      <Pressable
        role="button"
        onPress={openResults}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3 active:opacity-70"
      >
        <IconCircle icon={icon} tone={hasNewItems ? 'accent' : 'neutral'} />
        <View className="flex-1 gap-0.5">
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          {band !== null && <BandLabel band={band} />}
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            <Text variant="secondary" color="muted" className="shrink">
              {details}
            </Text>
            {hasNewItems && (
              <Pill tone="accent" label={formatNewItemCount(search.newItemCount, t)} />
            )}
          </View>
        </View>
      </Pressable>
      <IconButton
        icon="trash-outline"
        color="muted"
        label={t('saved.searches.deleteNamed', { name })}
        onPress={() => setIsDeleteSheetOpen(true)}
      />
      <ConfirmSheet
        open={isDeleteSheetOpen}
        onClose={() => setIsDeleteSheetOpen(false)}
        title={t('saved.searches.deleteTitle')}
        message={t('saved.searches.deleteMessage', { name })}
        confirmLabel={t('saved.searches.delete')}
        onConfirm={() => deleteSavedSearch({ searchId: search.id }).unwrap()}
      />
    </View>
  );
}
