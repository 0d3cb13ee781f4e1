import { useTranslation } from 'react-i18next';

import type { MatchResponse } from '@/api/generated';
import { Text } from '@/components/ui/Text';

import { PriceDifference } from './PriceDifference';

/** The difference, or whose price is still missing. */
export function PriceHeadline({ match: { own, priceDifference } }: { match: MatchResponse }) {
  const { t } = useTranslation();
  if (priceDifference !== null) {
    return <PriceDifference difference={priceDifference} className="shrink" />;
  }
  return (
    <Text weight="semibold" className="shrink">
      {t(own.price === null ? 'prices.summary.ownMissing' : 'prices.summary.partnerMissing')}
    </Text>
  );
}
