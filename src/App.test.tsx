import AsyncStorage from '@react-native-async-storage/async-storage';
import { StackActions } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';
import { registerRootComponent } from 'expo';

import { createMatch, createMessages, MATCH_PATH, MESSAGES_PATH } from '@test/chatFixtures';
import { enableNativeStyles } from '@test/nativeStyles';
import { TOKENS } from '@test/testStore';

import { createDeviceAdapters } from '@/adapters/device';
import * as session from '@/api/session';
import { darkColors, lightColors } from '@/constants/colors';
import { i18n } from '@/i18n';
import { linking } from '@/navigation/linking';
import { navigationRef } from '@/navigation/navigationRef';
import { HAS_SIGNED_IN_KEY } from '@/store/storageKeys';

import { createApp } from './App';

jest.mock('../global.css', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => JSON.stringify(mockTokens),
  deleteItemAsync: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [] }));
jest.mock('@react-native-firebase/crashlytics', () => ({}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const mockTokens = TOKENS;
const MODERATOR = {
  ...createMatch().own.user,
  identifier: 'deniz@example.com',
  cityCode: 34,
  district: null,
  isOnboarded: true,
  language: 'en',
  mutedNotificationTopics: [],
  role: 'moderator',
  status: 'active',
  warning: null,
};
const ROUTE_PARAMS = { itemId: 'item-1', matchId: 'match-1', userId: 'user-1', complaintId: '1' };

const httpClient = session.createHttpClient();
const server = new MockAdapter(httpClient);
jest.spyOn(session, 'createHttpClient').mockReturnValue(httpClient);
server.onGet('/me').reply(200, MODERATOR);
server.onGet(MATCH_PATH).reply(200, createMatch({ lastSequence: 2 }));
server.onGet(MESSAGES_PATH).reply(200, { results: createMessages(1, 2), nextCursor: null });
server.onAny().reply(503);

const consoleError = jest.spyOn(console, 'error');

enableNativeStyles();
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const runPendingWork = () => act(() => jest.advanceTimersByTimeAsync(1_000));

async function launchSignedIn() {
  await AsyncStorage.setItem(HAS_SIGNED_IN_KEY, 'true');
  const App = createApp({ serverUrl: 'https://api.example.com', adapters: createDeviceAdapters() });
  render(<App />);
  await runPendingWork();
  await runPendingWork();
}

async function openScreen(name: string, params: object) {
  act(() => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
  await runPendingWork();
}

function getStackNames() {
  return navigationRef.getRootState()?.routes.map(({ name }) => name);
}

test('the phone entry shows the sign-in screen with its native styles', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  jest.requireActual('../index');
  const App = jest.mocked(registerRootComponent).mock.calls[0]![0];

  render(<App />);
  await runPendingWork();
  await runPendingWork();

  expect(screen.getByRole('button', { name: i18n.t('onboarding.signIn.sendCode') })).toHaveStyle({
    backgroundColor: lightColors.primary,
    minHeight: 52,
  });
  expect(consoleError).not.toHaveBeenCalled();
});

test.each(['Home', 'Auctions', 'Messages', 'Review', 'Profile'])(
  'the %s tab renders without an error',
  async (tab) => {
    await launchSignedIn();

    await openScreen('Tabs', { screen: tab });

    expect(navigationRef.getCurrentRoute()?.name).toBe(tab);
    expect(consoleError).not.toHaveBeenCalled();
  },
);

test.each(Object.keys(linking.config!.screens).filter((name) => name !== 'Tabs'))(
  'the %s screen renders without an error',
  async (name) => {
    await launchSignedIn();

    await openScreen(name, ROUTE_PARAMS);

    expect(navigationRef.getCurrentRoute()?.name).toBe(name);
    expect(consoleError).not.toHaveBeenCalled();
  },
);

test('navigating to an item that is already in the stack returns to it', async () => {
  await launchSignedIn();
  await openScreen('ItemDetail', { itemId: 'item-1' });
  await openScreen('TraderProfile', { userId: 'user-1' });

  await openScreen('ItemDetail', { itemId: 'item-1' });

  expect(getStackNames()).toEqual(['Tabs', 'ItemDetail']);
});

test('pushing an item that is already in the stack adds a second screen', async () => {
  await launchSignedIn();
  await openScreen('ItemDetail', { itemId: 'item-1' });
  await openScreen('TraderProfile', { userId: 'user-1' });

  act(() => navigationRef.dispatch(StackActions.push('ItemDetail', { itemId: 'item-1' })));
  await runPendingWork();

  expect(getStackNames()).toEqual(['Tabs', 'ItemDetail', 'TraderProfile', 'ItemDetail']);
});

test.each(['Chat', 'Meeting'])('the %s of another match opens as a new screen', async (name) => {
  await launchSignedIn();
  await openScreen(name, { matchId: 'match-1' });

  await openScreen(name, { matchId: 'match-2' });

  expect(getStackNames()).toEqual(['Tabs', name, name]);
});

test("the dark theme's variables reach the content of a sheet", async () => {
  const settings = JSON.stringify({ language: 'en', theme: 'dark' });
  await AsyncStorage.setItem('persist:root', JSON.stringify({ settings }));
  await launchSignedIn();
  await openScreen('Chat', ROUTE_PARAMS);

  fireEvent.press(screen.getByRole('button', { name: i18n.t('common.moreOptions') }));
  await runPendingWork();

  // The backdrop has the same name, and comes first.
  const closeButton = screen.getAllByRole('button', { name: i18n.t('common.close') }).at(-1);
  expect(closeButton).toHaveStyle({ backgroundColor: darkColors.fill });
});
