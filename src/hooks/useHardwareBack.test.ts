import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useHardwareBack } from './useHardwareBack';

const removeListener = jest.fn();
const addListener = jest
  .spyOn(BackHandler, 'addEventListener')
  .mockReturnValue({ remove: removeListener });

function renderEnabledHook(onBack = jest.fn()) {
  return renderHook((enabled: boolean) => useHardwareBack(enabled, onBack), { initialProps: true });
}

/** Returns whether a listener consumed the press. */
function pressBack(): boolean {
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  return addListener.mock.calls.some(([, listener]) => listener(event));
}

test('the back button calls onBack on Android only', () => {
  const onBack = jest.fn();
  renderEnabledHook(onBack);

  pressBack();

  expect(onBack).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('the back button does not reach the navigator on Android', () => {
  renderEnabledHook();

  expect(pressBack()).toBe(Platform.OS === 'android');
});

test('disabling the hook removes its listener on Android', () => {
  const { rerender } = renderEnabledHook();

  rerender(false);

  expect(removeListener).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
