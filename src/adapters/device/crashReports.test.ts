import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { startCrashReporting } from './crashReports';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => [{}]) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const USER_TEXT = 'Merhaba\n  at Kadıköy pier';

function getRecordedError() {
  return jest.mocked(recordError).mock.calls[0]![1];
}

test.each([new TypeError(USER_TEXT), USER_TEXT, { body: USER_TEXT }])(
  'a report of %p holds no message text',
  (error) => {
    startCrashReporting()(error);

    const { message, stack } = getRecordedError();
    expect(message + stack).not.toMatch(/Merhaba|Kadıköy/);
  },
);

test('a report keeps the error type and stack frames', () => {
  startCrashReporting()(new TypeError(USER_TEXT));

  expect(getRecordedError().stack).toMatch(/^TypeError\n\s+at .*crashReports\.test/);
});

test('an uncaught error reaches the Crashlytics handler without its message', () => {
  const crashlyticsHandler = jest.fn();
  jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValueOnce(crashlyticsHandler);
  const setGlobalHandler = jest.spyOn(ErrorUtils, 'setGlobalHandler');
  startCrashReporting();

  setGlobalHandler.mock.lastCall![0](new RangeError(USER_TEXT), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('RangeError'), true);
});

test('a build without Firebase does not start Crashlytics', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);

  startCrashReporting();

  expect(getCrashlytics).not.toHaveBeenCalled();
});
