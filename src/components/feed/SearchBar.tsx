import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';

const SEARCH_DELAY_MS = 250;
const MAX_QUERY_LENGTH = 100;

interface SearchBarProps {
  placeholder: string;
  query: string;
  /** Receives the trimmed text once the user pauses typing. */
  onQueryChange: (query: string) => void;
  filterCount: number;
  onOpenFilters: () => void;
}

/** The search field and the filter button of a gradient header. */
export function SearchBar({
  placeholder,
  query,
  onQueryChange,
  filterCount,
  onOpenFilters,
}: SearchBarProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(query);
  const [previousQuery, setPreviousQuery] = useState(query);
  const typedQuery = text.trim();
  if (query !== previousQuery) {
    setPreviousQuery(query);
    setText(query === typedQuery ? text : query);
  }

  const submitQuery = useEffectEvent(onQueryChange);
  useEffect(() => {
    if (typedQuery === query) {
      return;
    }
    const timer = setTimeout(() => submitQuery(typedQuery), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedQuery, query]);

  return (
    <View className="flex-row items-center gap-2">
      <SearchField
        className="flex-1"
        placeholder={placeholder}
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <IconButton
        icon="options-outline"
        variant="glass"
        label={
          filterCount > 0 ? t('home.filters.active', { count: filterCount }) : t('common.filters')
        }
        badgeCount={filterCount}
        onPress={onOpenFilters}
      />
    </View>
  );
}
