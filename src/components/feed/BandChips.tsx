import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { BANDS } from '@/constants/bands';
import { useLanguage } from '@/hooks/useLanguage';
import { formatBand } from '@/utils/money';

interface BandChipsProps {
  /** `null` selects every band. */
  value: number | null;
  onChange: (band: number | null) => void;
  className?: string;
}

export function BandChips({ value, onChange, className }: BandChipsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ChipRow className={className}>
      <Chip
        label={t('home.filters.anyValue')}
        selected={value === null}
        onPress={() => onChange(null)}
      />
      {BANDS.map((band) => (
        <Chip
          key={band}
          label={formatBand(band, language)}
          selected={band === value}
          onPress={() => onChange(band)}
        />
      ))}
    </ChipRow>
  );
}
