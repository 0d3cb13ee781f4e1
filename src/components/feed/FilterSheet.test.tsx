import { renderWithProviders } from '@test/renderWithProviders';
import { createTestStore } from '@test/testStore';
import { screen, userEvent } from '@testing-library/react-native';

import { FilterSheet } from './FilterSheet';
import { type ListFilters, NO_LIST_FILTERS, NO_SHEET_FILTERS } from './listFilters';

async function renderSheet(value: ListFilters) {
  const onApply = jest.fn();
  const testStore = createTestStore();
  testStore.server.onGet('/cities').reply(200, { results: [], nextCursor: null });
  await renderWithProviders(
    <FilterSheet
      open
      onClose={jest.fn()}
      value={value}
      defaultValue={NO_SHEET_FILTERS}
      canFilterByMutualFit={false}
      onApply={onApply}
    />,
    testStore,
  );
  return onApply;
}

async function applyFilters() {
  await userEvent.press(await screen.findByRole('button', { name: 'Show results' }));
}

test('pressing the selected chip removes its filter', async () => {
  const onApply = await renderSheet({ ...NO_LIST_FILTERS, condition: 'worn' });

  await userEvent.press(await screen.findByRole('radio', { name: 'Worn' }));
  await applyFilters();

  expect(onApply).toHaveBeenCalledWith(NO_SHEET_FILTERS);
});

test('the query of the list is not among the applied filters', async () => {
  const onApply = await renderSheet({ ...NO_LIST_FILTERS, query: 'ayna', band: 0 });

  await applyFilters();

  expect(onApply).toHaveBeenCalledWith({ ...NO_SHEET_FILTERS, band: 0 });
});
