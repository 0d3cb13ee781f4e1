import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CancelReason, MatchResponse } from '@/api/generated';
import { useCancelTradeMutation } from '@/api/matches';
import { Checkbox } from '@/components/ui/Checkbox';
import { ReasonSheet } from '@/components/ui/ReasonSheet';
import type { SheetVisibilityProps } from '@/components/ui/Sheet';

const REASONS: CancelReason[] = [
  'no_longer_interested',
  'no_price_agreement',
  'item_not_as_described',
  'item_unavailable',
  'could_not_meet',
  'other',
];

export function CancelTradeSheet({
  match,
  ...visibilityProps
}: SheetVisibilityProps & { match: MatchResponse }) {
  const { t } = useTranslation();
  const [cancelTrade] = useCancelTradeMutation();
  const [withdrawOwnItem, setWithdrawOwnItem] = useState(false);

  return (
    <ReasonSheet
      {...visibilityProps}
      title={t('chat.cancellation.title')}
      subtitle={t('chat.cancellation.subtitle')}
      options={REASONS.map((value) => ({ value, label: t(`chat.cancellation.reasons.${value}`) }))}
      submitLabel={t('chat.cancellation.submit')}
      onSubmit={(reason) =>
        cancelTrade({ matchId: match.id, cancellation: { reason, withdrawOwnItem } }).unwrap()
      }
    >
      {/* Cancels the sheet's gap, so that the checkbox is visible in a 568-point window. */}
      <View className="-mt-3 border-t border-border">
        <Checkbox
          label={t('chat.cancellation.withdrawItem')}
          checked={withdrawOwnItem}
          onChange={setWithdrawOwnItem}
        />
      </View>
    </ReasonSheet>
  );
}
