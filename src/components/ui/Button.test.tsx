import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { showErrorToast } from './toast';

jest.mock('./toast');

const pressButton = () => act(async () => fireEvent.press(screen.getByRole('button')));

test('a press is ignored while the previous press is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  render(<Button label="Send" onPress={onPress} />);
  await pressButton();
  await pressButton();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a rejected onPress shows an error toast', async () => {
  const error = { status: 409, code: 'prices_locked' };
  render(<Button label="Send" onPress={() => Promise.reject(error)} />);
  await pressButton();
  expect(showErrorToast).toHaveBeenCalledWith(error);
});

test('the button is enabled again after a rejection', async () => {
  render(<Button label="Send" onPress={() => Promise.reject(new Error('failure'))} />);
  await pressButton();
  expect(screen.getByRole('button')).toBeEnabled();
});
