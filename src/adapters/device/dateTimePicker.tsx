import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import type { DateTimePickerAdapter, DateTimePickerProps } from '../types';

function AndroidPicker({ timeZone, onChange, onClose, ...props }: DateTimePickerProps) {
  // A new handler would reset the open dialog to `value`, so it keeps the handlers of its first render.
  const [handlers] = useState(() => ({
    onValueChange(_event: unknown, value: Date) {
      onChange(value);
      onClose();
    },
    onDismiss: onClose,
  }));
  return <NativeDateTimePicker {...props} {...handlers} is24Hour timeZoneName={timeZone} />;
}

function IosPicker({ timeZone, onChange, onClose: _onClose, ...props }: DateTimePickerProps) {
  const { i18n } = useTranslation();
  const colors = useThemeColors();
  return (
    <NativeDateTimePicker
      {...props}
      display="spinner"
      // Both locales use the 24-hour clock.
      locale={i18n.language === 'tr' ? 'tr-TR' : 'en-GB'}
      textColor={colors.text}
      timeZoneName={timeZone}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

export const dateTimePicker: DateTimePickerAdapter =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
