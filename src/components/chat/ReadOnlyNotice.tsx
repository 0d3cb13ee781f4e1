import { useTranslation } from 'react-i18next';

import type { MatchResponse } from '@/api/generated';
import { IconText } from '@/components/ui/IconText';

function getReadOnlyCause({ state, partner }: MatchResponse) {
  if (partner.user.isDeleted) {
    return 'deleted';
  }
  // A block or a suspension is never named.
  return state === 'cancelled' ? 'cancelled' : 'other';
}

/** Replaces the composer of a read-only chat. */
export function ReadOnlyNotice({ match }: { match: MatchResponse }) {
  const { t } = useTranslation();
  return (
    <IconText icon="lock-closed-outline" variant="secondary" className="min-h-9 justify-center">
      {t(`chat.readOnly.${getReadOnlyCause(match)}`)}
    </IconText>
  );
}
