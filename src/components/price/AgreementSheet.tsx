import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchResponse } from '@/api/generated';
import { useAgreeToPricesMutation } from '@/api/matches';
import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { Notice } from '@/components/ui/Notice';
import { Sheet, type SheetVisibilityProps } from '@/components/ui/Sheet';
import { useConnectionGuard } from '@/hooks/useConnectionGuard';
import { getTraderName } from '@/utils/traderName';

import { DifferenceBanner } from './DifferenceBanner';
import { OutOfBandHint } from './OutOfBandHint';
import { PricedItems } from './PricedItems';

interface AgreementSheetProps extends SheetVisibilityProps {
  match: MatchResponse;
}

export function AgreementSheet({ open, onClose, match }: AgreementSheetProps) {
  const { t } = useTranslation();
  const { own, partner, priceDifference } = match;
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('prices.agreement.title')}
      footer={
        <>
          {/* In the footer, so that Agreed is never visible without the amount. */}
          {priceDifference !== null && <DifferenceBanner difference={priceDifference} />}
          <AgreementActions match={match} onClose={onClose} />
        </>
      }
    >
      <PricedItems match={match} />
      <OutOfBandHint price={own.price} band={own.item.band} owner="own" />
      <OutOfBandHint price={partner.price} band={partner.item.band} owner="partner" />
    </Sheet>
  );
}

/**
 * Agrees to the price version at which the sheet opened. After a price change, another button takes
 * the position of Agreed, so that a tap meant for the old prices cannot accept the new ones.
 */
function AgreementActions({ match, onClose }: Omit<AgreementSheetProps, 'open'>) {
  const { t } = useTranslation();
  const requireConnection = useConnectionGuard();
  const [agreeToPrices] = useAgreeToPricesMutation();
  const [seenVersion, setSeenVersion] = useState(match.priceVersion);

  async function confirmAgreement() {
    await agreeToPrices({ matchId: match.id, agreement: { priceVersion: seenVersion } }).unwrap();
    onClose();
  }

  return (
    <>
      {seenVersion === match.priceVersion ? (
        <>
          <IconText icon="lock-closed-outline" variant="secondary">
            {match.partner.agreed
              ? t('prices.agreement.locks', { name: getTraderName(match.partner.user, t) })
              : t('prices.agreement.waits')}
          </IconText>
          <Button
            label={t('prices.agreement.agree')}
            onPress={requireConnection(confirmAgreement)}
          />
        </>
      ) : (
        <>
          <Notice tone="warning" icon="warning" title={t('prices.agreement.changedTitle')} />
          <Button
            label={t('prices.agreement.acknowledge')}
            variant="tinted"
            onPress={() => setSeenVersion(match.priceVersion)}
          />
        </>
      )}
      <Button label={t('prices.agreement.notYet')} variant="secondary" onPress={onClose} />
    </>
  );
}
