import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { errors } from '@/i18n/en/errors';
import type { RootStackParamList } from '@/navigation/types';
import { renderWithProviders } from '@test/renderWithProviders';

import { VerifyCodeScreen } from './VerifyCodeScreen';

const IDENTIFIER = '+905012345678';
const Stack = createNativeStackNavigator<RootStackParamList>();

function renderAfterResendDelay() {
  return renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen
        name="VerifyCode"
        component={VerifyCodeScreen}
        initialParams={{ identifier: IDENTIFIER, resendAfterSeconds: 0 }}
      />
    </Stack.Navigator>,
  );
}

async function submitRefusedCode(status: number, errorCode: string) {
  const { server } = await renderAfterResendDelay();
  server.onPost('/auth/verify').reply(status, { code: errorCode });
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), '004217');
}

test('resending restarts the countdown', async () => {
  const { server } = await renderAfterResendDelay();
  server
    .onPost('/auth/code', { phone: IDENTIFIER, language: 'en' })
    .reply(202, { identifier: IDENTIFIER, resendAfterSeconds: 60 });

  await userEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByRole('button', { name: /^New code in [01]:\d\d$/ })).toBeDisabled();
});

test('a wrong code shows an error', async () => {
  await submitRefusedCode(401, 'code_invalid');

  expect(await screen.findByText('That code is wrong. Check it and try again.')).toBeOnTheScreen();
});

test('a wrong code is cleared for the next attempt', async () => {
  await submitRefusedCode(401, 'code_invalid');

  await waitFor(() => expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue(''));
});

test('a server failure keeps the code for a retry', async () => {
  await submitRefusedCode(503, 'service_unavailable');

  await screen.findByText(errors.service_unavailable);

  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('004217');
});
