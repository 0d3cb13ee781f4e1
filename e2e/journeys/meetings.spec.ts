import type { Page } from '@playwright/test';

import { toIstanbulTime } from '@/utils/dates';

import { previewStorageKeys } from '../../dev/storageKeys';
import { getSheetButton, pressButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { acceptMeeting, fillPlace, pickDateTime, proposeMeeting } from '../support/meetings';
import { BLANK_PAGE, forceOffline } from '../support/networkStates';
import { fetchItem, fetchMatch, fetchMe } from '../support/queries';
import { waitForStoredCache } from '../support/storage';
import { test } from '../support/tradeFixtures';
import { agreeToPrices } from '../support/trades';
import { t } from '../support/translations';

const REMINDER_LEAD_HOURS = 2;

function readReminders(page: Page): Promise<unknown> {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? 'null') as unknown,
    previewStorageKeys.reminders,
  );
}

test('a trade goes from the price lock through a counter-proposal to completion', async ({
  pricedTrade,
  openApp,
}) => {
  const { deniz, elif, matchId, chatPath } = pricedTrade;
  const { own, partner } = await agreeToPrices(deniz, matchId);
  const elifPage = await openApp(elif, chatPath);
  const denizPage = await openApp(deniz, chatPath);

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
    [deniz, own.item],
    [elif, partner.item],
  ] as const) {
    expect((await fetchItem(user, item.id)).state).toBe('traded');
    expect((await fetchMe(user)).completedTrades).toBe(user.completedTrades + 1);
  }
});

for (const timezoneId of ['Europe/Istanbul', 'America/Los_Angeles', 'Asia/Tokyo']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('00:30 on the 13th is stored as 21:30 UTC on the 12th and shown to both as picked', async ({
      lockedTrade,
      openApp,
    }) => {
      const { deniz, elif, matchId, chatPath } = lockedTrade;
      const day = toIstanbulTime(Date.now()).add(2, 'months').date(13).locale('en');
      const elifPage = await openApp(elif, `${chatPath}/meeting-proposal`);
      const denizPage = await openApp(deniz, chatPath);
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
      const { meeting } = await fetchMatch(elif, matchId);
      expect(meeting?.startsAt).toBe(day.format('YYYY-MM-[12T21:30:00Z]'));
    });
  });
}

test('the form warns about a home and a late hour without blocking the proposal', async ({
  lockedTrade,
  openApp,
}) => {
  const { elif, chatPath } = lockedTrade;
  const page = await openApp(elif, `${chatPath}/meeting-proposal`);

  await fillPlace(page, 'Benim evim');
  await pickDateTime(page, 'time', '20:00');

  await expect(page.getByText(t('meeting.warnings.privatePlace'))).toBeVisible();
  await expect(page.getByText(t('meeting.warnings.nighttime'))).toBeVisible();
  await pressButton(page, t('meeting.form.send'));
  await expect(page.getByTestId('meeting-card')).toContainText('Benim evim');
});

test('a proposal carries the pin that was set on the map', async ({ lockedTrade, openApp }) => {
  const { elif, matchId, chatPath } = lockedTrade;
  const page = await openApp(elif, `${chatPath}/meeting-proposal`);
  await fillPlace(page, 'Taksim Meydanı');

  await page.getByRole('img', { name: t('meeting.form.pinMapLabel') }).click();
  await pressButton(page, t('meeting.form.send'));

  await expect
    .poll(async () => (await fetchMatch(elif, matchId)).meeting)
    .toMatchObject({ lat: expect.closeTo(41, 0), lng: expect.closeTo(29, 0) });
});

test('the form keeps its draft after it is closed', async ({ lockedTrade, openApp }) => {
  const page = await openApp(lockedTrade.elif, `${lockedTrade.chatPath}/meeting`);
  await pressButton(page, t('chat.meeting.suggest'));
  await fillPlace(page, 'Moda Sahili');

  await pressButton(page, t('common.close'));
  await pressButton(page, t('chat.meeting.suggest'));

  await expect(page.getByRole('textbox')).toHaveValue('Moda Sahili');
});

