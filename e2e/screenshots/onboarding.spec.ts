import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { createEmail, test } from '../support/fixtures';
import { forceError } from '../support/networkStates';
import { enterWrongCodesUntilLocked, fillProfile, requestEmailCode } from '../support/onboarding';
import { t } from '../support/translations';

test('sign-in and code', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByLabel(t('onboarding.signIn.phone.label')).fill('501 234 56 78');
  await captureScreen(page, 'onboarding-sign-in');

  await requestEmailCode(page, createEmail());
  await page.getByLabel(t('onboarding.code.label')).fill('004');
  await captureScreen(page, 'onboarding-code');

  await forceError(page, '/auth/verify');
  await page.getByLabel(t('onboarding.code.label')).fill('004217');
  await page.getByText(t('errors.service_unavailable')).waitFor();
  await captureScreen(page, 'onboarding-code-error');
});

test('e-mail only, and the lockout', async ({ api, openApp }) => {
  const email = createEmail();
  const page = await openApp(null);
  await page.route('**/auth/methods', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { phone: false } }),
  );
  await page.reload();
  await page.getByLabel(t('onboarding.signIn.email.label')).fill(email);
  await captureScreen(page, 'onboarding-sign-in-email-only');

  await pressButton(page, t('onboarding.signIn.sendCode'));
  await page.getByLabel(t('onboarding.code.label')).waitFor();
  await enterWrongCodesUntilLocked(page, await api.getSignInCode(email));
  await captureScreen(page, 'onboarding-code-locked');
});

test('profile and safety rules', async ({ api, openApp }) => {
  const page = await openApp({ tokens: await api.signIn(createEmail()) });
  await pressButton(page, t('common.continue'));
  await captureScreen(page, 'onboarding-profile-errors');

  await fillProfile(page, 'İrem');
  await captureScreen(page, 'onboarding-profile');

  await pressButton(page, t('common.continue'));
  await page.getByRole('checkbox').waitFor();
  await captureScreen(page, 'onboarding-safety-rules');
});
