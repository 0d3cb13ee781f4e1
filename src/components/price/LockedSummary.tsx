import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MatchResponse } from '@/api/generated';
import { Card, Divider } from '@/components/ui/Card';
import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDateTime } from '@/utils/dates';

import { CashOutcome } from './CashOutcome';
import { PricedItems } from './PricedItems';

/** The permanent record of the locked prices. Empty until `match` has been locked. */
export function LockedSummary({ match }: { match: MatchResponse }) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (match.lockedAt === null || match.priceDifference === null) {
    return null;
  }
  return (
    <Card testID="locked-summary">
      <Gradient className="flex-row items-center gap-2 px-3.5 py-2.5">
        <Icon name="lock-closed" size={16} color="onPrimary" />
        <Text weight="semibold" color="onPrimary" className="flex-1">
          {t('prices.locked.title')}
        </Text>
        <Text variant="caption" color="onPrimary">
          {formatDateTime(match.lockedAt, language)}
        </Text>
      </Gradient>
      <View className="gap-2.5 p-3.5">
        <PricedItems match={match} />
        <Divider />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="secondary" color="muted">
            {t('prices.locked.cash')}
          </Text>
          <CashOutcome difference={match.priceDifference} state={match.state} />
        </View>
        <Text variant="caption" color="muted">
          {t('prices.locked.record')}
        </Text>
      </View>
    </Card>
  );
}
