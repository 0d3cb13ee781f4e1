import type { Reminder } from '@/adapters/types';
import { generatedApi, type MatchResponse } from '@/api/generated';
import { meetingsApi } from '@/api/meetings';
import { i18n, type Language } from '@/i18n';
import { formatClockTime } from '@/utils/dates';
import { getTraderName } from '@/utils/traderName';

import { remindersScheduled } from './meetingsSlice';
import { enablePushOnce } from './pushThunks';
import type { AppThunk, StartListening } from './types';

export const REMINDER_LEAD_TIME_MS = 2 * 60 * 60 * 1000;

function buildReminders(matches: MatchResponse[], language: Language): Reminder[] {
  const t = i18n.getFixedT(language);
  return matches.flatMap(({ id: matchId, meeting, partner }) => {
    if (meeting === null) {
      return [];
    }
    return {
      id: meeting.id,
      title: t('meeting.reminder.title', { name: getTraderName(partner.user, t) }),
      body: t('meeting.reminder.body', {
        time: formatClockTime(meeting.startsAt),
        place: meeting.placeName,
      }),
      date: new Date(Date.parse(meeting.startsAt) - REMINDER_LEAD_TIME_MS),
      data: { path: `chats/${matchId}/meeting` },
    };
  });
}

/** Makes the phone's reminders those of `upcomingMatches`, which each have an accepted meeting. */
export function syncMeetingReminders(
  upcomingMatches: MatchResponse[],
  language: Language,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { adapters: { notifications, reportError } }) => {
    const reminders = buildReminders(upcomingMatches, language).filter(
      ({ date }) => date.getTime() > Date.now(),
    );
    const reminderIds = reminders.map(({ id }) => id);
    const obsoleteIds = getState().meetings.reminderIds.filter((id) => !reminderIds.includes(id));
    dispatch(remindersScheduled(reminderIds));
    await Promise.all([
      ...obsoleteIds.map((id) => notifications.cancelReminder(id)),
      ...reminders.map((reminder) => notifications.scheduleReminder(reminder)),
    ]).catch(reportError);
  };
}

/** A suspension cancels every meeting, and the server then refuses to list the upcoming ones. */
export function startReminderCleanup(startListening: StartListening): void {
  const selectCurrentUser = generatedApi.endpoints.getMe.select();
  startListening({
    predicate: (_action, state) =>
      state.meetings.reminderIds.length > 0 &&
      selectCurrentUser(state).data?.status === 'suspended',
    effect: (_action, listenerApi) =>
      listenerApi.dispatch(syncMeetingReminders([], listenerApi.getState().settings.language)),
  });
}

/** Refetches the upcoming meetings, after which `useUpcomingMeetingsSync` schedules them again. */
export function rescheduleReminders() {
  return meetingsApi.util.invalidateTags(['Meetings']);
}

/** Asks for the notification permission once, then has the reminders rescheduled with it. */
export function requestReminderPermission(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(enablePushOnce());
    dispatch(rescheduleReminders());
  };
}
