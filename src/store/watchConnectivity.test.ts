import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { getLatestSocket } from '@test/fakeSocket';
import { createSignedInStore } from '@test/testStore';

import { watchConnectivity } from './watchConnectivity';

async function startWatching() {
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
  const { store } = await createSignedInStore();
  store.dispatch(watchConnectivity());
  const [networkListener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  const [, appStateListener] = addAppStateListener.mock.lastCall!;
  return {
    store,
    socket: getLatestSocket(),
    reportNetwork: (isConnected: boolean | null, isInternetReachable: boolean | null) =>
      networkListener({ isConnected, isInternetReachable } as NetInfoState),
    enterForeground: () => appStateListener('active'),
  };
}

test.each([
  [false, false, false],
  [true, false, false],
  [true, null, true],
  [null, null, true],
])(
  'isConnected=%s with isInternetReachable=%s sets isOnline=%s',
  async (isConnected, isInternetReachable, expected) => {
    const { store, reportNetwork } = await startWatching();

    reportNetwork(isConnected, isInternetReachable);

    expect(store.getState().network.isOnline).toBe(expected);
  },
);

test('the socket reconnects when the network returns', async () => {
  const { socket, reportNetwork } = await startWatching();
  reportNetwork(false, false);

  reportNetwork(true, true);

  expect(socket.handshakeTokens).toHaveLength(2);
});

test('a socket that closed in the background reconnects in the foreground', async () => {
  const { socket, enterForeground } = await startWatching();
  socket.disconnect('transport close');

  enterForeground();

  expect(socket.handshakeTokens).toHaveLength(2);
});

test('the network state is read again in the foreground', async () => {
  const { enterForeground } = await startWatching();

  enterForeground();

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
