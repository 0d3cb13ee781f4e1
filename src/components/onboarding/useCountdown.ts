import moment from 'moment';
import { useState } from 'react';

import { useNow } from '@/hooks/useNow';

const MS_PER_SECOND = 1_000;

/** Counts down by the clock, so that time in the background counts too. */
export function useCountdown(initialSeconds: number) {
  const now = useNow(MS_PER_SECOND);
  const [period, setPeriod] = useState({ startTime: now, seconds: initialSeconds });
  // `now` is up to one tick older than a new `startTime`.
  const elapsedMs = Math.max(0, now - period.startTime);
  const remainingSeconds = Math.max(0, period.seconds - Math.floor(elapsedMs / MS_PER_SECOND));
  return {
    isRunning: remainingSeconds > 0,
    remainingTime: moment.utc(remainingSeconds * MS_PER_SECOND).format('m:ss'),
    start: (seconds: number) => setPeriod({ startTime: Date.now(), seconds }),
  };
}
