import { screen, userEvent } from '@testing-library/react-native';

import type { RootScreenProps } from '@/navigation/types';
import { renderWithProviders } from '@test/renderWithProviders';
import { createTestStore } from '@test/testStore';

import { SignInScreen } from './SignInScreen';

async function renderSignIn({ hasSmsSender }: { hasSmsSender: boolean }) {
  const testStore = createTestStore();
  testStore.server.onGet('/auth/methods').reply(200, { phone: hasSmsSender });
  const navigate = jest.fn();
  const props = { navigation: { navigate } } as unknown as RootScreenProps<'SignIn'>;
  await renderWithProviders(<SignInScreen {...props} />, testStore);
  return { server: testStore.server, navigate };
}

test('a server without an SMS sender offers only e-mail sign-in', async () => {
  await renderSignIn({ hasSmsSender: false });

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  expect(screen.queryByText('Phone')).toBeNull();
});

test('a repeated request opens the code screen for the code that was already sent', async () => {
  const { server, navigate } = await renderSignIn({ hasSmsSender: true });
  server.onPost('/auth/code').reply(429, { code: 'code_resend_too_soon' }, { 'retry-after': '42' });

  await userEvent.type(await screen.findByLabelText('Mobile number'), '5012345678');
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));

  expect(navigate).toHaveBeenCalledWith('VerifyCode', {
    identifier: '5012345678',
    resendAfterSeconds: 42,
  });
});
