import { Notice } from '@/components/ui/Notice';
import { RichText } from '@/components/ui/RichText';
import { BANDS } from '@/constants/bands';
import { useLanguage } from '@/hooks/useLanguage';
import { formatMoney, formatNumber, getBandLimits } from '@/utils/money';

/** States the values of the items that an item in `band` can be traded for. */
export function TradeRangeNotice({ band }: { band: number }) {
  const language = useLanguage();
  const lowestBand = Math.max(band - 1, 0);
  const { minimum } = getBandLimits(lowestBand);
  const { maximum } = getBandLimits(Math.min(band + 1, BANDS.length - 1));
  const boundedRangeKind = lowestBand === 0 ? 'upTo' : 'between';

  return (
    <Notice tone="success" icon="swap-horizontal">
      <RichText
        variant="secondary"
        color="success"
        i18nKey={`editor.value.range.${maximum === null ? 'from' : boundedRangeKind}`}
        values={
          maximum === null
            ? { minimum: formatMoney(minimum, language) }
            : { minimum: formatNumber(minimum, language), maximum: formatMoney(maximum, language) }
        }
      />
    </Notice>
  );
}
