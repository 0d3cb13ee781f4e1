import type { Me } from '@/api/generated';

import { captureScreen } from '../support/captureScreen';
import { confirmSheet, pressButton } from '../support/controls';
import { getApiUrl } from '../support/environment';
import { test } from '../support/fixtures';
import { longestItem } from '../support/longestItem';
import { LONGEST_DISPLAY_NAME } from '../support/longestValues';
import { BLANK_PAGE, forceError, forceLoading, forceOffline } from '../support/networkStates';
import {
  acceptRequest,
  agreeToPrices,
  completeTrade,
  createMatch,
  requestTrade,
  setPrice,
  publishItem,
  submitItem,
} from '../support/trades';
import { getLanguage, t } from '../support/translations';

test('profile and trade history', async ({ createTrader, moderator, openApp }) => {
  const deniz = await createTrader({ district: 'Kadıköy' });
  const [elif, burak] = [
    await createTrader({ displayName: 'Elif' }),
    await createTrader({ displayName: 'Burak' }),
  ];
  const matches = [
    await createMatch(burak, deniz, moderator),
    await createMatch(deniz, elif, moderator),
  ] as const;
  await completeTrade(burak, deniz, matches[0].id);
  await completeTrade(deniz, elif, matches[1].id);
  await elif.api.post(`/matches/${matches[1].id}/rating`, { score: 5 });
  await deniz.api.post(`/matches/${matches[1].id}/rating`, { score: 5 });
  await createMatch(deniz, burak, moderator);
  await burak.api.send('DELETE', '/me');
  await publishItem(deniz, moderator, { title: 'Cruiser kaykay', photos: ['skateboard'], band: 1 });
  await submitItem(deniz, { title: 'Üç kişilik çadır', photos: ['tent'], band: 1 });
  await moderator.api.put(`/moderation/users/${deniz.id}/badge`);

  const page = await openApp(deniz, '/profile');
  await page.getByText('Cruiser kaykay').waitFor();
  await captureScreen(page, 'profile');
  await captureScreen(page, 'profile-scrolled', {
    scrollTo: page.getByText(t('settings.deletion.action')),
  });

  await pressButton(page, t('settings.deletion.action'));
  await captureScreen(page, 'profile-delete-account');
  await pressButton(page, t('settings.deletion.keep'));

  const finishLoading = await forceLoading(page, '/me/trades');
  await page.getByRole('button', { name: t('profile.history.title') }).click();
  await captureScreen(page, 'trade-history-loading');
  await finishLoading();
  await page.getByText('Elif').waitFor();
  await captureScreen(page, 'trade-history');

  const restoreServer = await forceError(page, '/me/trades');
  await page.getByRole('tab', { name: t('profile.history.cancelled.tab') }).click();
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen(page, 'trade-history-error');
  await restoreServer();
  await pressButton(page, t('common.retry'));
  await page.getByText(t('common.user.deleted')).waitFor();
  await captureScreen(page, 'trade-history-cancelled');

  await forceOffline(page);
  await captureScreen(page, 'trade-history-offline');
  await pressButton(page, t('common.back'));
  await captureScreen(page, 'profile-offline', { scrollTo: page.getByText('Üç kişilik çadır') });
});

test('profile while its items load and fail', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader(), BLANK_PAGE);
  await forceError(page, /^\/me\/item/);
  const finishLoading = await forceLoading(page, /^\/me\/item/);
  await page.goto('/profile');
  await page.getByRole('heading', { name: 'Deniz' }).waitFor();
  await captureScreen(page, 'profile-loading');

  await finishLoading();
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen(page, 'profile-error');
});

