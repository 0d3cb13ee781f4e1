import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { QueryState } from '@/components/ui/QueryState';
import { SelectField } from '@/components/ui/SelectField';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useCategories } from '@/hooks/useCategories';

import { useItemField } from './useItemField';

export function CategoryField() {
  const { t } = useTranslation();
  const { query, activeCategories, getCategoryName, getCategoryIcon } = useCategories();
  const { value: categoryId, error, setValue } = useItemField('categoryId');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <QueryState
      query={query}
      skeleton={
        <SkeletonGroup>
          <Skeleton className="mt-6 h-[52px] rounded-control" />
        </SkeletonGroup>
      }
    >
      {() => (
        <>
          <SelectField
            label={t('common.item.category')}
            value={categoryId && getCategoryName(categoryId)}
            icon={categoryId ? getCategoryIcon(categoryId) : undefined}
            error={error}
            onPress={() => setIsSheetOpen(true)}
          />
          <OptionSheet
            open={isSheetOpen}
            onClose={() => setIsSheetOpen(false)}
            title={t('common.item.category')}
            options={activeCategories.map(({ id, name, icon }) => ({
              value: id,
              label: name,
              icon,
            }))}
            value={categoryId}
            onSelect={setValue}
          />
        </>
      )}
    </QueryState>
  );
}
