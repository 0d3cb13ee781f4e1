import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemState } from '@/api/generated';
import { useCountOwnItemsQuery } from '@/api/items';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Skeleton } from '@/components/ui/Skeleton';
import { joinDetails } from '@/utils/text';

import { getItemCount } from './getItemCount';

const STATES: readonly ItemState[] = [
  'active',
  'pending_review',
  'rejected',
  'matched',
  'traded',
  'withdrawn',
];

interface ItemStateChipsProps {
  value: ItemState | undefined;
  onChange: (state: ItemState | undefined) => void;
}

/** One chip per state in which the user has items. The parent has 16-point gutters. */
export function ItemStateChips({ value, onChange }: ItemStateChipsProps) {
  const { t } = useTranslation();
  const { data: counts, isLoading } = useCountOwnItemsQuery();
  if (isLoading) {
    return (
      <View className="flex-row gap-2">
        <Skeleton className="h-9 w-20 rounded-full" />
        <Skeleton className="h-9 w-24 rounded-full" />
      </View>
    );
  }
  if (!counts?.total) {
    return null;
  }
  const states = STATES.filter((state) => state === value || getItemCount(counts, state) > 0);

  return (
    <ChipRow className="-mx-4 -my-1">
      {[undefined, ...states].map((state) => (
        <Chip
          key={state ?? 'all'}
          label={joinDetails(
            t(state ? `common.itemState.${state}` : 'common.all'),
            String(getItemCount(counts, state)),
          )}
          selected={state === value}
          onPress={() => onChange(state)}
        />
      ))}
    </ChipRow>
  );
}
