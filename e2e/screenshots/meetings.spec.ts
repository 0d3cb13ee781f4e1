import { captureScreen } from '../support/captureScreen';
import { confirmSheet, pressButton } from '../support/controls';
import { LONGEST_DISPLAY_NAME } from '../support/longestValues';
import {
  acceptMeeting,
  createLockedMatch,
  fillPlace,
  getMeetingTime,
  pickDateTime,
  proposeMeeting,
} from '../support/meetings';
import { BLANK_PAGE, forceError, forceLoading, forceOffline } from '../support/networkStates';
import { test } from '../support/tradeFixtures';
import { t } from '../support/translations';

const MATCH_PATHS = /^\/(chats|matches)/;
const PIN = { lat: 40.9926, lng: 29.0232 };
const LONGEST_PLACE_NAME =
  'Kadıköy Eminönü–Karaköy İskelesi’nin karşısındaki Haldun Taner Sahnesi’nin önü';

test('meeting proposal', async ({ lockedTrade, openApp }) => {
  const { deniz, chatPath } = lockedTrade;
  const page = await openApp(deniz, BLANK_PAGE);
  const finishLoading = await forceLoading(page, MATCH_PATHS);
  await page.goto(`${chatPath}/meeting-proposal`);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'meeting-proposal-loading');

  await finishLoading();
  await page.getByText(t('meeting.form.pinHint')).waitFor();
  await captureScreen(page, 'meeting-proposal-empty');

  await page.getByRole('radio', { name: t('meeting.placeKinds.shoppingCentre.label') }).click();
  await pressButton(page, t('meeting.form.send'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'meeting-proposal-errors');

  await fillPlace(page, 'Akasya AVM, ana giriş');
  await page.getByRole('img', { name: t('meeting.form.pinMapLabel') }).click();
  await captureScreen(page, 'meeting-proposal');

  await page.getByRole('button', { name: `${t('meeting.form.date')}: ` }).click();
  await captureScreen(page, 'meeting-proposal-date-sheet');
  await confirmSheet(page, t('common.done'));

  await page.getByRole('radio', { checked: true }).click();
  await fillPlace(page, 'Benim evim');
  await pickDateTime(page, 'time', '20:30');
  await page.getByText(t('meeting.warnings.privatePlace')).waitFor();
  await captureScreen(page, 'meeting-proposal-warnings', {
    scrollTo: page.getByText(t('meeting.form.date'), { exact: true }),
  });

  await forceOffline(page);
  await page.getByText(t('common.offline')).last().waitFor();
  await captureScreen(page, 'meeting-proposal-offline', {
    scrollTo: page.getByText(t('meeting.form.tipTitle')),
  });
});

