import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { LONGEST_DISPLAY_NAME } from '../support/longestValues';
import { forceError, forceLoading, forceOffline } from '../support/networkStates';
import { disableLongTimeouts } from '../support/timeouts';
import { test } from '../support/tradeFixtures';
import { sendMessage } from '../support/trades';
import { t } from '../support/translations';

test('safety guide', async ({ createTrader, openApp }) => {
  const page = await openApp(await createTrader(), '/safety-guide');
  await page.getByText(t('safety.guide.headline')).waitFor();
  await captureScreen(page, 'safety-guide');

  for (const [section, centredText] of [
    ['places', t('meeting.placeKinds.library.label')],
    ['steps', t('safety.guide.steps.inspect.description')],
    ['tricks', t('safety.guide.tricks.deposit.quote')],
    ['badge', t('safety.guide.badge.means')],
    ['help', t('safety.guide.responsibility')],
  ] as const) {
    await captureScreen(page, `safety-guide-${section}`, { scrollTo: page.getByText(centredText) });
  }
});

test('warning, complaint and block', async ({ lockedTrade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = lockedTrade;
  await sendMessage(elif, matchId, 'Önce 500 TL kapora gönderir misin?');
  const page = await openApp(deniz, chatPath);
  await page.getByText(t('safety.onlyYouSeeThis')).waitFor();
  await captureScreen(page, 'safety-warning');

  await pressButton(page, t('complaints.complain'));
  await captureScreen(page, 'safety-complaint-sheet');
  await disableLongTimeouts(page);
  await pressButton(page, t('complaints.send'));
  await page.getByText(t('complaints.sent')).waitFor();
  await captureScreen(page, 'safety-complaint-sent');

  await page.reload();
  await pressButton(page, t('common.moreOptions'));
  await page.getByRole('button', { name: t('chat.menu.block') }).click();
  await page.getByRole('checkbox').waitFor();
  await captureScreen(page, 'safety-block-sheet');
});

test('blocked users', async ({ createTrader, openApp }) => {
  const deniz = await createTrader();
  const page = await openApp(deniz);
  const restoreRequests = await forceError(page, '/blocks');
  const finishLoading = await forceLoading(page, '/blocks');
  await page.goto('/blocked-users');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'blocked-users-loading');

  await finishLoading();
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await captureScreen(page, 'blocked-users-error');

  await restoreRequests();
  await pressButton(page, t('common.retry'));
  await page.getByText(t('safety.blocked.emptyTitle')).waitFor();
  await captureScreen(page, 'blocked-users-empty');

  for (const displayName of [LONGEST_DISPLAY_NAME, 'Selin', 'Kerem']) {
    await deniz.api.put(`/blocks/${(await createTrader({ displayName })).id}`);
  }
  await page.reload();
  await page.getByText('Kerem').waitFor();
  await captureScreen(page, 'blocked-users');

  const restoreConnection = await forceOffline(page);
  await page.getByText(t('common.offline')).last().waitFor();
  await captureScreen(page, 'blocked-users-offline');

  await restoreConnection();
  await pressButton(page, t('safety.blocked.unblockLabel', { name: 'Kerem' }));
  await captureScreen(page, 'blocked-users-unblock-sheet');
});
