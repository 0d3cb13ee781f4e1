import type { Page } from '@playwright/test';

import { typeAndSend } from '../support/chat';
import { pressButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { acceptMeeting, proposeMeeting } from '../support/meetings';
import { fileComplaint } from '../support/moderation';
import { BLANK_PAGE } from '../support/networkStates';
import { fetchMatch } from '../support/queries';
import { test } from '../support/tradeFixtures';
import { lockPrices, publishItem, sendMessage } from '../support/trades';
import { t } from '../support/translations';

const RISKY_TEXT = 'Could you send a 500 TL deposit first?';

function getBlockSheet(page: Page, name: string) {
  return page.getByRole('dialog', { name: t('safety.block.title', { name }) });
}

async function confirmBlock(page: Page, name: string): Promise<void> {
  await getBlockSheet(page, name)
    .getByRole('button', { name: t('safety.block.confirm'), exact: true })
    .click();
  await page.getByText(t('safety.block.done', { name })).waitFor();
}

test('check 11: after A blocks B, the items of A are hidden from B', async ({
  createResident,
  moderator,
  openApp,
}) => {
  const elif = await createResident({ displayName: 'Elif' });
  const deniz = await createResident();
  const mert = await createResident({ displayName: 'Mert' });
  await publishItem(elif, moderator, { title: 'Elif’in tableti', photos: ['tablet'] });
  await publishItem(mert, moderator, { title: 'Mert’in çadırı', photos: ['tent'] });
  const denizItem = await publishItem(deniz, moderator);
  const denizPage = await openApp(deniz);
  await expect(denizPage.getByText('Elif’in tableti').first()).toBeVisible();

  const elifPage = await openApp(elif, `/items/${denizItem.id}`);
  await pressButton(elifPage, t('common.moreOptions'));
  await elifPage.getByRole('button', { name: t('safety.block.confirm') }).click();
  await confirmBlock(elifPage, 'Deniz');
  await denizPage.reload();

  await expect(denizPage.getByText('Mert’in çadırı').first()).toBeVisible();
  await expect(denizPage.getByText('Elif’in tableti')).toHaveCount(0);
});

test('a profile is unavailable after blocking from it', async ({ createTrader, openApp }) => {
  const elif = await createTrader({ displayName: 'Elif' });
  const page = await openApp(await createTrader(), `/traders/${elif.id}`);

  await pressButton(page, t('common.moreOptions'));
  await pressButton(page, t('ratings.profile.block'));
  await confirmBlock(page, 'Elif');
  await page.goto(`/traders/${elif.id}`);

  await expect(page.getByText(t('ratings.profile.unavailable'))).toBeVisible();
});

test('a chat warning is shown only to the recipient', async ({ trade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = trade;
  const elifPage = await openApp(elif, chatPath);
  const denizPage = await openApp(deniz, chatPath);

  await typeAndSend(denizPage, RISKY_TEXT);
  await expect(elifPage.getByText(t('safety.signals.advance_payment.title'))).toBeVisible();
  // The reply arrives after the stored copy of the first message, so no warning can still follow.
  await sendMessage(elif, matchId, 'No, thank you.');

  await expect(denizPage.getByText('No, thank you.')).toBeVisible();
  await expect(denizPage.getByText(t('safety.onlyYouSeeThis'))).toHaveCount(0);
});

test('Complain under a warning files one complaint', async ({ trade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = trade;
  await sendMessage(deniz, matchId, RISKY_TEXT);
  const page = await openApp(elif, chatPath);

  await pressButton(page, t('complaints.complain'));
  await page.getByRole('radio', { name: t('complaints.reasons.scam') }).click();
  await pressButton(page, t('complaints.send'));

  await expect(page.getByText(t('complaints.sent'))).toBeVisible();
  await expect(fileComplaint(elif, deniz, { matchId, reason: 'scam' })).rejects.toThrow(
    'complaint_duplicate',
  );
});

test('blocking from a chat cancels the trade with its meeting on request', async ({
  scheduledTrade,
  openApp,
}) => {
  const { deniz, elif, matchId, chatPath } = scheduledTrade;
  const elifPage = await openApp(elif, chatPath);
  const denizPage = await openApp(deniz, `${chatPath}/meeting`);
  await denizPage.getByText(t('meeting.checklist.title')).waitFor();

  await pressButton(elifPage, t('common.moreOptions'));
  await elifPage.getByRole('button', { name: t('chat.menu.block') }).click();
  await getBlockSheet(elifPage, 'Deniz').getByRole('checkbox').click();
  await confirmBlock(elifPage, 'Deniz');

  await expect(denizPage.getByText(t('meeting.unavailable.closed.message'))).toBeVisible();
  expect((await fetchMatch(elif, matchId)).state).toBe('cancelled');
});

test('Unblock removes the user from the blocked list', async ({ createTrader, openApp }) => {
  const [elif, deniz] = [await createTrader({ displayName: 'Elif' }), await createTrader()];
  await elif.api.put(`/blocks/${deniz.id}`);
  const page = await openApp(elif, '/blocked-users');

  await pressButton(page, t('safety.blocked.unblockLabel', { name: 'Deniz' }));
  await pressButton(page, t('safety.blocked.confirm'));

  await expect(page.getByText(t('safety.blocked.emptyTitle'))).toBeVisible();
});

test('a user under 18 is told to involve an adult in the chat and on both meeting screens', async ({
  createTrade,
  openApp,
}) => {
  const { deniz, elif, matchId, chatPath } = await createTrade({ isMinor: true });
  await lockPrices(deniz, elif, matchId);
  await acceptMeeting(deniz, await proposeMeeting(elif, matchId));
  const page = await openApp(elif, BLANK_PAGE);

  for (const path of [chatPath, `${chatPath}/meeting-proposal`, `${chatPath}/meeting`]) {
    await page.goto(path);
    await expect(page.getByText(t('safety.minor.title'), { exact: true })).toBeVisible();
  }
});
