import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { type Option, OptionRow } from '@/components/ui/OptionRow';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet, type SheetVisibilityProps } from '@/components/ui/Sheet';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useCities } from '@/hooks/useCities';
import { compareTurkish, matchesSearchQuery } from '@/utils/text';

interface LocationSheetProps<Value> extends SheetVisibilityProps {
  title: string;
  searchPlaceholder: string;
  options: Option<Value>[];
  /** Adds a first option whose value is `null`. */
  nullLabel?: string;
  value: Value | null;
  onSelect: (value: Value | null) => void;
}

function OptionListSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: 12 }, (_, index) => (
        <View key={index} className="h-12 flex-row items-center justify-between">
          <Skeleton className={`h-3.5 rounded-full ${index % 2 === 0 ? 'w-1/3' : 'w-1/4'}`} />
          <Skeleton className="size-5 rounded-full" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

/** Lists cities or districts in Turkish alphabetical order. Search also matches a plate code. */
export function LocationSheet<Value extends string | number>({
  open,
  onClose,
  title,
  searchPlaceholder,
  options,
  nullLabel,
  value,
  onSelect,
}: LocationSheetProps<Value>) {
  const { t } = useTranslation();
  const { query } = useCities();
  const [searchText, setSearchText] = useState('');
  const matches = options
    .filter(
      (option) =>
        matchesSearchQuery(option.label, searchText) || option.value === Number(searchText),
    )
    .sort((first, second) => compareTurkish(first.label, second.label));

  function handleClose() {
    setSearchText('');
    onClose();
  }

  function handleSelect(selectedValue: Value | null) {
    handleClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet
      open={open}
      onClose={handleClose}
      title={title}
      fullHeight
      header={
        <SearchField
          surface="fill"
          placeholder={searchPlaceholder}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <QueryState query={query} skeleton={<OptionListSkeleton />}>
        {() => (
          <View role="radiogroup">
            {nullLabel && searchText === '' ? (
              <OptionRow
                label={nullLabel}
                selected={value === null}
                onPress={() => handleSelect(null)}
              />
            ) : null}
            {matches.map((option) => (
              <OptionRow
                key={option.value}
                label={option.label}
                selected={option.value === value}
                onPress={() => handleSelect(option.value)}
              />
            ))}
            {matches.length === 0 && (
              <EmptyState
                icon="search"
                title={t('common.noResults')}
                message={t('common.noResultsHint')}
              />
            )}
          </View>
        )}
      </QueryState>
    </Sheet>
  );
}
