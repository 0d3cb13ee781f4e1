import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DividedList } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { RowLabel } from '@/components/ui/RowLabel';
import { useCategories } from '@/hooks/useCategories';

interface CategoryOrderListProps {
  categoryIds: string[];
  onChange: (categoryIds: string[]) => void;
}

export function CategoryOrderList({ categoryIds, onChange }: CategoryOrderListProps) {
  const { t } = useTranslation();
  const { getCategoryIcon, getCategoryName } = useCategories();

  function moveCategory(categoryId: string, targetIndex: number) {
    const otherIds = categoryIds.filter((id) => id !== categoryId);
    onChange([...otherIds.slice(0, targetIndex), categoryId, ...otherIds.slice(targetIndex)]);
  }

  return (
    <DividedList>
      {categoryIds.map((id, index) => {
        const name = getCategoryName(id);
        return (
          <View key={id} className="flex-row items-center gap-3 py-1.5 pl-3 pr-1">
            <IconCircle icon={getCategoryIcon(id)} size={36} />
            <RowLabel label={name} />
            <View className="flex-row">
              <IconButton
                icon="arrow-up"
                label={t('moderation.categories.moveUp', { name })}
                disabled={index === 0}
                onPress={() => moveCategory(id, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label={t('moderation.categories.moveDown', { name })}
                disabled={index === categoryIds.length - 1}
                onPress={() => moveCategory(id, index + 1)}
              />
            </View>
          </View>
        );
      })}
    </DividedList>
  );
}