test('meeting that cannot be arranged', async ({ trade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = trade;
  const page = await openApp(deniz, BLANK_PAGE);
  const restoreRequests = await forceError(page, MATCH_PATHS);
  await page.goto(`${chatPath}/meeting-proposal`);
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await captureScreen(page, 'meeting-proposal-load-error');

  await restoreRequests();
  await pressButton(page, t('common.retry'));
  await page.getByText(t('meeting.unavailable.negotiating.title')).waitFor();
  await captureScreen(page, 'meeting-proposal-negotiating');

  await elif.api.post(`/matches/${matchId}/cancellation`, { reason: 'could_not_meet' });
  await page.goto(`${chatPath}/meeting`);
  await page.getByText(t('meeting.unavailable.closed.title')).waitFor();
  await captureScreen(page, 'meeting-closed');
});

test('meeting card', async ({ lockedTrade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = lockedTrade;
  await proposeMeeting(deniz, matchId);
  const page = await openApp(deniz, chatPath);
  await page.getByTestId('meeting-card').waitFor();
  await captureScreen(page, 'meeting-card-sent');

  const fields = { placeName: 'Akasya AVM, ana giriş', startsAt: getMeetingTime(20), ...PIN };
  await proposeMeeting(elif, matchId, fields);
  await page.getByText(t('meeting.warnings.nighttime')).waitFor();
  await captureScreen(page, 'meeting-card-received');

  await pressButton(page, t('chat.meeting.view'));
  await page.getByRole('heading', { name: t('chat.meeting.open') }).waitFor();
  await captureScreen(page, 'meeting-proposed');

  await pressButton(page, t('meeting.openChat'));
  await page.getByRole('heading', { name: t('chat.meeting.open') }).waitFor({ state: 'detached' });
  await pressButton(page, t('meeting.card.accept'));
  await page.getByRole('button', { name: t('meeting.card.open') }).waitFor();
  await captureScreen(page, 'meeting-card-accepted');

  await pressButton(page, t('meeting.cancel.action'));
  await captureScreen(page, 'meeting-cancel-sheet');

  await pressButton(page, t('meeting.cancel.confirm'));
  await page.getByText(t('meeting.cancel.record')).waitFor();
  await captureScreen(page, 'meeting-cancelled');
});

test('expired proposal', async ({ lockedTrade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = lockedTrade;
  await proposeMeeting(elif, matchId);
  const page = await openApp(deniz);
  await page.clock.setSystemTime(getMeetingTime(15));
  await page.goto(`${chatPath}/meeting`);
  await page.getByText(t('meeting.card.status.expired')).waitFor();
  await captureScreen(page, 'meeting-expired');
});

test('meeting day', async ({ lockedTrade, openApp }) => {
  const { deniz, elif, matchId, chatPath } = lockedTrade;
  const page = await openApp(deniz, BLANK_PAGE);
  const restoreRequests = await forceError(page, MATCH_PATHS);
  const finishLoading = await forceLoading(page, MATCH_PATHS);
  await page.goto(`${chatPath}/meeting`);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'meeting-loading');

  await finishLoading();
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await captureScreen(page, 'meeting-error');

  await restoreRequests();
  await pressButton(page, t('common.retry'));
  await page.getByText(t('meeting.day.emptyTitle')).waitFor();
  await captureScreen(page, 'meeting-empty');

  await acceptMeeting(elif, await proposeMeeting(deniz, matchId, PIN));
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'meeting-day');

  await captureScreen(page, 'meeting-day-end', {
    scrollTo: page.getByText(t('meeting.cancel.action')),
  });

  await deniz.api.post(`/matches/${matchId}/completion`);
  await page
    .getByText(t('chat.completion.waiting', { name: 'Elif' }))
    .last()
    .waitFor();
  await captureScreen(page, 'meeting-day-waiting', {
    scrollTo: page.getByText(t('meeting.day.inCash')),
  });

  await elif.api.post(`/matches/${matchId}/completion`);
  await page.getByText(t('meeting.unavailable.completed.message')).waitFor();
  await captureScreen(page, 'meeting-completed');
});

test('past meeting of a user under 18, with long names', async ({
  createTrader,
  moderator,
  openApp,
}) => {
  const efe = await createTrader({ displayName: 'Efe', isMinor: true });
  const partner = await createTrader({ displayName: LONGEST_DISPLAY_NAME });
  const match = await createLockedMatch(partner, efe, moderator);
  await acceptMeeting(
    efe,
    await proposeMeeting(partner, match.id, { placeName: LONGEST_PLACE_NAME }),
  );
  const page = await openApp(efe);
  await page.clock.setSystemTime(getMeetingTime(15));
  await page.goto(`/chats/${match.id}/meeting`);
  await pressButton(page, t('meeting.day.reportNoShow'));
  await page.getByRole('dialog').getByRole('radio', { checked: true }).click({ trial: true });
  await captureScreen(page, 'meeting-no-show-sheet');

  await page.reload();
  await page.getByText(t('meeting.checklist.title')).waitFor();
  await forceOffline(page);
  await captureScreen(page, 'meeting-past-offline');
});
