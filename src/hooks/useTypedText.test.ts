import { act, renderHook } from '@testing-library/react-native';

import { useTypedText } from './useTypedText';

function typeTexts(...texts: string[]) {
  const hook = renderHook(useTypedText, { initialProps: '' });
  texts.forEach((text) => act(() => hook.result.current[1](text)));
  return hook;
}

test('a late value does not revert a newer keystroke', () => {
  const { result, rerender } = typeTexts('h', 'he');
  rerender('h');
  expect(result.current[0]).toBe('he');
});

test('a value that was never typed replaces the text', () => {
  const { result, rerender } = typeTexts('1200');
  rerender('1.200');
  expect(result.current[0]).toBe('1.200');
});
