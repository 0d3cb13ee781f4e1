import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { addCalendarEvent } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = {
  title: 'Takas',
  location: 'Kadıköy İskelesi',
  notes: '',
  startDate: new Date('2027-03-13T11:00:00Z'),
  endDate: new Date('2027-03-13T11:30:00Z'),
};

test('addCalendarEvent opens the system form with the event', async () => {
  await addCalendarEvent(EVENT);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
});

test.each([
  ['16.4', Platform.OS === 'ios' ? 1 : 0],
  ['17.0', 0],
])(
  'on system version %s, addCalendarEvent requests permission %i times',
  async (version, count) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    await addCalendarEvent(EVENT);

    expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(count);
  },
);
