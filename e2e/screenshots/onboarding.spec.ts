import { randomInt } from 'node:crypto';

import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { getApiUrl } from '../support/environment';
import { createEmail, test } from '../support/fixtures';
import { BLANK_PAGE, forceError, forceLoading, forceOffline } from '../support/networkStates';
import {
  deriveWrongCode,
  enterWrongCodesUntilLocked,
  fillProfile,
  requestEmailCode,
} from '../support/onboarding';
import { t } from '../support/translations';

/** Shorter than `createEmail`, so that it fits the field of a small phone. */
function createShortEmail(): string {
  return `irem${randomInt(1_000, 10_000)}@example.com`;
}

test('launch', async ({ api, openApp }) => {
  const tokens = await api.signIn(createEmail());
  const page = await openApp({ tokens }, BLANK_PAGE);
  await forceError(page, '/me');
  const finishLoading = await forceLoading(page, '/me');
  await page.goto('/');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'launch-loading');

  await finishLoading();
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen(page, 'launch-error');

  await forceOffline(page);
  await pressButton(page, t('common.retry'));
  await page.getByText(t('errors.network_error')).waitFor();
  await captureScreen(page, 'launch-offline');
});

test('crash', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader(), '/profile');
  // React logs the error that this test causes, and a console error would fail the test.
  await page.evaluate(() => {
    console.error = () => undefined;
  });
  await page.route(`${getApiUrl()}/me/trades?*`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { results: [{}], nextCursor: null } }),
  );
  await page.getByRole('button', { name: t('profile.history.title') }).click();
  await page.getByText(t('onboarding.crash.message')).waitFor();
  await captureScreen(page, 'crash');
});

test('sign-in states', async ({ openApp }) => {
  const page = await openApp(null, BLANK_PAGE);
  const finishLoading = await forceLoading(page, '/auth/methods');
  await page.goto('/');
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, 'onboarding-sign-in-loading');

  await finishLoading();
  await page.getByLabel(t('onboarding.signIn.phone.label')).fill('212 234 56 78');
  await pressButton(page, t('onboarding.signIn.sendCode'));
  await page.getByText(t('errors.phone_not_mobile')).waitFor();
  await captureScreen(page, 'onboarding-sign-in-error');

  await forceOffline(page);
  await page.getByLabel(t('onboarding.signIn.phone.label')).fill('501 234 56 78');
  await pressButton(page, t('onboarding.signIn.sendCode'));
  await page.getByText(t('errors.network_error')).waitFor();
  await captureScreen(page, 'onboarding-sign-in-offline');
});

test('sign-in and code', async ({ api, openApp }) => {
  const page = await openApp(null);
  await page.getByLabel(t('onboarding.signIn.phone.label')).fill('501 234 56 78');
  await captureScreen(page, 'onboarding-sign-in');

  const email = createShortEmail();
  await requestEmailCode(page, email);
  await page.getByLabel(t('onboarding.code.label')).fill('004');
  await captureScreen(page, 'onboarding-code');

  const wrongCode = deriveWrongCode(await api.getSignInCode(email));
  await page.getByLabel(t('onboarding.code.label')).fill(wrongCode);
  await page.getByText(t('errors.code_invalid')).waitFor();
  await captureScreen(page, 'onboarding-code-wrong');

  await forceError(page, '/auth/verify');
  await page.getByLabel(t('onboarding.code.label')).fill('004217');
  await page.getByText(t('errors.service_unavailable')).waitFor();
  await captureScreen(page, 'onboarding-code-error');
});

test('e-mail only, and the lockout', async ({ api, openApp }) => {
  const email = createShortEmail();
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

  await page.getByRole('button', { name: t('common.location.chooseCity') }).click();
  await page.getByRole('radio', { name: 'Ankara' }).first().waitFor();
  await captureScreen(page, 'onboarding-city-sheet');
  await page.getByPlaceholder(t('common.location.searchCities')).fill('Berlin');
  await page.getByText(t('common.noResults')).waitFor();
  await captureScreen(page, 'onboarding-city-sheet-empty');
  await page.reload();

  await fillProfile(page, 'İrem');
  await captureScreen(page, 'onboarding-profile');

  await pressButton(page, t('common.continue'));
  await page.getByRole('checkbox').waitFor();
  await captureScreen(page, 'onboarding-safety-rules');

  await pressButton(page, t('common.back'));
  await page.getByRole('radio', { name: t('onboarding.profile.minor') }).click();
  await pressButton(page, t('common.continue'));
  await page.getByRole('checkbox').click({ position: { x: 10, y: 20 } });
  await captureScreen(page, 'onboarding-safety-rules-minor');
});
