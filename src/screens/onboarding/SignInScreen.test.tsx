import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent } from '@testing-library/react-native';

import type { RootStackParamList } from '@/navigation/types';
import { renderWithProviders } from '@test/renderWithProviders';
import { createTestStore } from '@test/testStore';

import { SignInScreen } from './SignInScreen';
import { VerifyCodeScreen } from './VerifyCodeScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

function renderSignIn({ hasSmsSender }: { hasSmsSender: boolean }) {
  const testStore = createTestStore();
  testStore.server.onGet('/auth/methods').reply(200, { phone: hasSmsSender });
  return renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    </Stack.Navigator>,
    testStore,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a server without an SMS sender offers only e-mail sign-in', async () => {
  await renderSignIn({ hasSmsSender: false });

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  expect(screen.queryByText('Phone')).toBeNull();
});

test('a repeated request opens the code screen for the code that was already sent', async () => {
  const { server } = await renderSignIn({ hasSmsSender: true });
  server.onPost('/auth/code').reply(429, { code: 'code_resend_too_soon' }, { 'retry-after': '42' });

  await userEvent.type(await screen.findByLabelText('Mobile number'), '5012345678');
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));

  expect(await screen.findByText('5012345678')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New code in 0:42' })).toBeDisabled();
});
