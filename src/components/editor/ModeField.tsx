import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import type { ItemMode } from '@/api/generated';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ItemValues } from '@/utils/itemValues';

import { addDays, DEFAULT_AUCTION_DAYS } from './auctionEnd';
import { AuctionEndField } from './AuctionEndField';
import { useItemField } from './useItemField';

const MODES: ItemMode[] = ['direct', 'auction'];

export function ModeField() {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<ItemValues>();
  const endDateField = useItemField('auctionEndDate');

  function changeMode(mode: ItemMode) {
    const auctionEndDate = values.auctionEndDate ?? addDays(new Date(), DEFAULT_AUCTION_DAYS);
    void setValues({ ...values, mode, auctionEndDate });
  }

  return (
    <>
      <Field label={t('editor.trade.mode')} hint={t(`editor.trade.${values.mode}.hint`)}>
        <SegmentedControl
          options={MODES.map((mode) => ({ value: mode, label: t(`editor.trade.${mode}.label`) }))}
          value={values.mode}
          onChange={changeMode}
        />
      </Field>
      {values.mode === 'auction' && endDateField.value !== null && (
        <AuctionEndField
          value={endDateField.value}
          onChange={endDateField.setValue}
          error={endDateField.error}
        />
      )}
    </>
  );
}