test('both phones schedule the reminder without opening the chat', async ({
  lockedTrade,
  openApp,
}) => {
  const { deniz, elif, matchId } = lockedTrade;
  const pages = [await openApp(elif), await openApp(deniz)];

  const { startsAt } = await acceptMeeting(deniz, await proposeMeeting(elif, matchId));

  const date = toIstanbulTime(startsAt).subtract(REMINDER_LEAD_HOURS, 'hours').toISOString();
  for (const page of pages) {
    await expect
      .poll(() => readReminders(page))
      .toMatchObject([{ date, data: { path: `chats/${matchId}/meeting` } }]);
  }
});

test('both phones cancel the reminder without opening the chat', async ({
  scheduledTrade,
  openApp,
}) => {
  const { deniz, elif, meeting } = scheduledTrade;
  const pages = [await openApp(elif), await openApp(deniz)];
  for (const page of pages) {
    await expect.poll(() => readReminders(page)).toEqual([expect.anything()]);
  }

  await deniz.api.post(`/meetings/${meeting.id}/cancellation`);

  for (const page of pages) {
    await expect.poll(() => readReminders(page)).toEqual([]);
  }
});

test('the meeting opens offline although its chat was never opened', async ({
  scheduledTrade,
  openApp,
}) => {
  const { elif, chatPath } = scheduledTrade;
  const page = await openApp(elif);
  await waitForStoredCache(page, 'getMe(', 'getMatch(');

  await forceOffline(page);
  await page.goto(`${chatPath}/meeting`);

  await expect(page.getByText('14:30 · Kadıköy İskelesi')).toBeVisible();
  await expect(page.getByRole('button', { name: t('safety.emergency.call') })).toBeVisible();
});

test('cancelling a meeting leaves both users in a trade without one', async ({
  scheduledTrade,
  openApp,
}) => {
  const { deniz, elif, chatPath } = scheduledTrade;
  const elifPage = await openApp(elif, `${chatPath}/meeting`);
  const denizPage = await openApp(deniz, chatPath);
  await denizPage.getByTestId('meeting-card').waitFor();

  await pressButton(elifPage, t('meeting.cancel.action'));
  await pressButton(elifPage, t('meeting.cancel.confirm'));

  await expect(denizPage.getByText(t('meeting.cancel.record'))).toBeVisible();
  await expect(denizPage.getByTestId('meeting-card')).toBeHidden();
  await expect(elifPage.getByText(t('meeting.day.emptyTitle'))).toBeVisible();
});

test('a no-show cannot be reported before the meeting time', async ({
  scheduledTrade,
  openApp,
}) => {
  const page = await openApp(scheduledTrade.elif, `${scheduledTrade.chatPath}/meeting`);

  await expect(page.getByText(t('meeting.checklist.title'))).toBeVisible();
  await expect(page.getByRole('button', { name: t('meeting.day.reportNoShow') })).toBeHidden();
});

test('a no-show can be reported after the meeting time', async ({ scheduledTrade, openApp }) => {
  const { deniz, elif, matchId, chatPath, meeting } = scheduledTrade;
  const page = await openApp(elif, BLANK_PAGE);
  await page.clock.setSystemTime(toIstanbulTime(meeting.startsAt).add(1, 'hour').toDate());
  await page.goto(`${chatPath}/meeting`);

  await pressButton(page, t('meeting.day.reportNoShow'));
  const complaintRequest = page.waitForRequest('**/complaints');
  await pressButton(page, t('complaints.send'));

  expect((await complaintRequest).postDataJSON()).toMatchObject({
    targetUserId: deniz.id,
    matchId,
    reason: 'no_show',
  });
  await expect(page.getByText(t('complaints.sent'))).toBeVisible();
});
