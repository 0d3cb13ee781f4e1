import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MatchResponse, UserSummary } from '@/api/generated';
import { useCancelTradeMutation } from '@/api/matches';
import { useBlockUserMutation } from '@/api/safety';
import { Checkbox } from '@/components/ui/Checkbox';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconText } from '@/components/ui/IconText';
import { RowLabel } from '@/components/ui/RowLabel';
import type { SheetVisibilityProps } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { isMatchOpen } from '@/utils/tradeStates';
import { getTraderName } from '@/utils/traderName';

const EFFECTS = [
  { name: 'items', icon: 'eye-off-outline' },
  { name: 'chats', icon: 'chatbubble-outline' },
  { name: 'meetings', icon: 'calendar-clear-outline' },
  { name: 'privacy', icon: 'notifications-off-outline' },
] as const;

interface BlockSheetProps extends SheetVisibilityProps {
  user: Pick<UserSummary, 'id' | 'displayName'>;
  /** While this match is open, the sheet offers to cancel it too. */
  match?: MatchResponse;
  onBlocked?: () => void;
}

export function BlockSheet({ user, match, onBlocked, ...sheetProps }: BlockSheetProps) {
  const { t } = useTranslation();
  const [blockUser] = useBlockUserMutation();
  const [cancelTrade] = useCancelTradeMutation();
  const [shouldCancelTrade, setShouldCancelTrade] = useState(false);
  const name = getTraderName(user, t);
  const canCancelTrade = match !== undefined && isMatchOpen(match);

  async function confirmBlock() {
    // Blocking is idempotent, so a failed cancellation can be retried from this sheet.
    await blockUser({ userId: user.id }).unwrap();
    if (canCancelTrade && shouldCancelTrade) {
      await cancelTrade({ matchId: match.id, cancellation: { reason: 'other' } }).unwrap();
    }
    showToast(t('safety.block.done', { name }));
    onBlocked?.();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('safety.block.title', { name })}
      confirmLabel={t('safety.block.confirm')}
      confirmIcon="ban-outline"
      onConfirm={confirmBlock}
    >
      {EFFECTS.map((effect) => (
        <IconText key={effect.name} icon={effect.icon} variant="secondary" color="text">
          {t(`safety.block.effects.${effect.name}`)}
        </IconText>
      ))}
      {canCancelTrade && (
        <View className="rounded-control bg-fill px-3 py-1">
          <Checkbox
            label={t('safety.block.cancelTrade')}
            checked={shouldCancelTrade}
            onChange={setShouldCancelTrade}
          >
            <View className="flex-row">
              <RowLabel
                label={t('safety.block.cancelTrade')}
                description={t('safety.block.cancelTradeHint')}
                weight="semibold"
              />
            </View>
          </Checkbox>
        </View>
      )}
    </ConfirmSheet>
  );
}
