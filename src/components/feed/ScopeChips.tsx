import { useTranslation } from 'react-i18next';

import type { ItemSummary } from '@/api/generated';
import { Photo } from '@/components/item/Photo';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { FeedScope } from '@/store/homeFiltersSlice';

interface ScopeChipsProps {
  activeItems: ItemSummary[];
  value: FeedScope;
  onChange: (scope: FeedScope) => void;
}

/** Widens Home to all ranges, or narrows it to what one own item can be offered for. */
export function ScopeChips({ activeItems, value, onChange }: ScopeChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow className="-mx-4 -my-1">
      {(['compatible', 'all'] as const).map((kind) => (
        <Chip
          key={kind}
          label={t(`home.scope.${kind}`)}
          selected={value.kind === kind}
          onPress={() => onChange({ kind })}
        />
      ))}
      {activeItems.map((item) => (
        <Chip
          key={item.id}
          label={item.title}
          leading={<Photo url={item.thumbnailUrl} size={26} round />}
          selected={value.kind === 'offerable' && value.itemId === item.id}
          onPress={() => onChange({ kind: 'offerable', itemId: item.id })}
        />
      ))}
    </ChipRow>
  );
}
