import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemCard, TradeRequestResponse } from '@/api/generated';
import { useListOfferOptionsQuery, useSendTradeRequestMutation } from '@/api/tradeRequests';
import { ItemRow } from '@/components/item/ItemRow';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { SelectableCard } from '@/components/ui/SelectableCard';
import { Sheet, type SheetVisibilityProps } from '@/components/ui/Sheet';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toast';
import { useAppDispatch } from '@/store/hooks';
import { enablePushOnce } from '@/store/pushThunks';
import { countCodePoints } from '@/utils/text';

import { NoOfferOptions } from './NoOfferOptions';
import { PendingRequestRow } from './PendingRequestRow';
import { RefusedOptions } from './RefusedOptions';

const MAX_NOTE_LENGTH = 200;

interface OfferPickerSheetProps extends SheetVisibilityProps {
  target: ItemCard;
  /** Selected at first, if it can be offered. */
  preferredItemId?: string;
  onWithdraw: (request: TradeRequestResponse) => void;
}

export function OfferPickerSheet({
  open,
  onClose,
  target,
  preferredItemId,
  onWithdraw,
}: OfferPickerSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const query = useListOfferOptionsQuery(
    { itemId: target.id },
    { skip: target.state !== 'active' },
  );
  const [sendRequest] = useSendTradeRequestMutation();
  const [chosenItemId, setChosenItemId] = useState<string>();
  const [note, setNote] = useState('');

  const { results: options = [], pendingRequests = [] } = query.currentData ?? {};
  const offerableItems = options.filter((option) => !option.refusalCode).map(({ item }) => item);
  const selectedItem =
    offerableItems.find(({ id }) => id === (chosenItemId ?? preferredItemId)) ?? offerableItems[0];
  const hasPendingRequest = pendingRequests.length > 0;
  const isNoteTooLong = countCodePoints(note.trim()) > MAX_NOTE_LENGTH;

  async function handleSend(offeredItemId: string) {
    const newTradeRequest = { offeredItemId, targetItemId: target.id, note: note.trim() || null };
    await sendRequest({ newTradeRequest }).unwrap();
    setNote('');
    onClose();
    showToast(t(`requests.mode.${target.mode}.sent`), { detail: t('requests.picker.sentDetail') });
    // The user now waits for an answer, so the reason for the permission is evident.
    void dispatch(enablePushOnce());
  }

  function handleAnswer(request: TradeRequestResponse) {
    onClose();
    if (request.isAuctionOffer) {
      navigation.navigate('AuctionOffers', { itemId: request.targetItem.id });
    } else {
      navigation.navigate('Tabs', { screen: 'Messages' }, { pop: true });
    }
  }

  function handleAddItem() {
    onClose();
    navigation.navigate('ItemEditor');
  }

  const footer = selectedItem && (
    <>
      <TextField
        label={t('requests.picker.note')}
        hideLabel
        placeholder={t('requests.picker.note')}
        value={note}
        onChangeText={setNote}
        error={isNoteTooLong ? t('common.tooLong', { max: MAX_NOTE_LENGTH }) : undefined}
        returnKeyType="done"
      />
      <Button
        label={t(`requests.mode.${target.mode}.send`)}
        disabled={isNoteTooLong}
        onPress={() => handleSend(selectedItem.id)}
      />
    </>
  );

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t(hasPendingRequest ? 'requests.picker.pendingTitle' : 'requests.picker.title')}
      subtitle={selectedItem && !hasPendingRequest ? t('requests.picker.subtitle') : undefined}
      footer={footer}
    >
      <QueryState query={query} skeleton={<ListSkeleton layout="cards" rowCount={2} />}>
        {() => (
          <>
            {pendingRequests.map((request) => (
              <PendingRequestRow
                key={request.id}
                request={request}
                isSent={request.targetItem.id === target.id}
                onWithdraw={() => onWithdraw(request)}
                onAnswer={() => handleAnswer(request)}
              />
            ))}
            {selectedItem && hasPendingRequest && (
              <Text variant="label">{t('requests.picker.offerAnother')}</Text>
            )}
            {offerableItems.map((item) => (
              <SelectableCard
                key={item.id}
                label={item.title}
                selected={item === selectedItem}
                onPress={() => setChosenItemId(item.id)}
              >
                <ItemRow item={item} />
              </SelectableCard>
            ))}
            {!selectedItem && !hasPendingRequest && (
              <NoOfferOptions target={target} onAddItem={handleAddItem} />
            )}
            <RefusedOptions
              options={options}
              target={target}
              initiallyExpanded={!selectedItem && !hasPendingRequest}
            />
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
