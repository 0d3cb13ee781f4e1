import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemCard, ItemDetail, TradeRequestResponse } from '@/api/generated';
import { useListOfferOptionsQuery } from '@/api/tradeRequests';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useNow } from '@/hooks/useNow';
import { useSheetSubject } from '@/hooks/useSheetSubject';

import { CloseRequestSheet } from './CloseRequestSheet';
import { OfferPickerSheet } from './OfferPickerSheet';

interface RequestTradeActionProps {
  /** Another user's item: its detail, or its card until the detail has loaded. */
  item: ItemCard & Partial<Pick<ItemDetail, 'mutualFitItem'>>;
  className?: string;
}

/** The main button of another user's item, with the offer picker that it opens. */
export function RequestTradeAction({ item, className = 'flex-1' }: RequestTradeActionProps) {
  const { t } = useTranslation();
  const now = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const withdrawal = useSheetSubject<TradeRequestResponse>();
  const isActive = item.state === 'active';
  const { currentData } = useListOfferOptionsQuery({ itemId: item.id }, { skip: !isActive });
  const pendingRequests = currentData?.pendingRequests ?? [];

  function getButtonProps(): Omit<ButtonProps, 'onPress'> {
    if (!isActive) {
      return { label: t('requests.action.unavailable'), disabled: true };
    }
    if (pendingRequests.some((request) => request.targetItem.id === item.id)) {
      const label = t(`requests.mode.${item.mode}.sent`);
      return { label, icon: 'checkmark-circle', variant: 'tinted' };
    }
    if (pendingRequests.length > 0) {
      return { label: t('requests.action.seeTheirRequest'), icon: 'swap-horizontal' };
    }
    if (item.auctionEndsAt !== null && Date.parse(item.auctionEndsAt) <= now) {
      return { label: t('requests.action.auctionEnded'), disabled: true };
    }
    const icon = item.mode === 'auction' ? 'hammer-outline' : 'swap-horizontal';
    return { label: t(`requests.mode.${item.mode}.open`), icon };
  }

  return (
    <>
      <Button {...getButtonProps()} className={className} onPress={() => setIsPickerOpen(true)} />
      <OfferPickerSheet
        open={isPickerOpen && isActive}
        onClose={() => setIsPickerOpen(false)}
        target={item}
        preferredItemId={item.mutualFitItem?.id}
        onWithdraw={(request) => {
          setIsPickerOpen(false);
          withdrawal.openSheet(request);
        }}
      />
      <CloseRequestSheet
        {...withdrawal.visibility}
        request={withdrawal.subject}
        action="withdraw"
      />
    </>
  );
}
