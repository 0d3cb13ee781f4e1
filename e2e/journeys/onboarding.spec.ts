import { pressButton } from '../support/controls';
import { createEmail, expect, test } from '../support/fixtures';
import { acceptSafetyRules, fillProfile, requestEmailCode } from '../support/onboarding';
import { t } from '../support/translations';

test('a new user signs in, completes onboarding and reaches Home', async ({ api, openApp }) => {
  const email = createEmail();
  const page = await openApp(null);

  await requestEmailCode(page, email);
  await page.getByLabel(t('onboarding.code.label')).fill(await api.getSignInCode(email));
  await fillProfile(page, 'İrem');
  await pressButton(page, t('common.continue'));
  await acceptSafetyRules(page);

  await expect(page.getByRole('tab', { name: t('navigation.home') })).toBeVisible();
});

test('a wrong code shows an error', async ({ api, openApp }) => {
  const email = createEmail();
  const page = await openApp(null);
  await requestEmailCode(page, email);
  const wrongCode = (await api.getSignInCode(email)) === '004217' ? '004218' : '004217';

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
