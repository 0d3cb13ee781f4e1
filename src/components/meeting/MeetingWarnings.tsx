import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Timestamp } from '@/utils/dates';

import { isNighttime } from './meetingTime';

export function PrivatePlaceWarning() {
  const { t } = useTranslation();
  return <Notice tone="warning" icon="home" message={t('meeting.warnings.privatePlace')} />;
}

/** Empty when `startsAt` is in the daytime. */
export function NighttimeWarning({ startsAt }: { startsAt: Timestamp }) {
  const { t } = useTranslation();
  return isNighttime(startsAt) ? (
    <Notice tone="warning" icon="moon" message={t('meeting.warnings.nighttime')} />
  ) : null;
}
