import { useTranslation } from 'react-i18next';

import { formatNewItemCount } from '@/components/saved/formatNewItemCount';
import { SavedItemList } from '@/components/saved/SavedItemList';
import { SavedSearchList } from '@/components/saved/SavedSearchList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useNewSearchResultCount } from '@/hooks/useNewSearchResultCount';
import type { RootScreenProps } from '@/navigation/types';
import { joinDetails } from '@/utils/text';

export function SavedScreen({ navigation, route }: RootScreenProps<'Saved'>) {
  const { t } = useTranslation();
  const tab = route.params?.tab ?? 'items';
  const newItemCount = useNewSearchResultCount();
  const searchesLabel = joinDetails(
    t('saved.searches.tab'),
    newItemCount > 0 && formatNewItemCount(newItemCount, t),
  );
  const openHome = () => navigation.popTo('Tabs', { screen: 'Home' });

  return (
    <Screen header={<ScreenHeader title={t('saved.title')} />}>
      <SegmentedControl
        proportional
        className="mx-4 mt-3"
        value={tab}
        onChange={(selectedTab) => navigation.setParams({ tab: selectedTab })}
        options={[
          { value: 'items', label: t('saved.items.tab') },
          { value: 'searches', label: searchesLabel },
        ]}
      />
      {tab === 'searches' ? (
        <SavedSearchList onBrowse={openHome} />
      ) : (
        <SavedItemList onBrowse={openHome} />
      )}
    </Screen>
  );
}
