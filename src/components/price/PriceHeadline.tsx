import { useTranslation } from 'react-i18next';

import type { MatchResponse } from '@/api/generated';
import { Text } from '@/components/ui/Text';

import { CashOutcome } from './CashOutcome';

function getMissingPriceKey({ readOnly, own }: MatchResponse) {
  if (readOnly) {
    return 'unpriced';
  }
  return own.price === null ? 'ownMissing' : 'partnerMissing';
}

/** The difference, or whose price is still missing. */
export function PriceHeadline({ match }: { match: MatchResponse }) {
  const { t } = useTranslation();
  const { priceDifference, state } = match;
  if (priceDifference !== null) {
    return <CashOutcome difference={priceDifference} state={state} />;
  }
  return (
    <Text weight="semibold" className="shrink">
      {t(`prices.summary.${getMissingPriceKey(match)}`)}
    </Text>
  );
}
