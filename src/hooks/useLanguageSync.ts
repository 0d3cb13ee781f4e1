import { useEffect } from 'react';

import { useUpdateMeMutation } from '@/api/account';

import { useCurrentUser } from './useCurrentUser';
import { useIsOnline } from './useIsOnline';
import { useLanguage } from './useLanguage';

/** Sends the app's language to the server, which writes pushes in it. Waits for a connection. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const accountLanguage = useCurrentUser()?.language;
  const isOnline = useIsOnline();
  const [updateMe] = useUpdateMeMutation();

  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) {
      void updateMe({ profileUpdate: { language } });
    }
  }, [accountLanguage, isOnline, language, updateMe]);
}
