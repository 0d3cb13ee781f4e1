import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemCondition } from '@/api/generated';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { CONDITIONS } from '@/constants/conditions';

/** The row wraps by pairs, so that large text leaves no chip alone on a line. */
const CONDITION_PAIRS = [CONDITIONS.slice(0, 2), CONDITIONS.slice(2)];

interface ConditionChipsProps {
  value: ItemCondition | null;
  onSelect: (condition: ItemCondition) => void;
}

export function ConditionChips({ value, onSelect }: ConditionChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow wrap className="-my-1">
      {CONDITION_PAIRS.map((pair) => (
        <View key={pair.join()} className="grow flex-row gap-2">
          {pair.map((condition) => (
            <Chip
              key={condition}
              grow
              label={t(`common.condition.${condition}`)}
              selected={condition === value}
              onPress={() => onSelect(condition)}
            />
          ))}
        </View>
      ))}
    </ChipRow>
  );
}
