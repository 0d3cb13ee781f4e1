import { renderWithProviders } from '@test/renderWithProviders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ConfirmSheet } from './ConfirmSheet';

async function confirmWith(onConfirm: () => unknown) {
  const onClose = jest.fn();
  await renderWithProviders(
    <ConfirmSheet
      open
      onClose={onClose}
      title="Block Elif?"
      confirmLabel="Block"
      onConfirm={onConfirm}
    />,
  );
  const confirmButton = await screen.findByRole('button', { name: 'Block' });
  await act(async () => fireEvent.press(confirmButton));
  return onClose;
}

test('the sheet closes after onConfirm resolves', async () => {
  expect(await confirmWith(() => Promise.resolve())).toHaveBeenCalledTimes(1);
});

test('the sheet stays open after onConfirm rejects', async () => {
  expect(await confirmWith(() => Promise.reject(new Error('failure')))).not.toHaveBeenCalled();
});
