import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CategoryResponse } from '@/api/generated';
import { useReorderCategoriesMutation } from '@/api/moderation';
import { CategoryOrderList } from '@/components/moderation/CategoryOrderList';
import { CategorySheet } from '@/components/moderation/CategorySheet';
import { Button } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { MenuRow } from '@/components/ui/MenuRow';
import { Pill } from '@/components/ui/Pill';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { showToast } from '@/components/ui/toast';
import { useCategories } from '@/hooks/useCategories';
import { useLanguage } from '@/hooks/useLanguage';
import { useSheetSubject } from '@/hooks/useSheetSubject';

export function ManageCategoriesScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { query, getCategoryIcon, getCategoryName } = useCategories();
  const [reorderCategories] = useReorderCategoriesMutation();
  const editSheet = useSheetSubject<CategoryResponse>();
  const [isAdding, setIsAdding] = useState(false);
  // Null unless the moderator is reordering.
  const [draftIds, setDraftIds] = useState<string[] | null>(null);
  const savedIds = query.data?.results.map(({ id }) => id) ?? [];
  // A category that another moderator adds meanwhile joins the end of the draft.
  const orderedIds = draftIds && [...new Set([...draftIds, ...savedIds])];

  async function saveOrder(categoryIds: string[]) {
    await reorderCategories({ categoryOrder: { categoryIds } }).unwrap();
    showToast(t('moderation.categories.orderSaved'));
    setDraftIds(null);
  }

  const footer = query.data && (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        label={t(orderedIds ? 'common.cancel' : 'moderation.categories.reorder')}
        variant="secondary"
        className="min-w-[40%] grow"
        onPress={() => setDraftIds(orderedIds ? null : savedIds)}
      />
      <Button
        label={t(orderedIds ? 'moderation.categories.saveOrder' : 'moderation.categories.add')}
        className="min-w-[40%] grow"
        onPress={() => (orderedIds ? saveOrder(orderedIds) : setIsAdding(true))}
      />
    </View>
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('moderation.categories.title')} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<ListSkeleton round rowCount={8} thumbnailSize={36} />}>
        {({ results }) =>
          orderedIds ? (
            <CategoryOrderList categoryIds={orderedIds} onChange={setDraftIds} />
          ) : (
            <DividedList>
              {results.map((category) => (
                <MenuRow
                  key={category.id}
                  icon={getCategoryIcon(category.id)}
                  label={getCategoryName(category.id)}
                  description={language === 'tr' ? category.nameEn : category.nameTr}
                  trailing={
                    category.active ? undefined : (
                      <Pill icon="eye-off-outline" label={t('moderation.categories.inactive')} />
                    )
                  }
                  onPress={() => editSheet.openSheet(category)}
                />
              ))}
            </DividedList>
          )
        }
      </QueryState>
      {query.data && (
        <IconText icon="cloud-done-outline" variant="secondary">
          {t('moderation.categories.hint')}
        </IconText>
      )}
      <CategorySheet open={isAdding} onClose={() => setIsAdding(false)} />
      {editSheet.subject && (
        <CategorySheet {...editSheet.visibility} category={editSheet.subject} />
      )}
    </ScrollScreen>
  );
}
