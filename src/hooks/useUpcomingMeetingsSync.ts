import { useEffect } from 'react';

import { cacheMatch } from '@/api/matches';
import { useListUpcomingMeetingsQuery } from '@/api/meetings';
import { useAppDispatch } from '@/store/hooks';
import { syncMeetingReminders } from '@/store/meetingReminders';

import { useLanguage } from './useLanguage';

/** Keeps a reminder and an offline copy of each upcoming meeting, even if its chat is never opened. */
export function useUpcomingMeetingsSync(): void {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const { data, isFetching, isError } = useListUpcomingMeetingsQuery();
  const upcomingMatches = isFetching || isError ? undefined : data?.results;

  useEffect(() => {
    if (upcomingMatches) {
      upcomingMatches.forEach((match) => dispatch(cacheMatch(match)));
      void dispatch(syncMeetingReminders(upcomingMatches, language));
    }
  }, [dispatch, upcomingMatches, language]);
}
