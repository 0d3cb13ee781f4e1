import { randomInt } from 'node:crypto';

import { confirmSheet, getHomeTab, getSheetButton, pressButton } from '../support/controls';
import { expect, test as base, type TestUser } from '../support/fixtures';
import { fileComplaint, submitReason, upholdComplaint } from '../support/moderation';
import { fetchMe } from '../support/queries';
import { t } from '../support/translations';

const test = base.extend<{ suspendedTrader: TestUser }>({
  suspendedTrader: async ({ createTrader, moderator }, use) => {
    // The name identifies the trader in the list of suspended users, which all tests share.
    const trader = await createTrader({ displayName: `Trader ${randomInt(100_000, 1_000_000)}` });
    await upholdComplaint(moderator, await fileComplaint(await createTrader(), trader), 'suspend');
    await use(trader);
  },
});

test('a warning appears in the trader’s open app', async ({ createTrader, moderator, openApp }) => {
  const target = await createTrader();
  const complaint = await fileComplaint(await createTrader(), target);
  const page = await openApp(target);
  await getHomeTab(page).waitFor();

  await upholdComplaint(moderator, complaint, 'warn', { reason: 'abusive', note: 'Be polite.' });

  await expect(page.getByRole('alertdialog')).toContainText('Be polite.');
});

test('a warning survives a restart until it is acknowledged', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const target = await createTrader();
  await upholdComplaint(moderator, await fileComplaint(await createTrader(), target), 'warn');
  const page = await openApp(target);
  const warning = page.getByRole('alertdialog');
  await warning.waitFor();

  await page.reload();
  await pressButton(page, t('moderation.warning.acknowledge'));

  await expect(warning).toHaveCount(0);
  expect((await fetchMe(target)).warning).toBeNull();
});

test('a suspension replaces the trader’s open app with the reason', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const [reporter, target] = [await createTrader(), await createTrader()];
  const targetPage = await openApp(target);
  await getHomeTab(targetPage).waitFor();
  const complaint = await fileComplaint(reporter, target);
  const page = await openApp(moderator, `/review/complaints/${complaint.id}`);

  await pressButton(page, t('moderation.suspend.action'));
  await submitReason(page, t('moderation.reasons.fake'), t('moderation.suspend.confirm'));

  await expect(targetPage.getByText(t('moderation.suspended.title'))).toBeVisible();
  await expect(targetPage.getByText(t('moderation.reasons.fake'))).toBeVisible();
});

test('a trader returns once a moderator lifts the suspension', async ({
  suspendedTrader,
  moderator,
  openApp,
}) => {
  const traderPage = await openApp(suspendedTrader);
  await pressButton(traderPage, t('moderation.suspended.checkAgain'));
  await traderPage.getByText(t('moderation.suspended.stillSuspended')).waitFor();

  const page = await openApp(moderator, '/review/suspended-users');
  const liftLabel = t('moderation.suspendedUsers.lift');
  // The innermost element with both the name and the button is the user's card.
  const card = page
    .locator('div', { hasText: suspendedTrader.displayName!, has: page.getByLabel(liftLabel) })
    .last();
  await card.getByLabel(liftLabel).click();
  await confirmSheet(page, liftLabel);
  await pressButton(traderPage, t('moderation.suspended.checkAgain'));

  await expect(getHomeTab(traderPage)).toBeVisible();
});

test('a suspended trader downloads their data', async ({ suspendedTrader, openApp }) => {
  const page = await openApp(suspendedTrader);
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: t('settings.download.action') }).click();

  expect((await download).suggestedFilename()).toMatch(/\.json$/);
});

test('a suspended trader deletes the account', async ({ suspendedTrader, openApp }) => {
  const page = await openApp(suspendedTrader);

  await page.getByRole('button', { name: t('settings.deletion.action') }).click();
  await getSheetButton(page, t('settings.deletion.confirm')).click();

  await expect(page.getByLabel(t('onboarding.signIn.phone.label'))).toBeVisible();
});
