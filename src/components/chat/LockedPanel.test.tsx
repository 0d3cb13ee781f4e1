import { createMatch } from '@test/chatFixtures';
import { createMatchWithMeeting } from '@test/meetingFixtures';
import { renderWithProviders } from '@test/renderWithProviders';
import { screen } from '@testing-library/react-native';

import { LockedPanel } from './LockedPanel';

test.each([
  ['no meeting', createMatch({ state: 'locked' }), 'Suggest meeting'],
  ['a proposal', createMatchWithMeeting({ state: 'proposed' }), 'See suggestion'],
  ['an accepted meeting', createMatchWithMeeting({ state: 'accepted' }), 'Your meeting'],
])('a match with %s has its meeting button', async (_description, match, expectedLabel) => {
  await renderWithProviders(<LockedPanel match={match} onShowSummary={jest.fn()} />);

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});
