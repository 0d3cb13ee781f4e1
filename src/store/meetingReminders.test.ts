import { accountApi } from '@/api/account';
import { MATCH_ID } from '@test/chatFixtures';
import { createMatchWithMeeting } from '@test/meetingFixtures';
import { createSignedInStore, createTestStore } from '@test/testStore';

import { syncMeetingReminders } from './meetingReminders';

describe('syncMeetingReminders', () => {
  it('schedules a reminder two hours before the meeting', async () => {
    const { store, adapters } = createTestStore();

    await store.dispatch(syncMeetingReminders([createMatchWithMeeting()], 'en'));

    expect(adapters.notifications.scheduleReminder).toHaveBeenCalledWith({
      id: 'meeting-1',
      title: 'You meet Elif in 2 hours',
      body: expect.stringContaining('14:30 · Kadıköy İskelesi'),
      date: new Date('2099-03-13T09:30:00Z'),
      data: { path: `chats/${MATCH_ID}/meeting` },
    });
  });

  it('schedules nothing for a meeting that starts within two hours', async () => {
    const { store, adapters } = createTestStore();
    const startsAt = new Date(Date.now() + 60 * 60 * 1000).toISOString();

    await store.dispatch(syncMeetingReminders([createMatchWithMeeting({ startsAt })], 'en'));

    expect(adapters.notifications.scheduleReminder).not.toHaveBeenCalled();
  });

  it('cancels the reminder of a superseded meeting', async () => {
    const { store, adapters } = createTestStore();
    await store.dispatch(syncMeetingReminders([createMatchWithMeeting()], 'en'));

    await store.dispatch(syncMeetingReminders([createMatchWithMeeting({ id: 'meeting-2' })], 'en'));

    expect(jest.mocked(adapters.notifications.cancelReminder).mock.calls).toEqual([['meeting-1']]);
  });

  it('cancels a reminder that was scheduled before a restart', async () => {
    const firstLaunch = createTestStore();
    await firstLaunch.rehydration;
    await firstLaunch.store.dispatch(syncMeetingReminders([createMatchWithMeeting()], 'en'));
    await firstLaunch.persistor.flush();
    const { store, adapters, rehydration } = createTestStore();
    await rehydration;

    await store.dispatch(syncMeetingReminders([], 'en'));

    expect(adapters.notifications.cancelReminder).toHaveBeenCalledWith('meeting-1');
  });
});

test('a suspension cancels the reminders', async () => {
  const { store, server, adapters } = await createSignedInStore();
  await store.dispatch(syncMeetingReminders([createMatchWithMeeting()], 'en'));
  server.onGet('/me').reply(200, { status: 'suspended' });

  await store.dispatch(accountApi.endpoints.getMe.initiate());

  expect(adapters.notifications.cancelReminder).toHaveBeenCalledWith('meeting-1');
});
