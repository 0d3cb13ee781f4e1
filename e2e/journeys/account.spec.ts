import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import type { DataExport } from '@/api/generated';

import { getHomeTab, getSheetButton, pressButton } from '../support/controls';
import { getApiUrl } from '../support/environment';
import { expect } from '../support/fixtures';
import { forceError, forceOffline } from '../support/networkStates';
import { fetchMe } from '../support/queries';
import { waitForStoredSlice } from '../support/storage';
import { test } from '../support/tradeFixtures';
import { publishItem, sendMessage } from '../support/trades';
import { t } from '../support/translations';

async function deleteAccount(page: Page): Promise<void> {
  await pressButton(page, t('settings.deletion.action'));
  await pressButton(page, t('settings.deletion.confirm'));
}

function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('check 12: deleting the account signs out and removes the items', async ({
  createResident,
  moderator,
  openApp,
}) => {
  const [owner, viewer] = [await createResident(), await createResident()];
  const ownerItem = await publishItem(owner, moderator, { title: 'Kotra maketi' });
  const otherItem = await publishItem(await createResident(), moderator, { title: 'Bıçak standı' });
  const viewerPage = await openApp(viewer);
  await expect(viewerPage.getByText(ownerItem.title)).toBeVisible();
  const ownerPage = await openApp(owner, '/profile');

  await deleteAccount(ownerPage);

  await expect(ownerPage.getByText(t('onboarding.signIn.title'))).toBeVisible();
  await viewerPage.reload();
  await expect(viewerPage.getByText(otherItem.title)).toBeVisible();
  await expect(viewerPage.getByText(ownerItem.title)).toBeHidden();
});

test('deleting the account clears its data from the phone', async ({ createTrader, openApp }) => {
  const trader = await createTrader();
  const page = await openApp(trader, '/profile');
  await expect.poll(() => readStorage(page)).toContain(trader.identifier);

  await deleteAccount(page);

  await expect.poll(() => readStorage(page)).not.toContain(trader.identifier);
  expect(await readStorage(page)).not.toContain(trader.tokens.refreshToken);
});

test('a failed deletion keeps the user signed in', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader(), '/profile');
  await page.getByText(t('profile.saved')).waitFor();
  await forceError(page, '/me');

  await deleteAccount(page);

  await expect(page.getByText(t('errors.service_unavailable'))).toBeVisible();
  await expect(page.getByText(t('settings.deletion.title'))).toBeVisible();
});

test('the partner’s open chat shows a deleted user', async ({ trade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = trade;
  await sendMessage(elif, matchId, 'Yarın uygun musun?');
  const page = await openApp(deniz, chatPath);
  await expect(page.getByText('Elif').filter({ visible: true }).first()).toBeVisible();

  await elif.api.send('DELETE', '/me');

  await expect(page.getByText(t('common.user.deleted')).first()).toBeVisible();
  await expect(page.getByText('Elif')).toHaveCount(0);
  await expect(page.getByText('Yarın uygun musun?')).toBeVisible();
});

test('the web page deletes an account with a code', async ({ api, createTrader, page }) => {
  const trader = await createTrader();
  await page.goto(`${getApiUrl()}/delete-account`);

  await page.getByLabel('e-mail address').fill(trader.identifier);
  await pressButton(page, 'Send code');
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(await api.getSignInCode(trader.identifier));
  await pressButton(page, 'Delete my account for good');

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
});

test('Download my data shares a JSON file', async ({ createTrader, openApp }) => {
  const trader = await createTrader();
  const page = await openApp(trader, '/settings');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: t('settings.download.action') }).click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect((JSON.parse(content) as DataExport).profile.identifier).toBe(trader.identifier);
});

test('a saved name shows on Profile', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader(), '/profile');
  await page.getByRole('button', { name: t('settings.title') }).click();
  await page.getByRole('button', { name: t('profile.edit.title') }).click();

  await page.getByLabel(t('onboarding.profile.name')).fill('<b>Yetkin</b>');
  await pressButton(page, t('common.save'));
  await page.getByRole('heading', { name: t('settings.title') }).waitFor();
  await pressButton(page, t('common.back'));

  await expect(page.getByRole('heading', { name: '<b>Yetkin</b>' })).toBeVisible();
});

test('leaving an edited profile asks first', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader(), '/settings/profile');
  await page.getByLabel(t('onboarding.profile.name')).fill('Adem');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('profile.edit.discard'));

  await expect(getHomeTab(page)).toBeVisible();
});

test('a language chosen offline reaches the server later', async ({ createTrader, openApp }) => {
  const trader = await createTrader();
  const page = await openApp(trader, '/settings');
  await page.getByRole('button', { name: t('settings.language.title') }).click();
  const restoreConnection = await forceOffline(page);

  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();
  await restoreConnection();

  await expect.poll(async () => (await fetchMe(trader)).language).toBe('tr');
});

test('the dark theme survives a restart', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader(), '/settings');
  await page.getByRole('button', { name: t('settings.theme.title') }).click();

  await page.getByRole('radio', { name: t('settings.theme.dark') }).click();
  await waitForStoredSlice(page, 'settings', 'dark');
  await page.reload();

  await expect(page.getByRole('heading', { name: t('settings.title') })).toHaveCSS(
    'color',
    'rgb(247, 241, 241)',
  );
});

test('switching a topic off mutes it on the server', async ({ createTrader, openApp }) => {
  const trader = await createTrader();
  const page = await openApp(trader, '/settings/notifications');

  await page.getByRole('switch', { name: t('settings.notifications.messages.label') }).click();

  await expect
    .poll(async () => (await fetchMe(trader)).mutedNotificationTopics)
    .toEqual(['messages']);
});

test('a failed notification change is undone', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader(), '/settings/notifications');
  const toggle = page.getByRole('switch', { name: t('settings.notifications.messages.label') });
  await toggle.waitFor();
  await forceError(page, '/me');

  await toggle.click();

  await expect(page.getByText(t('errors.service_unavailable'))).toBeVisible();
  await expect(toggle).toBeChecked();
});

test('signing out ends the session on the server', async ({ createTrader, openApp }) => {
  const trader = await createTrader();
  const page = await openApp(trader, '/settings');

  await pressButton(page, t('settings.signOut.action'));
  await getSheetButton(page, t('settings.signOut.action')).click();

  await expect(page.getByText(t('onboarding.signIn.title'))).toBeVisible();
  await expect.poll(() => trader.api.get('/me').catch(String)).toContain('returned 401');
});

test('trade history shows the cash that the user received', async ({ completedTrade, openApp }) => {
  const page = await openApp(completedTrade.deniz, '/profile');

  await page.getByRole('button', { name: t('profile.history.title') }).click();

  await expect(page.getByText('You received 800 TL')).toBeVisible();
});
