import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '@test/renderWithProviders';

import { QueryState } from './QueryState';
import { Text } from './Text';

const failedQuery = {
  error: { status: null, code: 'network_error' },
  isFetching: false,
  refetch: jest.fn(),
};

function renderQueryState(query: object) {
  return renderWithProviders(
    <QueryState<string> query={{ ...failedQuery, ...query }} skeleton={<Text>Skeleton</Text>}>
      {(data) => <Text>{data}</Text>}
    </QueryState>,
  );
}

test('cached data is shown instead of an error', async () => {
  await renderQueryState({ currentData: 'Cached' });
  expect(screen.getByText('Cached')).toBeOnTheScreen();
});

test('Retry refetches a failed query', async () => {
  await renderQueryState({});
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(failedQuery.refetch).toHaveBeenCalledTimes(1);
});

test('the skeleton is shown during a retry', async () => {
  await renderQueryState({ isFetching: true });
  expect(screen.getByText('Skeleton')).toBeOnTheScreen();
});
