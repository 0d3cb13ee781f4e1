import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';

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

async function renderSearchBar(query: string) {
  await renderAsync(createSearchBar(query));
}

const getInput = () => screen.getByPlaceholderText('Search items');
const finishTyping = () => act(() => jest.runOnlyPendingTimers());

beforeEach(() => {
  jest.useFakeTimers();
  onQueryChange.mockClear();
});
afterEach(() => jest.useRealTimers());

it('reports a burst of keystrokes once, trimmed', async () => {
  await renderSearchBar('');

  for (const text of ['a', 'ay', 'ayna ']) {
    fireEvent.changeText(getInput(), text);
  }
  finishTyping();

  expect(onQueryChange.mock.calls).toEqual([['ayna']]);
});

it('keeps a trailing space when the query returns', async () => {
  await renderSearchBar('');
  fireEvent.changeText(getInput(), 'ayna ');

  await screen.rerenderAsync(createSearchBar('ayna'));

  expect(getInput()).toHaveDisplayValue('ayna ');
});

it('shows a query that was set elsewhere', async () => {
  await renderSearchBar('ayna');

  await screen.rerenderAsync(createSearchBar('bisiklet'));

  expect(getInput()).toHaveDisplayValue('bisiklet');
});

it('does not report a query that was set elsewhere', async () => {
  await renderSearchBar('ayna');

  await screen.rerenderAsync(createSearchBar('bisiklet'));
  finishTyping();

  expect(onQueryChange).not.toHaveBeenCalled();
});
