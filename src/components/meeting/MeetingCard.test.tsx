import { OWN_ID } from '@test/chatFixtures';
import { createMatchWithMeeting } from '@test/meetingFixtures';
import { renderWithProviders } from '@test/renderWithProviders';
import { screen } from '@testing-library/react-native';

import type { MeetingResponse } from '@/api/generated';

import { MeetingCard } from './MeetingCard';

function renderProposal(fields: Partial<MeetingResponse>) {
  const match = createMatchWithMeeting({ state: 'proposed', ...fields });
  return renderWithProviders(<MeetingCard match={match} meeting={match.meeting} />);
}

describe('MeetingCard', () => {
  it.each([
    ['a received proposal', {}, 1],
    ['an own proposal', { proposerId: OWN_ID }, 0],
    ['a proposal whose time has passed', { startsAt: '2020-01-01T10:00:00Z' }, 0],
  ])('shows Accept only where it is allowed: %s', async (_name, fields, expectedCount) => {
    await renderProposal(fields);

    expect(screen.queryAllByRole('button', { name: 'Accept' })).toHaveLength(expectedCount);
  });

  it('warns the recipient about a private place', async () => {
    await renderProposal({ isPrivatePlace: true });

    expect(screen.getByText(/sounds like a home/)).toBeOnTheScreen();
  });
});
