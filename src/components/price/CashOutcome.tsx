import { useTranslation } from 'react-i18next';

import type { MatchState } from '@/api/generated';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatMoney } from '@/utils/money';

import { PriceDifference } from './PriceDifference';

interface CashOutcomeProps {
  /** Positive means that the viewer receives cash. */
  difference: number;
  state: MatchState;
}

/** Who pays what. A completed or cancelled match never reads as a payment that is still due. */
export function CashOutcome({ difference, state }: CashOutcomeProps) {
  const { t } = useTranslation();
  const language = useLanguage();

  if (state === 'cancelled') {
    return (
      <Text weight="semibold" color="muted" className="shrink">
        {t('prices.locked.cancelled')}
      </Text>
    );
  }
  if (state === 'completed' && difference !== 0) {
    const amount = formatMoney(Math.abs(difference), language);
    return (
      <Text
        variant="heading"
        color={difference > 0 ? 'success' : 'text'}
        tabular
        className="shrink"
      >
        {t(difference > 0 ? 'profile.history.received' : 'profile.history.paid', { amount })}
      </Text>
    );
  }
  return <PriceDifference difference={difference} className="shrink" />;
}
