import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import type { DateTimePickerAdapter, DateTimePickerProps } from '../types';

function AndroidPicker({ timeZone, onChange, onClose, ...props }: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      {...props}
      is24Hour
      timeZoneName={timeZone}
      onValueChange={(_event, value) => {
        onChange(value);
        onClose();
      }}
      onDismiss={onClose}
    />
  );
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
