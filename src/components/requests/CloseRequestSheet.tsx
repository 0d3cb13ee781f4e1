import { useTranslation } from 'react-i18next';

import type { TradeRequestResponse } from '@/api/generated';
import {
  useDeclineTradeRequestMutation,
  useWithdrawTradeRequestMutation,
} from '@/api/tradeRequests';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { SheetVisibilityProps } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';

import { RequestItems } from './RequestItems';

interface CloseRequestSheetProps extends SheetVisibilityProps {
  /** The sender withdraws a request, and its recipient declines it. */
  action: 'withdraw' | 'decline';
  request: TradeRequestResponse | null;
}

export function CloseRequestSheet({ action, request, ...sheetProps }: CloseRequestSheetProps) {
  const { t } = useTranslation();
  const [withdrawRequest] = useWithdrawTradeRequestMutation();
  const [declineRequest] = useDeclineTradeRequestMutation();

  async function handleConfirm(requestId: string) {
    const closeRequest = action === 'withdraw' ? withdrawRequest : declineRequest;
    await closeRequest({ requestId }).unwrap();
    showToast(t(`requests.${action}.done`), { type: 'info' });
  }

  if (!request) {
    return null;
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t(`requests.${action}.title`)}
      message={t(`requests.${action}.message`)}
      confirmLabel={t(`requests.${action}.action`)}
      onConfirm={() => handleConfirm(request.id)}
    >
      <Card className="p-3">
        <RequestItems request={request} isSender={action === 'withdraw'} stacked />
      </Card>
    </ConfirmSheet>
  );
}
