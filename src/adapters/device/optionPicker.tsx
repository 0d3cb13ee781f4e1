import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import type { OptionPickerAdapter, OptionPickerProps } from '../types';

const isOverlay = Platform.OS === 'android';

function NativePicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionPickerProps<Value>) {
  const colors = useThemeColors();
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(pickedValue) => onChange(pickedValue)}
      itemStyle={{ color: colors.text }}
      style={isOverlay && [StyleSheet.absoluteFill, { opacity: 0 }]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

/** A dialog on Android, a wheel on iOS. */
export const optionPicker: OptionPickerAdapter = {
  presentation: isOverlay ? 'overlay' : 'inline',
  Picker: NativePicker,
};
