import { useState } from 'react';
import { View } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { OptionPickerProps } from '@/adapters/types';

import type { IconName } from './Icon';
import { MenuRow } from './MenuRow';
import { WheelSheet } from './WheelSheet';

/** A setting with a few values, chosen with the platform's picker. */
export function PickerRow<Value extends string>({
  icon,
  ...pickerProps
}: OptionPickerProps<Value> & { icon: IconName }) {
  const { presentation, Picker } = useAdapters().optionPicker;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPressed, setIsPressed] = useState(false);
  const { label, options, value } = pickerProps;
  const row = (
    <MenuRow
      icon={icon}
      label={label}
      value={options.find((option) => option.value === value)?.label}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  if (presentation === 'inline') {
    return (
      <>
        {row}
        <WheelSheet open={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={label}>
          <Picker {...pickerProps} />
        </WheelSheet>
      </>
    );
  }
  // A `Pressable` would become the responder and cancel the native tap. Touch events only observe it.
  return (
    <View
      onTouchStart={() => setIsPressed(true)}
      onTouchEnd={() => setIsPressed(false)}
      onTouchCancel={() => setIsPressed(false)}
    >
      <View aria-hidden testID="picker-row" style={{ opacity: isPressed ? 0.6 : 1 }}>
        {row}
      </View>
      <Picker {...pickerProps} />
    </View>
  );
}
