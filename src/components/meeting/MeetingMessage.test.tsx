import { createMatchSide, createMessage, OWN_ID } from '@test/chatFixtures';
import { createMatchWithMeeting } from '@test/meetingFixtures';
import { renderWithProviders } from '@test/renderWithProviders';
import { screen } from '@testing-library/react-native';

import type { MatchResponse } from '@/api/generated';

import { MeetingMessage } from './MeetingMessage';

const MATCH = createMatchWithMeeting();
const MESSAGE = createMessage(1, {
  kind: 'meeting',
  data: { type: 'meeting_changed', meeting: MATCH.meeting },
});

describe('MeetingMessage', () => {
  it('shows the current meeting as a card', async () => {
    await renderWithProviders(<MeetingMessage message={MESSAGE} match={MATCH} />);

    expect(screen.getByTestId('meeting-card')).toBeOnTheScreen();
  });

  it.each<[string, Partial<MatchResponse>]>([
    ['another meeting replaced it', { meeting: { ...MATCH.meeting, id: 'meeting-2' } }],
    [
      'the viewer marked the trade completed',
      { own: createMatchSide(OWN_ID, { completed: true }) },
    ],
  ])('shows a record after %s', async (_description, fields) => {
    await renderWithProviders(<MeetingMessage message={MESSAGE} match={{ ...MATCH, ...fields }} />);

    expect(screen.getByText(/Meeting set: .*14:30\sKadıköy İskelesi/)).toBeOnTheScreen();
  });
});
