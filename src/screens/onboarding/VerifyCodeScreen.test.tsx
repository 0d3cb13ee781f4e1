import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { RootScreenProps } from '@/navigation/types';
import { renderWithProviders } from '@test/renderWithProviders';

import { VerifyCodeScreen } from './VerifyCodeScreen';

const IDENTIFIER = '+905012345678';

function renderAfterResendDelay() {
  const route = { params: { identifier: IDENTIFIER, resendAfterSeconds: 0 } };
  const props = { route } as RootScreenProps<'VerifyCode'>;
  return renderWithProviders(<VerifyCodeScreen {...props} />);
}

test('resending requests a code and restarts the countdown', async () => {
  const { server } = await renderAfterResendDelay();
  server
    .onPost('/auth/code', { phone: IDENTIFIER, language: 'en' })
    .reply(202, { identifier: IDENTIFIER, resendAfterSeconds: 60 });

  await userEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByRole('button', { name: /^New code in [01]:\d\d$/ })).toBeDisabled();
});

test('a wrong code is cleared for the next attempt', async () => {
  const { server } = await renderAfterResendDelay();
  server.onPost('/auth/verify').reply(401, { code: 'code_invalid' });

  fireEvent.changeText(screen.getByLabelText('Sign-in code'), '004217');

  expect(await screen.findByDisplayValue('')).toBeOnTheScreen();
  expect(screen.getByText('That code is wrong. Check it and try again.')).toBeOnTheScreen();
});
