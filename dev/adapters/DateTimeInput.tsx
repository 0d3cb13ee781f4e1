import moment from 'moment-timezone';

import type { DateTimePickerProps } from '@/adapters/types';
import { useThemeColors, useThemeScheme } from '@/hooks/useThemeColors';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** The browser's date or time input, in the time zone that the caller names. */
export function DateTimeInput(props: DateTimePickerProps) {
  const { mode, value, timeZone, minimumDate, maximumDate, accessibilityLabel, onChange } = props;
  const colors = useThemeColors();
  const colorScheme = useThemeScheme();
  const formatPart = (date: Date, part: keyof typeof FORMATS) =>
    moment.tz(date, timeZone).format(FORMATS[part]);

  function changeValue(text: string): void {
    const parts = {
      date: formatPart(value, 'date'),
      time: formatPart(value, 'time'),
      [mode]: text,
    };
    const changedValue = moment.tz(`${parts.date}T${parts.time}`, moment.ISO_8601, timeZone);
    if (text !== '' && changedValue.isValid()) {
      onChange(changedValue.toDate());
    }
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      data-testid="date-time-input"
      value={formatPart(value, mode)}
      min={mode === 'date' && minimumDate ? formatPart(minimumDate, mode) : undefined}
      max={mode === 'date' && maximumDate ? formatPart(maximumDate, mode) : undefined}
      onChange={(event) => changeValue(event.target.value)}
      style={{
        padding: 16,
        border: 0,
        borderRadius: 14,
        fontSize: 20,
        colorScheme,
        color: colors.text,
        backgroundColor: colors.fill,
      }}
    />
  );
}
