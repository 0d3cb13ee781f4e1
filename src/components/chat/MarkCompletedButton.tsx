import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MatchResponse } from '@/api/generated';
import { useMarkCompletedMutation } from '@/api/matches';
import { DifferenceBanner } from '@/components/price/DifferenceBanner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconText } from '@/components/ui/IconText';
import { useConnectionGuard } from '@/hooks/useConnectionGuard';
import { joinClassNames } from '@/utils/classNames';
import { getTraderName } from '@/utils/traderName';

interface MarkCompletedButtonProps extends Pick<
  ButtonProps,
  'variant' | 'size' | 'icon' | 'className'
> {
  match: MatchResponse;
}

/** Mark completed with its confirmation, then the waiting state. Empty unless `match` is locked. */
export function MarkCompletedButton({ match, ...buttonProps }: MarkCompletedButtonProps) {
  const { t } = useTranslation();
  const requireConnection = useConnectionGuard();
  const [markCompleted] = useMarkCompletedMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getTraderName(match.partner.user, t);
  const isLocked = match.state === 'locked';

  return (
    <>
      {isLocked && !match.own.completed && (
        <Button
          label={t('chat.completion.mark')}
          onPress={requireConnection(() => setIsConfirming(true))}
          {...buttonProps}
        />
      )}
      {isLocked && match.own.completed && (
        <View
          className={joinClassNames(
            'min-h-11 items-center justify-center rounded-control bg-success-tint px-3 py-1',
            buttonProps.className,
          )}
        >
          <IconText
            icon="hourglass-outline"
            variant="secondary"
            weight="semibold"
            color="success"
            numberOfLines={2}
          >
            {t('chat.completion.waiting', { name })}
          </IconText>
        </View>
      )}
      <ConfirmSheet
        open={isConfirming && isLocked}
        onClose={() => setIsConfirming(false)}
        title={t('chat.completion.title')}
        message={t('chat.completion.message')}
        confirmLabel={t('chat.completion.confirm')}
        cancelLabel={t('chat.completion.notYet')}
        onConfirm={() => markCompleted({ matchId: match.id }).unwrap()}
      >
        {match.priceDifference !== null && <DifferenceBanner difference={match.priceDifference} />}
        <IconText icon="checkmark-done" variant="secondary">
          {match.partner.completed
            ? t('chat.completion.partnerMarked', { name })
            : t('chat.completion.partnerPending', { name })}
        </IconText>
      </ConfirmSheet>
    </>
  );
}
