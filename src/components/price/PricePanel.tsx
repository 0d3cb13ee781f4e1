import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MatchResponse } from '@/api/generated';
import { useUndoAgreementMutation } from '@/api/matches';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useConnectionGuard } from '@/hooks/useConnectionGuard';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useIsOnline } from '@/hooks/useIsOnline';

import { OutOfBandHint } from './OutOfBandHint';
import { PriceCard } from './PriceCard';
import { PriceHeadline } from './PriceHeadline';

/** From this amount on either side, both prices are set in smaller type to fit their cards. */
const MIN_LONG_PRICE = 100_000;

interface PricePanelProps {
  match: MatchResponse;
  onEditPrice: () => void;
  onAgree: () => void;
}

function getDetailKey({ readOnly, priceDifference }: MatchResponse, isOnline: boolean) {
  if (readOnly) {
    return 'frozen';
  }
  if (priceDifference === null) {
    return 'missingDetail';
  }
  if (!isOnline) {
    return 'offline';
  }
  return priceDifference === 0 ? 'noCash' : 'cash';
}

/** Both prices, the difference and the next action of a match that is being negotiated. */
export function PricePanel(props: PricePanelProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const requireConnection = useConnectionGuard();
  const { match, onEditPrice } = props;
  const { own, partner, readOnly } = match;
  const hasLongPrice = Math.max(own.price ?? 0, partner.price ?? 0) >= MIN_LONG_PRICE;

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <PriceCard
          side={own}
          owner="own"
          compact={hasLongPrice}
          canAgree={!readOnly && partner.price !== null}
          onEdit={readOnly ? undefined : requireConnection(onEditPrice)}
        />
        <PriceCard side={partner} owner="partner" compact={hasLongPrice} />
      </View>
      <OutOfBandHint price={own.price} band={own.item.band} owner="own" />
      <OutOfBandHint price={partner.price} band={partner.item.band} owner="partner" />
      <View className="min-h-11 flex-row items-center gap-2">
        <View testID="price-summary" aria-live="polite" className="flex-1">
          <PriceHeadline match={match} />
          <Text variant="caption" color="muted">
            {t(`prices.summary.${getDetailKey(match, isOnline)}`)}
          </Text>
        </View>
        {!readOnly && <PriceAction {...props} />}
      </View>
    </View>
  );
}

function PriceAction({ match, onEditPrice, onAgree }: PricePanelProps) {
  const { t } = useTranslation();
  const requireConnection = useConnectionGuard();
  const [undoAgreement] = useUndoAgreementMutation();
  const isNarrow = useIsNarrowWindow();
  const variant = useIsOnline() ? 'primary' : 'secondary';

  if (match.own.price === null) {
    return (
      <Button
        label={t('prices.enter')}
        size="medium"
        variant={variant}
        onPress={requireConnection(onEditPrice)}
      />
    );
  }
  if (match.own.agreed) {
    return (
      <Button
        label={t('prices.agreement.undo')}
        icon={isNarrow ? undefined : 'arrow-undo-outline'}
        size="medium"
        variant="secondary"
        onPress={requireConnection(() => undoAgreement({ matchId: match.id }).unwrap())}
      />
    );
  }
  return (
    <Button
      label={t('prices.agreement.agree')}
      icon={isNarrow ? undefined : 'checkmark'}
      size="medium"
      variant={variant}
      disabled={match.partner.price === null}
      onPress={requireConnection(onAgree)}
    />
  );
}
