import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { forceError, forceLoading, forceOffline } from '../support/networkStates';
import { completeTrade, createMatch, publishItem, submitItem } from '../support/trades';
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

  await pressButton(page, t('common.back'));
  await forceOffline(page);
  await captureScreen(page, 'profile-offline');
});

test('a new profile with the longest name', async ({ createTrader, moderator, openApp }) => {
  const trader = await createTrader({
    displayName: 'Muhammed Abdurrahman Karaosman',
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
});

test('settings', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader({ district: 'Kadıköy' }), '/settings');
  await page.getByText('destek@example.com').waitFor();
  await captureScreen(page, 'settings');

  for (const name of ['language', 'theme'] as const) {
    await page.getByRole('button', { name: t(`settings.${name}.title`) }).click();
    await captureScreen(page, `settings-${name}`);
    await page.getByRole('radio', { checked: true }).click();
  }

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
});

test('web pages', async ({ api, createTrader, page }) => {
  const { identifier } = await createTrader();
  for (const path of ['terms', 'privacy', 'delete-account']) {
    await page.goto(`${API_URL}/${path}?language=${getLanguage()}`);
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
