import { waitFor } from '@testing-library/react-native';

import { createSignedInStore } from '@test/testStore';

import { catalogApi } from './catalog';
import { handleSocketEvent } from './socketEvents';

test('a resync repeats a failed request for the cities', async () => {
  const { store, server } = await createSignedInStore();
  const { listCities } = catalogApi.endpoints;
  server.onGet('/cities').networkErrorOnce().onGet('/cities').reply(200, { results: [] });
  await store.dispatch(listCities.initiate());

  store.dispatch(handleSocketEvent('resync', {}));

  await waitFor(() => expect(listCities.select()(store.getState()).isSuccess).toBe(true));
});
