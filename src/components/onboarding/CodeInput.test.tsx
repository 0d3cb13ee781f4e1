import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@test/renderWithProviders';

import { CodeInput } from './CodeInput';

test.each([
  ['a whole code', '', '004217'],
  ['a code with a space', '', '004 217'],
  ['the whole message', '', 'Denkas kodun 004217. 10 dakika geçerli.'],
  ['a code after two typed digits', '12', '12004217'],
])('pasting %s yields the six digits', async (_description, code, text) => {
  const onChange = jest.fn();
  await renderWithProviders(<CodeInput code={code} onChange={onChange} />);

  fireEvent.changeText(screen.getByLabelText('Sign-in code'), text);

  expect(onChange).toHaveBeenCalledWith('004217');
});

test('a code with leading zeros fills all six boxes', async () => {
  await renderWithProviders(<CodeInput code="004217" onChange={jest.fn()} />);

  const boxes = screen.getAllByText(/^\d$/, { includeHiddenElements: true });

  expect(boxes.map((box) => box.children[0])).toEqual(['0', '0', '4', '2', '1', '7']);
});
