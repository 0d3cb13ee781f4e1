import type { Me } from '@/api/generated';

import { confirmSheet, getSheetButton, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { fileComplaint, submitReason, upholdComplaint } from '../support/moderation';
import { t } from '../support/translations';

test('a warning appears at once and stays until it is acknowledged', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const [reporter, target] = [await createTrader(), await createTrader()];
  const page = await openApp(target);
  await page.getByRole('tab', { name: t('navigation.profile') }).waitFor();
  const warning = page.getByRole('alertdialog');

  const complaint = await fileComplaint(reporter, target);
  await upholdComplaint(moderator, complaint, 'warn', { reason: 'abusive', note: 'Be polite.' });
  await expect(warning).toContainText('Be polite.');
  await page.reload();
  await pressButton(page, t('moderation.warning.acknowledge'));

  await expect(warning).toHaveCount(0);
  expect((await target.api.get<Me>('/me')).warning).toBeNull();
});

test('a suspension replaces the trader’s open app with the reason', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const [reporter, target] = [await createTrader(), await createTrader()];
  const targetPage = await openApp(target);
  await targetPage.getByRole('tab', { name: t('navigation.profile') }).waitFor();
  const complaint = await fileComplaint(reporter, target);
  const page = await openApp(moderator, `/review/complaints/${complaint.id}`);

  await pressButton(page, t('moderation.suspend.action'));
  await submitReason(page, t('moderation.reasons.fake'), t('moderation.suspend.confirm'));

  await expect(targetPage.getByText(t('moderation.suspended.title'))).toBeVisible();
  await expect(targetPage.getByText(t('moderation.reasons.fake'))).toBeVisible();
});

test('a trader returns once a moderator lifts the suspension', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const reporter = await createTrader();
  const target = await createTrader({ displayName: 'Returning Trader' });
  await upholdComplaint(moderator, await fileComplaint(reporter, target), 'suspend');
  const targetPage = await openApp(target);
  await pressButton(targetPage, t('moderation.suspended.checkAgain'));
  await targetPage.getByText(t('moderation.suspended.stillSuspended')).waitFor();

  const page = await openApp(moderator, '/review/suspended-users');
  const liftLabel = t('moderation.suspendedUsers.lift');
  // The innermost element with both the name and the button is the user's card.
  const card = page
    .locator('div', { hasText: 'Returning Trader', has: page.getByLabel(liftLabel) })
    .last();
  await card.getByLabel(liftLabel).click();
  await confirmSheet(page, liftLabel);
  await pressButton(targetPage, t('moderation.suspended.checkAgain'));

  await expect(targetPage.getByRole('tab', { name: t('navigation.profile') })).toBeVisible();
});

test('a suspended trader downloads their data and deletes the account', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const [reporter, target] = [await createTrader(), await createTrader()];
  await upholdComplaint(moderator, await fileComplaint(reporter, target), 'suspend');
  const page = await openApp(target);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: t('settings.download.action') }).click();
  expect((await download).suggestedFilename()).toMatch(/\.json$/);
  await page.getByRole('button', { name: t('settings.deletion.action') }).click();
  await getSheetButton(page, t('settings.deletion.confirm')).click();

  await expect(page.getByLabel(t('onboarding.signIn.phone.label'))).toBeVisible();
});
