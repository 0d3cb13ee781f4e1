import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchResponse } from '@/api/generated';
import { useSetPriceMutation } from '@/api/matches';
import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { Sheet, type SheetVisibilityProps } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { fontFamilies, typeScale } from '@/constants/typography';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConnectionGuard } from '@/hooks/useConnectionGuard';
import { useLanguage } from '@/hooks/useLanguage';
import { formatBand, formatMoney, formatNumber } from '@/utils/money';
import { formatPriceInput, parsePrice } from '@/utils/priceInput';
import { joinDetails } from '@/utils/text';

import { DifferenceBanner } from './DifferenceBanner';
import { OutOfBandHint } from './OutOfBandHint';

const MAX_INPUT_LENGTH = 30;

interface PriceSheetProps extends SheetVisibilityProps {
  match: MatchResponse;
}

export function PriceSheet({ open, onClose, match }: PriceSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, band } = match.own.item;
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('prices.own')}
      subtitle={joinDetails(title, formatBand(band, language))}
    >
      <PriceForm match={match} onSaved={onClose} />
    </Sheet>
  );
}

/** Holds its state inside the sheet's portal, so that each keystroke is regrouped synchronously. */
function PriceForm({ match, onSaved }: { match: MatchResponse; onSaved: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const requireConnection = useConnectionGuard();
  const [setPrice] = useSetPriceMutation();
  const { own, partner } = match;
  const [text, setText] = useState(own.price === null ? '' : formatNumber(own.price, language));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { price, error } = parsePrice(text);
  const isErrorVisible = error !== null && (error !== 'empty' || isSubmitted);
  const partnerPriceText =
    partner.price === null
      ? t('prices.sheet.partnerMissing')
      : t('prices.sheet.partnerPrice', { price: formatMoney(partner.price, language) });

  async function savePrice() {
    setIsSubmitted(true);
    if (price !== null) {
      await setPrice({ matchId: match.id, priceChange: { price } }).unwrap();
      onSaved();
    }
  }
  const { run: submit, isPending } = useAsyncAction(requireConnection(savePrice));

  return (
    <>
      <TextField
        label={t('prices.own')}
        hideLabel
        value={text}
        onChangeText={(newText) => setText(formatPriceInput(text, newText, language))}
        onSubmitEditing={submit}
        error={isErrorVisible ? t(`prices.errors.${error}`) : undefined}
        placeholder="0"
        suffix="TL"
        inputMode="numeric"
        maxLength={MAX_INPUT_LENGTH}
        autoFocus
        selectTextOnFocus
        style={{ fontFamily: fontFamilies.bold, fontSize: typeScale.title.fontSize }}
      />
      <OutOfBandHint price={price} band={own.item.band} owner="own" variant="secondary" />
      {price !== null && partner.price !== null ? (
        <DifferenceBanner difference={price - partner.price} detail={partnerPriceText} />
      ) : (
        <IconText icon="pricetag-outline" variant="secondary">
          {partnerPriceText}
        </IconText>
      )}
      {(own.agreed || partner.agreed) && (
        <IconText icon="refresh-outline" variant="secondary">
          {t('prices.sheet.resetsAgreement')}
        </IconText>
      )}
      <Button label={t('prices.sheet.save')} loading={isPending} onPress={submit} />
    </>
  );
}