test('trade history with the longest text', async ({ createTrader, moderator, openApp }) => {
  const [trader, partner] = [
    await createTrader(),
    await createTrader({ displayName: LONGEST_DISPLAY_NAME }),
  ];
  await moderator.api.put(`/moderation/users/${partner.id}/badge`);
  const options = { title: longestItem.title, band: 5 };
  const item = await publishItem(trader, moderator, { ...options, photos: ['tent'] });
  const offeredItem = await publishItem(partner, moderator, { ...options, photos: ['sofa'] });
  const { id } = await acceptRequest(trader, await requestTrade(partner, offeredItem, item));
  await setPrice(trader, id, 10_000_000);
  await setPrice(partner, id, 50_001);
  for (const user of [trader, partner]) {
    await agreeToPrices(user, id);
  }
  for (const user of [trader, partner]) {
    await user.api.post(`/matches/${id}/completion`);
  }

  const page = await openApp(trader, '/profile');
  await page.getByRole('button', { name: t('profile.history.title') }).click();
  await page.getByText(LONGEST_DISPLAY_NAME).waitFor();
  await captureScreen(page, 'trade-history-longest');
});

test('a new profile with the longest name', async ({ createTrader, moderator, openApp }) => {
  const trader = await createTrader({
    displayName: LONGEST_DISPLAY_NAME,
    cityCode: 46,
    district: 'Dulkadiroğlu',
  });
  await moderator.api.put(`/moderation/users/${trader.id}/badge`);
  const page = await openApp(trader, '/profile');
  await page.getByText('Dulkadiroğlu').last().waitFor();
  await captureScreen(page, 'profile-empty');

  await page.getByRole('button', { name: t('profile.history.title') }).click();
  await page.getByText(t('profile.history.completed.emptyTitle')).waitFor();
  await captureScreen(page, 'trade-history-empty');
  await page.getByRole('tab', { name: t('profile.history.cancelled.tab') }).click();
  await page.getByText(t('profile.history.cancelled.emptyTitle')).waitFor();
  await captureScreen(page, 'trade-history-cancelled-empty');
});

test('settings', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader({ district: 'Kadıköy' }), BLANK_PAGE);
  // The generated e-mail address differs in every run.
  await page.route('**/me', async (route) => {
    const response = await route.fetch();
    const me = (await response.json()) as Me;
    await route.fulfill({ response, json: { ...me, identifier: '+905012345678' } });
  });
  await page.goto('/settings');
  await page.getByText('destek@example.com').waitFor();
  await captureScreen(page, 'settings');
  for (const setting of ['language', 'theme'] as const) {
    await page.getByRole('button', { name: t(`settings.${setting}.title`) }).click();
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, `settings-${setting}`);
    await confirmSheet(page, t('common.done'));
  }
  await captureScreen(page, 'settings-scrolled', { scrollTo: page.getByText(/^Denkas \d/) });

  await pressButton(page, t('settings.signOut.action'));
  await captureScreen(page, 'settings-sign-out');
  await pressButton(page, t('common.cancel'));

  await page.getByRole('button', { name: t('settings.notifications.title') }).click();
  await page.getByRole('switch').last().click();
  await captureScreen(page, 'settings-notifications');
  await pressButton(page, t('common.back'));

  await page.getByRole('button', { name: t('profile.edit.title') }).click();
  await captureScreen(page, 'edit-profile');
  await page.getByLabel(t('onboarding.profile.name')).fill('Destek');
  await pressButton(page, t('common.save'));
  await page.getByText(t('errors.display_name_reserved')).waitFor();
  await captureScreen(page, 'edit-profile-error');
  await pressButton(page, t('common.back'));
  await captureScreen(page, 'edit-profile-discard');

  await pressButton(page, t('profile.edit.discard'));
  await forceOffline(page);
  await captureScreen(page, 'settings-offline', { scrollTo: page.getByText('+90 501') });
});

test('web pages', async ({ api, createTrader, page }) => {
  const { identifier } = await createTrader();
  for (const path of ['terms', 'privacy', 'delete-account']) {
    await page.goto(`${getApiUrl()}/${path}?language=${getLanguage()}`);
    await captureScreen(page, `web-${path}`);
  }

  await page.locator('#identifier').fill(identifier);
  await page.keyboard.press('Enter');
  await page.locator('#code').fill('0');
  await page.keyboard.press('Enter');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'web-delete-account-code');

  await page.locator('#code').fill(await api.getSignInCode(identifier));
  await page.keyboard.press('Enter');
  await page.locator('#code').waitFor({ state: 'detached' });
  await captureScreen(page, 'web-delete-account-done');
});
