import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderWithProviders } from '@test/renderWithProviders';

import { PickerRow } from './PickerRow';

const OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

test("a choice in the platform's picker is reported", async () => {
  const onChange = jest.fn();
  await renderWithProviders(
    <PickerRow icon="contrast" label="Theme" options={OPTIONS} value="light" onChange={onChange} />,
  );

  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button'));
    const picker = (await screen.findAllByLabelText('Theme')).at(-1)!;
    fireEvent(picker, 'change', { nativeEvent: { newValue: 'dark', newIndex: 1 } });
  } else {
    fireEvent(screen.getByLabelText('Theme'), 'select', { nativeEvent: { position: 1 } });
  }

  expect(onChange).toHaveBeenCalledWith('dark');
});
