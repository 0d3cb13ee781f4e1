import { useTranslation } from 'react-i18next';

import type { TradeRequestResponse } from '@/api/generated';
import { ItemRow } from '@/components/item/ItemRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';

interface PendingRequestRowProps {
  request: TradeRequestResponse;
  /** False for the reverse request, in which the item's owner asks for the viewer's item. */
  isSent: boolean;
  onWithdraw: () => void;
  onAnswer: () => void;
}

/** The viewer's item in a pending request with the item on screen. */
export function PendingRequestRow({
  request,
  isSent,
  onWithdraw,
  onAnswer,
}: PendingRequestRowProps) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3 p-3">
      <ItemRow item={isSent ? request.offeredItem : request.targetItem}>
        <IconText icon={isSent ? 'paper-plane-outline' : 'swap-horizontal'}>
          {t(isSent ? 'requests.picker.youOffered' : 'requests.picker.theyAsked')}
        </IconText>
      </ItemRow>
      <Button
        size="medium"
        variant={isSent ? 'secondary' : 'primary'}
        label={t(isSent ? 'requests.withdraw.action' : 'requests.picker.answer')}
        onPress={isSent ? onWithdraw : onAnswer}
      />
    </Card>
  );
}
