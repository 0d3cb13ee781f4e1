import { getHomeTab, pressButton } from '../support/controls';
import { createEmail, expect, test } from '../support/fixtures';
import { forceOffline } from '../support/networkStates';
import {
  acceptSafetyRules,
  deriveWrongCode,
  enterWrongCodesUntilLocked,
  fillProfile,
  requestEmailCode,
} from '../support/onboarding';
import { t } from '../support/translations';

test('a new user signs in, completes onboarding and reaches Home', async ({ api, openApp }) => {
  const email = createEmail();
  const page = await openApp(null);

  await requestEmailCode(page, email);
  await page.getByLabel(t('onboarding.code.label')).fill(await api.getSignInCode(email));
  await fillProfile(page, 'İrem');
  await pressButton(page, t('common.continue'));
  await acceptSafetyRules(page);

  await expect(getHomeTab(page)).toBeVisible();
});

test('a wrong code shows an error', async ({ api, openApp }) => {
  const email = createEmail();
  const page = await openApp(null);
  await requestEmailCode(page, email);
  const wrongCode = deriveWrongCode(await api.getSignInCode(email));

  await page.getByLabel(t('onboarding.code.label')).fill(wrongCode);

  await expect(page.getByText(t('errors.code_invalid'))).toBeVisible();
});

test('a landline is refused as not a mobile number', async ({ openApp }) => {
  const page = await openApp(null);

  await page.getByLabel(t('onboarding.signIn.phone.label')).fill('0212 000 00 00');
  await pressButton(page, t('onboarding.signIn.sendCode'));

  await expect(page.getByText(t('errors.phone_not_mobile'))).toBeVisible();
});

test('a staff-like name returns the user to the name field', async ({ api, openApp }) => {
  const page = await openApp({ tokens: await api.signIn(createEmail()) });

  await fillProfile(page, 'Destek');
  await pressButton(page, t('common.continue'));
  await acceptSafetyRules(page);

  await expect(page.getByText(t('errors.display_name_reserved'))).toBeVisible();
});

test('a phone number signs in to the same account in another spelling', async ({
  api,
  createTrader,
  openApp,
}) => {
  await createTrader({ displayName: 'Yetkin' }, '05012345678');
  const page = await openApp(null);

  await page.getByLabel(t('onboarding.signIn.phone.label')).fill('+90 (501) 234-56-78');
  await pressButton(page, t('onboarding.signIn.sendCode'));
  await expect(page.getByText('+90 501 234 56 78')).toBeVisible();
  await expect(page.getByLabel(t('onboarding.code.label'))).toBeFocused();
  await page.keyboard.type(await api.getSignInCode('05012345678'));
  await page.getByRole('tab', { name: t('navigation.profile') }).click();

  await expect(page.getByRole('heading', { name: 'Yetkin' })).toBeVisible();
});

test('five wrong codes pause sign-in until the timer ends', async ({ api, openApp }) => {
  const email = createEmail();
  const page = await openApp(null);
  await requestEmailCode(page, email);

  await enterWrongCodesUntilLocked(page, await api.getSignInCode(email));

  await expect(page.getByRole('button', { name: /New code in 1[45]:\d\d/ })).toBeDisabled();
  await expect(page.getByLabel(t('onboarding.code.label'))).toBeHidden();
});

test('a new code can be requested when the countdown ends', async ({ openApp }) => {
  const page = await openApp(null);
  await page.clock.install();
  await requestEmailCode(page, createEmail());
  await expect(page.getByRole('button', { name: /New code in [01]:\d\d/ })).toBeDisabled();

  await page.clock.fastForward('01:00');

  await expect(page.getByRole('button', { name: t('onboarding.code.resend') })).toBeEnabled();
});

test('an unreachable server keeps the code for a retry', async ({ api, openApp }) => {
  const email = createEmail();
  const page = await openApp(null);
  await requestEmailCode(page, email);
  const restoreConnection = await forceOffline(page);
  await page.getByLabel(t('onboarding.code.label')).fill(await api.getSignInCode(email));
  await expect(page.getByText(t('errors.network_error'))).toBeVisible();

  await restoreConnection();
  await pressButton(page, t('common.continue'));

  await expect(page.getByText(t('onboarding.profile.title'))).toBeVisible();
});

test('the privacy notice opens before sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  const response = page
    .context()
    .waitForEvent('response', (candidate) => candidate.url().endsWith('/privacy?language=en'));

  await page.getByText('Privacy notice', { exact: true }).click();

  expect((await response).status()).toBe(200);
});
