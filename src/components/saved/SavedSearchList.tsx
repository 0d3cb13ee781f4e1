import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useListSavedSearchesQuery } from '@/api/savedSearches';
import { DividedList } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconText } from '@/components/ui/IconText';
import { QueryState } from '@/components/ui/QueryState';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useRefreshControl } from '@/hooks/useRefreshControl';

import { SavedSearchRow } from './SavedSearchRow';

const MAX_SAVED_SEARCHES = 20;

export function SavedSearchList({ onBrowse }: { onBrowse: () => void }) {
  const { t } = useTranslation();
  const query = useListSavedSearchesQuery();
  const refreshControl = useRefreshControl(query.refetch);
  const bottomInset = useBottomInset();

  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1, gap: 12, padding: 16, paddingBottom: 16 + bottomInset }}
    >
      <QueryState query={query} skeleton={<ListSkeleton round thumbnailSize={40} />}>
        {({ results }) =>
          results.length === 0 ? (
            <EmptyState
              icon="bookmark"
              title={t('saved.searches.empty')}
              message={t('saved.searches.emptyMessage')}
              action={{ label: t('saved.searches.startSearch'), onPress: onBrowse }}
            />
          ) : (
            <>
              <DividedList>
                {results.map((search) => (
                  <SavedSearchRow key={search.id} search={search} />
                ))}
              </DividedList>
              <IconText icon="information-circle-outline" variant="secondary">
                {t('saved.searches.usage', { used: results.length, max: MAX_SAVED_SEARCHES })}
              </IconText>
            </>
          )
        }
      </QueryState>
    </ScrollView>
  );
}
