import { act, fireEvent, render, screen } from '@testing-library/react-native';

import '@/i18n';

import { SearchBar } from './SearchBar';

const onQueryChange = jest.fn();

function createSearchBar(query: string) {
  return (
    <SearchBar
      placeholder="Search items"
      query={query}
      onQueryChange={onQueryChange}
      filterCount={0}
      onOpenFilters={jest.fn()}
    />
  );
}

const getInput = () => screen.getByPlaceholderText('Search items');
const finishTyping = () => act(() => jest.runOnlyPendingTimers());

beforeEach(() => {
  jest.useFakeTimers();
  onQueryChange.mockClear();
});
afterEach(() => jest.useRealTimers());

it('reports a burst of keystrokes once, trimmed', () => {
  render(createSearchBar(''));

  for (const text of ['a', 'ay', 'ayna ']) {
    fireEvent.changeText(getInput(), text);
  }
  finishTyping();

  expect(onQueryChange.mock.calls).toEqual([['ayna']]);
});

it('keeps a trailing space when the query returns', () => {
  render(createSearchBar(''));
  fireEvent.changeText(getInput(), 'ayna ');

  screen.rerender(createSearchBar('ayna'));

  expect(getInput()).toHaveDisplayValue('ayna ');
});

it('shows a query that was set elsewhere, without reporting it', () => {
  render(createSearchBar('ayna'));

  screen.rerender(createSearchBar('bisiklet'));
  finishTyping();

  expect(getInput()).toHaveDisplayValue('bisiklet');
  expect(onQueryChange).not.toHaveBeenCalled();
});
