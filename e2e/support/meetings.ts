import type { Page } from '@playwright/test';

import type { MeetingResponse, NewMeeting } from '@/api/generated';
import { toIstanbulTime } from '@/utils/dates';

import { pressButton } from './controls';
import type { TestUser } from './fixtures';
import { createMatch, lockPrices } from './trades';
import { t } from './translations';

/** Returns a locked match in which `owner` receives a camera and 800 TL. */
export async function createLockedMatch(owner: TestUser, sender: TestUser, moderator: TestUser) {
  const match = await createMatch(owner, sender, moderator);
  return lockPrices(owner, sender, match.id);
}

/** Returns `hour`:30 in Istanbul, three days from now. */
export function getMeetingTime(hour = 14): string {
  return toIstanbulTime(Date.now())
    .add(3, 'days')
    .hour(hour)
    .minute(30)
    .startOf('minute')
    .toISOString();
}

export function proposeMeeting(proposer: TestUser, matchId: string, fields?: Partial<NewMeeting>) {
  return proposer.api.post<MeetingResponse>(`/matches/${matchId}/meetings`, {
    placeName: 'Kadıköy İskelesi',
    startsAt: getMeetingTime(),
    ...fields,
  } satisfies NewMeeting);
}

export function acceptMeeting(user: TestUser, meeting: MeetingResponse) {
  return user.api.post<MeetingResponse>(`/meetings/${meeting.id}/accept`);
}

export function fillPlace(page: Page, placeName: string): Promise<void> {
  return page.getByRole('textbox', { name: t('meeting.form.place') }).fill(placeName);
}

/** Sets the proposal form's date (`YYYY-MM-DD`) or time (`HH:mm`). */
export async function pickDateTime(page: Page, mode: 'date' | 'time', value: string) {
  await page.getByRole('button', { name: `${t(`meeting.form.${mode}`)}: ` }).click();
  await page.getByTestId('date-time-input').fill(value);
  await pressButton(page, t('common.done'));
  await page.getByTestId('date-time-input').waitFor({ state: 'detached' });
}
