import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { optionPicker } from '@/adapters/device/optionPicker';
import type { OptionPickerAdapter } from '@/adapters/types';
import { renderWithProviders } from '@test/renderWithProviders';
import { createTestStore } from '@test/testStore';

import { PickerRow } from './PickerRow';

const OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

async function renderPickerRow(adapter: OptionPickerAdapter) {
  const onChange = jest.fn();
  const testStore = createTestStore();
  testStore.adapters.optionPicker = adapter;
  await renderWithProviders(
    <PickerRow icon="contrast" label="Theme" options={OPTIONS} value="light" onChange={onChange} />,
    testStore,
  );
  return onChange;
}

test("a choice in the platform's picker is reported", async () => {
  const onChange = await renderPickerRow(optionPicker);

  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button'));
    const picker = (await screen.findAllByLabelText('Theme')).at(-1)!;
    fireEvent(picker, 'change', { nativeEvent: { newValue: 'dark', newIndex: 1 } });
  } else {
    fireEvent(screen.getByLabelText('Theme'), 'select', { nativeEvent: { position: 1 } });
  }

  expect(onChange).toHaveBeenCalledWith('dark');
});

test('the row is dimmed while its overlay picker is touched', async () => {
  await renderPickerRow({ ...optionPicker, presentation: 'overlay' });

  fireEvent(screen.getByLabelText('Theme'), 'touchStart');

  expect(screen.getByTestId('picker-row', { hidden: true })).toHaveStyle({ opacity: 0.6 });
});

test('the sheet of an inline picker has no pan gesture', async () => {
  await renderPickerRow({ ...optionPicker, presentation: 'inline' });

  fireEvent.press(screen.getByRole('button'));

  await screen.findByRole('button', { name: 'Done' });
  expect(screen.UNSAFE_queryAllByProps({ enableContentPanningGesture: false })).not.toEqual([]);
});
