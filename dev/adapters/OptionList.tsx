import { View } from 'react-native';

import type { OptionPickerProps } from '@/adapters/types';
import { OptionRow } from '@/components/ui/OptionRow';

/** Radio rows in place of the iOS picker wheel. */
export function OptionList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionPickerProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <OptionRow
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
