import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemDetail } from '@/api/generated';
import { useGetItemQuery } from '@/api/items';
import { EditorSkeleton } from '@/components/editor/EditorSkeleton';
import { ItemEditor } from '@/components/editor/ItemEditor';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { showToast } from '@/components/ui/toast';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { RootScreenProps } from '@/navigation/types';
import { isItemEditable } from '@/utils/tradeStates';

export function ItemEditorScreen({ navigation, route }: RootScreenProps<'ItemEditor'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const itemId = route.params?.itemId;
  const query = useGetItemQuery(itemId === undefined ? skipToken : { itemId });
  const [discardCount, setDiscardCount] = useState(0);
  const item = query.currentData;
  const isOwner = item !== undefined && item.ownerId === user?.id;
  const isEditable = isOwner && isItemEditable(item);

  function handleSaved({ state }: ItemDetail) {
    showToast(t(state === 'pending_review' ? 'editor.submitted' : 'editor.saved'));
    // The user may have closed the editor while the save was running.
    if (!navigation.isFocused()) {
      return;
    }
    if (itemId === undefined) {
      navigation.popTo('Tabs', { screen: 'Profile' });
    } else {
      navigation.goBack();
    }
  }

  if (itemId === undefined || isEditable) {
    return (
      <ItemEditor
        key={discardCount}
        item={item}
        onSaved={handleSaved}
        onDraftDiscarded={() => setDiscardCount(discardCount + 1)}
      />
    );
  }
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('editor.editTitle')} leading="close" />}
      footer={query.isLoading && <Skeleton className="h-[52px] rounded-control" />}
    >
      <QueryState query={query} skeleton={<EditorSkeleton />}>
        {() => (
          <EmptyState
            icon="lock-closed"
            title={t('editor.notEditable')}
            message={t(isOwner ? 'errors.item_not_editable' : 'errors.forbidden')}
            action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
          />
        )}
      </QueryState>
    </ScrollScreen>
  );
}
