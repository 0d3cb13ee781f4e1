import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { Adapters } from '../types';

/** Copies the type and stack frames of `error`. Its message may quote text that a user typed. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
}

/** Starts Crashlytics and returns the error reporter. A build without Firebase logs instead. */
export function startCrashReporting(): Adapters['reportError'] {
  if (getApps().length === 0) {
    return (error) => console.error(error);
  }
  // `getCrashlytics` installs a global handler that would upload each error's message.
  const crashlytics = getCrashlytics();
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(redactError(error), isFatal));
  return (error) => recordError(crashlytics, redactError(error));
}
