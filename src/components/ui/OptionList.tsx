import { View } from 'react-native';

import { type Option, OptionRow } from './OptionRow';

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function OptionList<Value extends string | number | null>({
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  return (
    <View role="radiogroup">
      {options.map((option) => (
        <OptionRow
          key={option.value}
          {...option}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
