import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';

import { AdaptersContext } from '@/adapters/AdaptersContext';
import type { NotificationData } from '@/adapters/types';
import { createFakeAdapters } from '@test/testStore';

import { useNotificationTaps } from './useNotificationTaps';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const BlankScreen = () => null;

function Tabs() {
  useNotificationTaps();
  return (
    <Tab.Navigator tabBar={BlankScreen}>
      <Tab.Screen name="Home" component={BlankScreen} />
      <Tab.Screen name="Messages" component={BlankScreen} />
    </Tab.Navigator>
  );
}

function renderApp(launchData?: NotificationData) {
  const navigation = createNavigationContainerRef();
  const adapters = createFakeAdapters();
  let reportTap: (data: NotificationData) => void;
  adapters.notifications.subscribeToTaps = (listener) => {
    reportTap = listener;
    if (launchData) {
      listener(launchData);
    }
    return () => {};
  };
  render(
    <AdaptersContext value={adapters}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="Tabs" component={Tabs} />
          {['Chat', 'ItemDetail', 'AuctionOffers', 'SentRequests', 'Saved'].map((name) => (
            <Stack.Screen key={name} name={name} component={BlankScreen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AdaptersContext>,
  );
  return {
    navigation,
    tapNotification: (data: NotificationData) => act(() => reportTap(data)),
    getStackNames: () => navigation.getRootState()?.routes.map((route) => route.name),
  };
}

describe.each([
  ['messages', { name: 'Messages' }],
  ['chats/m1', { name: 'Chat', params: { matchId: 'm1' } }],
  ['items/i1', { name: 'ItemDetail', params: { itemId: 'i1' } }],
  ['auctions/i1/offers', { name: 'AuctionOffers', params: { itemId: 'i1' } }],
  ['sent-requests', { name: 'SentRequests' }],
  ['saved', { name: 'Saved' }],
])('a notification with the path %s', (path, expectedRoute) => {
  test('opens its screen in a running app', () => {
    const { navigation, tapNotification } = renderApp();

    tapNotification({ path });

    expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  test('opens its screen from a cold start', () => {
    expect(renderApp({ path }).navigation.getCurrentRoute()).toMatchObject(expectedRoute);
  });
});

test('a cold start keeps the tabs under the opened screen', () => {
  expect(renderApp({ path: 'chats/m1' }).getStackNames()).toEqual(['Tabs', 'Chat']);
});

test('a tab path closes the pushed screens', () => {
  const { tapNotification, getStackNames } = renderApp({ path: 'chats/m1' });

  tapNotification({ path: 'messages' });

  expect(getStackNames()).toEqual(['Tabs']);
});

test.each([{}, { path: 7 }, { path: 'unknown/screen' }])('the data %j opens nothing', (data) => {
  expect(renderApp(data).navigation.getCurrentRoute()?.name).toBe('Home');
});
