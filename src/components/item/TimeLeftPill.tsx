import moment from 'moment';

import type { IconName } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/tones';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import { formatTimeLeft } from '@/utils/dates';

function getDeadlineTone(hoursLeft: number): Tone {
  if (hoursLeft <= 0) {
    return 'neutral';
  }
  return hoursLeft < 24 ? 'accent' : 'gold';
}

/** A countdown to `endsAt`, which changes tone on the last day. */
export function TimeLeftPill({
  endsAt,
  icon = 'time-outline',
}: {
  endsAt: string;
  icon?: IconName;
}) {
  const language = useLanguage();
  const now = useNow();
  return (
    <Pill
      icon={icon}
      label={formatTimeLeft(endsAt, language, now)}
      tone={getDeadlineTone(moment(endsAt).diff(now, 'hours', true))}
    />
  );
}
