import { useTranslation } from 'react-i18next';

import type { TradeRequestResponse } from '@/api/generated';
import { RequestItems } from '@/components/requests/RequestItems';
import { useAcceptRequest } from '@/components/requests/useAcceptRequest';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import type { SheetVisibilityProps } from '@/components/ui/Sheet';

interface ChooseOfferSheetProps extends SheetVisibilityProps {
  request: TradeRequestResponse | null;
  otherOfferCount: number;
}

export function ChooseOfferSheet({
  request,
  otherOfferCount,
  ...sheetProps
}: ChooseOfferSheetProps) {
  const { t } = useTranslation();
  const acceptRequest = useAcceptRequest();
  if (!request) {
    return null;
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('requests.auction.chooseTitle')}
      message={t('requests.auction.chooseMessage')}
      confirmLabel={t('requests.auction.confirmChoice')}
      cancelLabel={t('requests.auction.notYet')}
      onConfirm={() => acceptRequest(request.id)}
    >
      <Card className="p-3">
        <RequestItems request={request} isSender={false} stacked />
      </Card>
      {otherOfferCount > 0 && (
        <Notice
          tone="warning"
          message={t('requests.auction.othersDeclined', { count: otherOfferCount })}
        />
      )}
    </ConfirmSheet>
  );
}
