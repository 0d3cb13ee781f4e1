import type { Page } from '@playwright/test';

import type { ItemDetail, MatchResponse, Me } from '@/api/generated';
import { toIstanbulTime } from '@/utils/dates';

import { previewStorageKeys } from '../../dev/storageKeys';
import { getSheetButton, pressButton } from '../support/controls';
import { expect, test as base, type TestUser } from '../support/fixtures';
import {
  acceptMeeting,
  createLockedMatch,
  fillPlace,
  getMeetingTime,
  pickDateTime,
  proposeMeeting,
} from '../support/meetings';
import { forceOffline } from '../support/networkStates';
import { waitForStoredCache } from '../support/storage';
import { agreeToPrices, createMatch, setPrice } from '../support/trades';
import { t } from '../support/translations';

const test = base.extend<{ elif: TestUser; deniz: TestUser; match: MatchResponse }>({
  elif: async ({ createTrader }, use) => use(await createTrader({ displayName: 'Elif' })),
  deniz: async ({ createTrader }, use) => use(await createTrader()),
  match: async ({ elif, deniz, moderator }, use) =>
    use(await createLockedMatch(elif, deniz, moderator)),
});

function readStoredJson(page: Page, key: string): Promise<unknown> {
  return page.evaluate((name) => JSON.parse(localStorage.getItem(name) ?? 'null') as unknown, key);
}

function pollReminders(page: Page) {
  return expect.poll(() => readStoredJson(page, previewStorageKeys.reminders));
}

test('lock, proposal, counter, accept and both completions trade both items', async ({
  elif,
  deniz,
  moderator,
  openApp,
}) => {
  const { id: matchId, own, partner } = await createMatch(elif, deniz, moderator);
  await setPrice(elif, matchId, 8_000);
  await setPrice(deniz, matchId, 7_200);
  await agreeToPrices(deniz, matchId);
  const elifPage = await openApp(elif, `/chats/${matchId}`);
  const denizPage = await openApp(deniz, `/chats/${matchId}`);

  await pressButton(elifPage, t('chat.steps.agreed'));
  await getSheetButton(elifPage, t('chat.steps.agreed')).click();
  await pressButton(elifPage, t('chat.meeting.suggest'));
  await fillPlace(elifPage, 'Kadıköy İskelesi');
  await pressButton(elifPage, t('meeting.form.send'));

  await expect(denizPage.getByTestId('meeting-card')).toContainText('Kadıköy İskelesi');
  await pressButton(denizPage, t('meeting.card.propose.received'));
  await fillPlace(denizPage, 'Akasya AVM');
  await pressButton(denizPage, t('meeting.form.send'));

  await expect(elifPage.getByTestId('meeting-card')).toContainText('Akasya AVM');
  await pressButton(elifPage, t('meeting.card.accept'));
  for (const page of [elifPage, denizPage]) {
    await pressButton(page, t('meeting.card.open'));
    await pressButton(page, t('chat.completion.mark'));
    await pressButton(page, t('chat.completion.confirm'));
  }

  await expect(elifPage.getByText(t('meeting.unavailable.completed.message'))).toBeVisible();
  for (const [user, item] of [
    [elif, own.item],
    [deniz, partner.item],
  ] as const) {
    expect((await user.api.get<ItemDetail>(`/items/${item.id}`)).state).toBe('traded');
    expect((await user.api.get<Me>('/me')).completedTrades).toBe(user.completedTrades + 1);
  }
});

for (const timezoneId of ['Europe/Istanbul', 'America/Los_Angeles', 'Asia/Tokyo']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('00:30 on the 13th is stored as 21:30 UTC on the 12th and shown to both as picked', async ({
      elif,
      deniz,
      match,
      openApp,
    }) => {
      const day = toIstanbulTime(Date.now()).add(2, 'months').date(13).locale('en');
      const elifPage = await openApp(elif, `/chats/${match.id}/meeting-proposal`);
      const denizPage = await openApp(deniz, `/chats/${match.id}`);
      expect(await elifPage.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone)).toBe(
        timezoneId,
      );

      await fillPlace(elifPage, 'Taksim Meydanı');
      await pickDateTime(elifPage, 'date', day.format('YYYY-MM-13'));
      await pickDateTime(elifPage, 'time', '00:30');
      await pressButton(elifPage, t('meeting.form.send'));

      for (const page of [elifPage, denizPage]) {
        await expect(page.getByTestId('meeting-card')).toContainText(day.format('13 MMM'));
        await expect(page.getByTestId('meeting-card')).toContainText('00:30');
      }
      const { meeting } = await elif.api.get<MatchResponse>(`/matches/${match.id}`);
      expect(meeting?.startsAt).toBe(day.format('YYYY-MM-[12T21:30:00Z]'));
    });
  });
}

