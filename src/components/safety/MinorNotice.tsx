import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useCurrentUser } from '@/hooks/useCurrentUser';

/** Tells a user under 18 to involve an adult. Empty for everyone else. */
export function MinorNotice() {
  const { t } = useTranslation();
  return useCurrentUser()?.isMinor ? (
    <Notice
      tone="gold"
      icon="people"
      title={t('safety.minor.title')}
      message={t('safety.minor.message')}
    />
  ) : null;
}
