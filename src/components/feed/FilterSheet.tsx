import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConditionChips } from '@/components/item/ConditionChips';
import { LocationFields } from '@/components/location/LocationFields';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Sheet, type SheetVisibilityProps } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';

import { BandGrid } from './BandGrid';
import type { SheetFilters } from './listFilters';

interface FilterSheetProps extends SheetVisibilityProps {
  value: SheetFilters;
  /** What Clear restores. */
  defaultValue: SheetFilters;
  onApply: (filters: SheetFilters) => void;
  /** Mutual fit needs an active item of the user's own. */
  canFilterByMutualFit: boolean;
}

/** Edits a draft of the filters, so that the list reloads once, on Show results. */
export function FilterSheet({
  open,
  onClose,
  value,
  defaultValue,
  onApply,
  canFilterByMutualFit,
}: FilterSheetProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(value);
  const [previousOpen, setPreviousOpen] = useState(open);
  if (open !== previousOpen) {
    setPreviousOpen(open);
    setDraft(open ? value : draft);
  }

  const changeDraft = (changes: Partial<SheetFilters>) =>
    setDraft((current) => ({ ...current, ...changes }));

  /** Selecting the current value again removes the filter. */
  function toggleFilter<Name extends 'band' | 'condition'>(name: Name, option: SheetFilters[Name]) {
    changeDraft({ [name]: draft[name] === option ? null : option });
  }

  function handleApply() {
    // `value` may also hold the list's query, which can change after the sheet has opened.
    const { cityCode, district, band, condition, mutualFit } = draft;
    onApply({ cityCode, district, band, condition, mutualFit });
    onClose();
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('common.filters')}
      footer={
        <View className="flex-row gap-2.5">
          <Button
            variant="secondary"
            label={t('common.clear')}
            onPress={() => changeDraft(defaultValue)}
          />
          <Button className="flex-1" label={t('home.filters.apply')} onPress={handleApply} />
        </View>
      }
    >
      {(canFilterByMutualFit || value.mutualFit) && (
        <SwitchRow
          className="px-0"
          icon="sparkles"
          label={t('common.item.mutualFit')}
          description={t('home.filters.mutualFitHint')}
          value={draft.mutualFit}
          onChange={(mutualFit) => changeDraft({ mutualFit })}
        />
      )}
      <Field
        label={t('common.band.label')}
        labelDetail={draft.band === null ? t('home.filters.any') : undefined}
      >
        <BandGrid value={draft.band} onSelect={(band) => toggleFilter('band', band)} />
      </Field>
      <Field
        label={t('home.filters.condition')}
        labelDetail={draft.condition === null ? t('home.filters.any') : undefined}
      >
        <ConditionChips
          value={draft.condition}
          onSelect={(condition) => toggleFilter('condition', condition)}
        />
      </Field>
      <LocationFields allowAll value={draft} onChange={changeDraft} />
    </Sheet>
  );
}