test('the form warns about a home and a late hour, and still sends with its pin', async ({
  elif,
  match,
  openApp,
}) => {
  const page = await openApp(elif, `/chats/${match.id}/meeting-proposal`);

  await fillPlace(page, 'Benim evim');
  await pickDateTime(page, 'time', '20:00');
  await page.getByRole('img', { name: t('meeting.form.pinMapLabel') }).click();

  await expect(page.getByText(t('meeting.warnings.privatePlace'))).toBeVisible();
  await expect(page.getByText(t('meeting.warnings.nighttime'))).toBeVisible();
  await pressButton(page, t('meeting.form.send'));
  await expect
    .poll(async () => (await elif.api.get<MatchResponse>(`/matches/${match.id}`)).meeting)
    .toMatchObject({ lat: expect.closeTo(41, 0), lng: expect.closeTo(29, 0) });
});

test('the form keeps its draft after it is closed', async ({ elif, match, openApp }) => {
  const page = await openApp(elif, `/chats/${match.id}/meeting`);
  await pressButton(page, t('chat.meeting.suggest'));
  await fillPlace(page, 'Moda Sahili');

  await pressButton(page, t('common.close'));
  await pressButton(page, t('chat.meeting.suggest'));

  await expect(page.getByRole('textbox')).toHaveValue('Moda Sahili');
});

test('both phones schedule and cancel the reminder without opening the chat', async ({
  elif,
  deniz,
  match,
  openApp,
}) => {
  const pages = [await openApp(elif), await openApp(deniz)];
  const meeting = await acceptMeeting(deniz, await proposeMeeting(elif, match.id));
  for (const page of pages) {
    await pollReminders(page).toMatchObject([
      { date: getMeetingTime(12), data: { path: `chats/${match.id}/meeting` } },
    ]);
  }

  await deniz.api.post(`/meetings/${meeting.id}/cancellation`);

  for (const page of pages) {
    await pollReminders(page).toEqual([]);
  }
});

test('the meeting opens offline although its chat was never opened', async ({
  elif,
  deniz,
  match,
  openApp,
}) => {
  await acceptMeeting(deniz, await proposeMeeting(elif, match.id));
  const page = await openApp(elif);
  await waitForStoredCache(page, 'getMe(', 'getMatch(');

  await forceOffline(page);
  await page.goto(`/chats/${match.id}/meeting`);

  await expect(page.getByText('14:30 · Kadıköy İskelesi')).toBeVisible();
  await expect(page.getByRole('button', { name: t('safety.emergency.call') })).toBeVisible();
});

test('cancelling a meeting updates the card of the other user and keeps the trade', async ({
  elif,
  deniz,
  match,
  openApp,
}) => {
  await acceptMeeting(deniz, await proposeMeeting(elif, match.id));
  const elifPage = await openApp(elif, `/chats/${match.id}/meeting`);
  const denizPage = await openApp(deniz, `/chats/${match.id}`);
  await denizPage.getByTestId('meeting-card').waitFor();

  await pressButton(elifPage, t('meeting.cancel.action'));
  await pressButton(elifPage, t('meeting.cancel.confirm'));

  await expect(denizPage.getByText(t('meeting.cancel.record'))).toBeVisible();
  await expect(denizPage.getByTestId('meeting-card')).toBeHidden();
  await expect(elifPage.getByText(t('meeting.day.emptyTitle'))).toBeVisible();
});

test('a no-show can be reported only after the meeting time', async ({
  elif,
  deniz,
  match,
  openApp,
}) => {
  await acceptMeeting(deniz, await proposeMeeting(elif, match.id));
  const page = await openApp(elif, `/chats/${match.id}/meeting`);
  await page.getByText(t('meeting.checklist.title')).waitFor();
  await expect(page.getByRole('button', { name: t('meeting.day.reportNoShow') })).toBeHidden();

  await page.clock.setSystemTime(getMeetingTime(15));
  await page.reload();
  await pressButton(page, t('meeting.day.reportNoShow'));
  const complaintRequest = page.waitForRequest('**/complaints');
  await pressButton(page, t('complaints.send'));

  expect((await complaintRequest).postDataJSON()).toMatchObject({
    targetUserId: deniz.id,
    matchId: match.id,
    reason: 'no_show',
  });
  await expect(page.getByText(t('complaints.sent'))).toBeVisible();
});
