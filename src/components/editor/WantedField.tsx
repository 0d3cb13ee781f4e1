import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/Field';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useCategories } from '@/hooks/useCategories';

import { useItemField } from './useItemField';

export function WantedField() {
  const { t } = useTranslation();
  const { activeCategories, getCategoryName, getCategoryIcon } = useCategories();
  const openToAllField = useItemField('openToAll');
  const { value: wantedIds, error, setValue: setWantedIds } = useItemField('wantedCategoryIds');
  // An inactive category stays listed while it is selected.
  const categoryIds = [...new Set([...activeCategories.map(({ id }) => id), ...wantedIds])];

  function toggleCategory(categoryId: string) {
    const otherIds = wantedIds.filter((id) => id !== categoryId);
    setWantedIds(wantedIds.includes(categoryId) ? otherIds : [...otherIds, categoryId]);
  }

  return (
    <>
      <Card className="py-1">
        <SwitchRow
          label={t('common.item.openToAll')}
          description={t('editor.trade.openToAllHint')}
          value={openToAllField.value}
          onChange={openToAllField.setValue}
        />
      </Card>
      {error ? <FieldError message={error} /> : null}
      {!openToAllField.value && (
        <ChipRow wrap className="-my-1">
          {categoryIds.map((categoryId) => (
            <Chip
              key={categoryId}
              role="checkbox"
              label={getCategoryName(categoryId)}
              icon={wantedIds.includes(categoryId) ? 'checkmark' : getCategoryIcon(categoryId)}
              selected={wantedIds.includes(categoryId)}
              onPress={() => toggleCategory(categoryId)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
