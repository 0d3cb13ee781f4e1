import { createMatchWithMeeting } from '@test/meetingFixtures';
import { renderWithProviders } from '@test/renderWithProviders';
import { screen, userEvent } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';

import { MeetingDay } from './MeetingDay';

jest.mock('expo-linking');

const STARTS_AT = '2021-03-13T11:30:00Z';

function renderMeetingDay() {
  const match = createMatchWithMeeting({ lat: 40.9926, lng: 29.0232, startsAt: STARTS_AT });
  return renderWithProviders(<MeetingDay match={match} meeting={match.meeting} />);
}

describe('MeetingDay', () => {
  it('shares the partner, time, place and pin with a friend', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderMeetingDay();

    await userEvent.press(screen.getByRole('button', { name: 'Tell a friend' }));

    expect(share).toHaveBeenCalledWith({
      message: expect.stringMatching(
        /Elif.*13 Mar · 14:30.*Kadıköy İskelesi \(40.99260, 29.02320\)/s,
      ),
    });
  });

  it('adds the meeting to the calendar', async () => {
    const { adapters } = await renderMeetingDay();

    await userEvent.press(screen.getByRole('button', { name: 'Add to calendar' }));

    expect(adapters.addCalendarEvent).toHaveBeenCalledWith(
      expect.objectContaining({
        title: 'Denkas trade with Elif',
        location: 'Kadıköy İskelesi',
        startDate: new Date(STARTS_AT),
      }),
    );
  });

  it('opens the dialler with 112', async () => {
    await renderMeetingDay();

    await userEvent.press(screen.getByRole('button', { name: 'Call 112' }));

    expect(openURL).toHaveBeenCalledWith('tel:112');
  });

  it('counts a checked checklist entry', async () => {
    await renderMeetingDay();

    await userEvent.press(screen.getByRole('checkbox', { name: /matches the photos/ }));

    expect(screen.getByText('1 of 4')).toBeOnTheScreen();
  });
});
