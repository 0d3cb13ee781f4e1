import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SelectField } from '@/components/ui/SelectField';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useCategories } from '@/hooks/useCategories';
import { getErrorMessage } from '@/utils/errorMessage';

import { useItemField } from './useItemField';

export function CategoryField() {
  const { t } = useTranslation();
  const { query, activeCategories, getCategoryName, getCategoryIcon } = useCategories();
  const { value: categoryId, error, setValue } = useItemField('categoryId');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('common.item.category');

  if (query.data === undefined) {
    return (
      <Field label={label}>
        {query.isError && !query.isFetching ? (
          <Notice
            tone="warning"
            icon="alert-circle"
            message={getErrorMessage(query.error)}
            actions={[{ label: t('common.retry'), onPress: () => void query.refetch() }]}
          />
        ) : (
          <SkeletonGroup>
            <Skeleton className="h-[52px] rounded-control" />
          </SkeletonGroup>
        )}
      </Field>
    );
  }
  return (
    <>
      <SelectField
        label={label}
        value={categoryId && getCategoryName(categoryId)}
        icon={categoryId ? getCategoryIcon(categoryId) : undefined}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        open={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        options={activeCategories.map(({ id, name, icon }) => ({ value: id, label: name, icon }))}
        value={categoryId}
        onSelect={setValue}
      />
    </>
  );
}
