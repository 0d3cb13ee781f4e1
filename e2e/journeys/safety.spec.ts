import type { MatchResponse } from '@/api/generated';

import { getSheetButton, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { acceptMeeting, createLockedMatch, proposeMeeting } from '../support/meetings';
import { createMatch, publishItem, sendMessage } from '../support/trades';
import { t } from '../support/translations';

const ARTVIN_CITY_CODE = 8;
const RISKY_TEXT = 'Could you send a 500 TL deposit first?';

test('check 11: after A blocks B, the items of A are hidden from B', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const elif = await createTrader({ displayName: 'Elif', cityCode: ARTVIN_CITY_CODE });
  const deniz = await createTrader({ cityCode: ARTVIN_CITY_CODE });
  const mert = await createTrader({ displayName: 'Mert', cityCode: ARTVIN_CITY_CODE });
  await publishItem(elif, moderator, { title: 'Elif’in tableti', photos: ['tablet'] });
  await publishItem(mert, moderator, { title: 'Mert’in çadırı', photos: ['tent'] });
  const denizItem = await publishItem(deniz, moderator);
  const denizPage = await openApp(deniz);
  await expect(denizPage.getByText('Elif’in tableti').first()).toBeVisible();

  const elifPage = await openApp(elif, `/items/${denizItem.id}`);
  await pressButton(elifPage, t('common.moreOptions'));
  await elifPage.getByRole('button', { name: t('safety.block.confirm') }).click();
  await getSheetButton(
    elifPage,
    t('safety.block.confirm'),
    t('safety.block.title', { name: 'Deniz' }),
  ).click();
  await elifPage.getByText(t('safety.block.done', { name: 'Deniz' })).waitFor();
  await denizPage.reload();

  await expect(denizPage.getByText('Mert’in çadırı').first()).toBeVisible();
  await expect(denizPage.getByText('Elif’in tableti')).toHaveCount(0);
});

test('a chat warning is shown only to the recipient', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const [elif, deniz] = [await createTrader({ displayName: 'Elif' }), await createTrader()];
  const match = await createMatch(elif, deniz, moderator);
  const elifPage = await openApp(elif, `/chats/${match.id}`);
  const denizPage = await openApp(deniz, `/chats/${match.id}`);

  await denizPage.getByRole('textbox').fill(RISKY_TEXT);
  await pressButton(denizPage, t('chat.composer.send'));
  await expect(elifPage.getByText(t('safety.signals.advance_payment.title'))).toBeVisible();
  // The reply arrives after the stored copy of the first message, so no warning can still follow.
  await sendMessage(elif, match.id, 'No, thank you.');

  await expect(denizPage.getByText('No, thank you.')).toBeVisible();
  await expect(denizPage.getByText(t('safety.onlyYouSeeThis'))).toHaveCount(0);
});

test('Complain under a warning files one complaint', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const [elif, deniz] = [await createTrader({ displayName: 'Elif' }), await createTrader()];
  const match = await createMatch(elif, deniz, moderator);
  await sendMessage(deniz, match.id, RISKY_TEXT);
  const page = await openApp(elif, `/chats/${match.id}`);

  await pressButton(page, t('complaints.complain'));
  await page.getByRole('radio', { name: t('complaints.reasons.scam') }).click();
  await pressButton(page, t('complaints.send'));

  await expect(page.getByText(t('complaints.sent'))).toBeVisible();
  await expect(
    elif.api.post('/complaints', { targetUserId: deniz.id, matchId: match.id, reason: 'scam' }),
  ).rejects.toThrow('complaint_duplicate');
});

test('blocking from a chat cancels the meeting and, on request, the trade', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const [elif, deniz] = [await createTrader({ displayName: 'Elif' }), await createTrader()];
  const match = await createLockedMatch(elif, deniz, moderator);
  await acceptMeeting(deniz, await proposeMeeting(elif, match.id));
  const elifPage = await openApp(elif, `/chats/${match.id}`);
  const denizPage = await openApp(deniz, `/chats/${match.id}/meeting`);
  await denizPage.getByText(t('meeting.checklist.title')).waitFor();

  await pressButton(elifPage, t('common.moreOptions'));
  await elifPage.getByRole('button', { name: t('chat.menu.block') }).click();
  const sheet = elifPage.getByRole('dialog', { name: t('safety.block.title', { name: 'Deniz' }) });
  await sheet.getByRole('checkbox').click();
  await sheet.getByRole('button', { name: t('safety.block.confirm') }).click();
  await elifPage.getByText(t('safety.block.done', { name: 'Deniz' })).waitFor();

  await expect(denizPage.getByText(t('meeting.unavailable.closed.message'))).toBeVisible();
  expect((await elif.api.get<MatchResponse>(`/matches/${match.id}`)).state).toBe('cancelled');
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
  createTrader,
  moderator,
  openApp,
}) => {
  const efe = await createTrader({ displayName: 'Efe', isMinor: true });
  const deniz = await createTrader();
  const match = await createLockedMatch(efe, deniz, moderator);
  await acceptMeeting(deniz, await proposeMeeting(efe, match.id));
  const page = await openApp(efe);

  for (const path of ['', '/meeting-proposal', '/meeting']) {
    await page.goto(`/chats/${match.id}${path}`);
    await expect(page.getByText(t('safety.minor.title'), { exact: true })).toBeVisible();
  }
});
