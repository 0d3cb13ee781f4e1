import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { DateTimePickerProps } from '@/adapters/types';
import { useLanguage } from '@/hooks/useLanguage';
import { formatClockTime, formatWeekdayDate, ISTANBUL_TIME_ZONE } from '@/utils/dates';

import type { FieldProps } from './Field';
import { SelectField } from './SelectField';
import { WheelSheet } from './WheelSheet';

type DateTimeFieldProps = Pick<FieldProps, 'label' | 'error' | 'className'> &
  Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onChange'>;

/** Edits the date or the time of `value`, in Istanbul time, with the platform's picker. */
export function DateTimeField({ label, error, className, ...pickerProps }: DateTimeFieldProps) {
  const language = useLanguage();
  const { presentation, Picker } = useAdapters().dateTimePicker;
  const [isOpen, setIsOpen] = useState(false);
  const { mode, value } = pickerProps;
  const closePicker = () => setIsOpen(false);
  const picker = (
    <Picker
      {...pickerProps}
      timeZone={ISTANBUL_TIME_ZONE}
      accessibilityLabel={label}
      onClose={closePicker}
    />
  );

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View className={className}>
      <SelectField
        label={label}
        error={error}
        value={mode === 'date' ? formatWeekdayDate(value, language) : formatClockTime(value)}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        hideChevron
        onPress={openPicker}
      />
      {presentation === 'dialog' ? (
        isOpen && picker
      ) : (
        <WheelSheet open={isOpen} onClose={closePicker} title={label}>
          <View className="items-center">{picker}</View>
        </WheelSheet>
      )}
    </View>
  );
}
