import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import { Button } from './Button';
import { MenuRow, type MenuRowProps } from './MenuRow';
import { Sheet } from './Sheet';

interface PickerRowProps<Value> extends Pick<MenuRowProps, 'icon' | 'label'> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A setting with a few values, chosen with the platform's picker: a wheel on iOS, a dialog on Android. */
export function PickerRow<Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
}: PickerRowProps<Value>) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  const pickerProps = {
    accessibilityLabel: label,
    'aria-label': label,
    selectedValue: value,
    onValueChange: (pickedValue: Value) => onChange(pickedValue),
    children: options.map((option) => <Picker.Item key={option.value} {...option} />),
  };
  const row = (
    <MenuRow
      icon={icon}
      label={label}
      value={options.find((option) => option.value === value)?.label}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  if (Platform.OS === 'ios') {
    return (
      <>
        {row}
        <Sheet
          open={isSheetOpen}
          onClose={closeSheet}
          title={label}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <Picker {...pickerProps} itemStyle={{ color: colors.text }} />
        </Sheet>
      </>
    );
  }
  // Android's picker opens its own dialog, so it lies over the row, transparent, and takes the tap.
  return (
    <View>
      <View aria-hidden>{row}</View>
      <Picker {...pickerProps} prompt={label} style={[StyleSheet.absoluteFill, { opacity: 0 }]} />
    </View>
  );
}
