import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderWithProviders } from '@test/renderWithProviders';
import { createSignedInStore } from '@test/testStore';

import { usePushRegistration } from './usePushRegistration';

function Session() {
  usePushRegistration();
  return null;
}

test('permission granted in the system settings registers the device on return', async () => {
  const testStore = await createSignedInStore();
  const notifications = jest.mocked(testStore.adapters.notifications);
  notifications.getPushToken.mockResolvedValue({ token: 'device-1', platform: 'ios' });
  testStore.server.onPost('/devices').reply(204, '');
  const addListener = jest.spyOn(AppState, 'addEventListener');
  await renderWithProviders(<Session />, testStore);

  notifications.getPermission.mockResolvedValue('granted');
  act(() => addListener.mock.calls.forEach(([, listener]) => listener('active')));

  await waitFor(() => expect(testStore.server.history.post).toHaveLength(1));
});
