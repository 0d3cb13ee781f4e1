import { useTranslation } from 'react-i18next';

import type { MatchResponse } from '@/api/generated';
import { Text } from '@/components/ui/Text';

import { CashOutcome } from './CashOutcome';

/** The difference, or whose price is still missing. */
export function PriceHeadline({ match }: { match: MatchResponse }) {
  const { t } = useTranslation();
  const { own, priceDifference, state } = match;
  if (priceDifference !== null) {
    return <CashOutcome difference={priceDifference} state={state} />;
  }
  return (
    <Text weight="semibold" className="shrink">
      {t(own.price === null ? 'prices.summary.ownMissing' : 'prices.summary.partnerMissing')}
    </Text>
  );
}
