import moment from 'moment-timezone';
import { View } from 'react-native';

import type { DateTimePickerProps } from '@/adapters/types';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { useThemeScheme } from '@/hooks/useThemeColors';
import { formatWeekdayDate } from '@/utils/dates';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/**
 * The browser's date or time input, in `timeZone`. The input is transparent, because the browser
 * formats its text in the system's locale instead of the app's language.
 */
export function DateTimeInput(props: DateTimePickerProps) {
  const { mode, value, timeZone, minimumDate, maximumDate, accessibilityLabel, onChange } = props;
  const language = useLanguage();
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
    <View className="min-h-[52px] justify-center rounded-control bg-fill px-5">
      <Text variant="heading" weight="semibold" tabular>
        {mode === 'date' ? formatWeekdayDate(value, language) : formatPart(value, 'time')}
      </Text>
      <input
        type={mode}
        aria-label={accessibilityLabel}
        data-testid="date-time-input"
        value={formatPart(value, mode)}
        min={mode === 'date' && minimumDate ? formatPart(minimumDate, mode) : undefined}
        max={mode === 'date' && maximumDate ? formatPart(maximumDate, mode) : undefined}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => changeValue(event.target.value)}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, colorScheme }}
      />
    </View>
  );
}
