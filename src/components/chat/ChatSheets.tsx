import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MatchResponse } from '@/api/generated';
import { BlockSheet } from '@/components/blocks/BlockSheet';
import { ComplaintSheet } from '@/components/complaints/ComplaintSheet';
import { AgreementSheet } from '@/components/price/AgreementSheet';
import { LockedSummary } from '@/components/price/LockedSummary';
import { PriceSheet } from '@/components/price/PriceSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { isMatchOpen } from '@/utils/tradeStates';

import { CancelTradeSheet } from './CancelTradeSheet';

export type ChatSheetName =
  | 'menu'
  | 'price'
  | 'agreement'
  | 'summary'
  | 'cancellation'
  | 'block'
  | 'complaint'
  | 'scamComplaint';

interface ChatSheetsProps {
  match: MatchResponse;
  openSheet: ChatSheetName | null;
  onChange: (name: ChatSheetName | null) => void;
}

/** Every sheet of the chat. One closes by itself when the match no longer allows its action. */
export function ChatSheets({ match, openSheet, onChange }: ChatSheetsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, item } = match.partner;
  const canNegotiate = match.state === 'negotiating' && !match.readOnly;
  const complaintSubject = { targetUserId: user.id, matchId: match.id };
  const closeSheet = () => onChange(null);
  const getSheetProps = (name: ChatSheetName, isAllowed = true) => ({
    open: isAllowed && openSheet === name,
    onClose: closeSheet,
  });

  return (
    <>
      <ActionSheet
        {...getSheetProps('menu')}
        cancelLabel={t('common.close')}
        actions={[
          !match.readOnly && {
            icon: 'image-outline',
            label: t('chat.menu.viewItem'),
            onPress: () => navigation.navigate('ItemDetail', { itemId: item.id }),
          },
          {
            icon: 'flag-outline',
            label: t('chat.menu.complain'),
            onPress: () => onChange('complaint'),
          },
          !user.isDeleted && {
            icon: 'ban-outline',
            label: t('chat.menu.block'),
            destructive: true,
            onPress: () => onChange('block'),
          },
          isMatchOpen(match) && {
            icon: 'close-circle-outline',
            label: t('chat.menu.cancelTrade'),
            destructive: true,
            onPress: () => onChange('cancellation'),
          },
        ]}
      />
      <PriceSheet {...getSheetProps('price', canNegotiate)} match={match} />
      <AgreementSheet {...getSheetProps('agreement', canNegotiate)} match={match} />
      <Sheet
        {...getSheetProps('summary')}
        footer={<Button label={t('common.close')} variant="secondary" onPress={closeSheet} />}
      >
        <LockedSummary match={match} />
      </Sheet>
      <CancelTradeSheet {...getSheetProps('cancellation', isMatchOpen(match))} match={match} />
      <BlockSheet {...getSheetProps('block')} user={user} match={match} />
      <ComplaintSheet {...getSheetProps('complaint')} subject={complaintSubject} />
      <ComplaintSheet
        {...getSheetProps('scamComplaint')}
        subject={complaintSubject}
        initialReason="scam"
      />
    </>
  );
}
