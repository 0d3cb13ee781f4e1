import { useTranslation } from 'react-i18next';

import { IconText } from '@/components/ui/IconText';
import { useLanguage } from '@/hooks/useLanguage';
import { formatBand } from '@/utils/money';
import { isOutsideBand } from '@/utils/priceInput';

interface OutOfBandHintProps {
  price: number | null;
  band: number;
  owner: 'own' | 'partner';
  variant?: 'caption' | 'secondary';
}

/** Renders only when `price` is outside the item's declared `band`. */
export function OutOfBandHint({ price, band, owner, variant }: OutOfBandHintProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!isOutsideBand(price, band)) {
    return null;
  }
  return (
    <IconText icon="alert-circle-outline" variant={variant} color="warning">
      {t(`prices.outOfBand.${owner}`, { range: formatBand(band, language) })}
    </IconText>
  );
}
