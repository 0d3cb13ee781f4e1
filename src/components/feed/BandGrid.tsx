import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { BANDS } from '@/constants/bands';
import { useLanguage } from '@/hooks/useLanguage';
import { formatBand } from '@/utils/money';

const BAND_COLUMNS = [BANDS.slice(0, 3), BANDS.slice(3)];

interface BandGridProps {
  value: number | null;
  onSelect: (band: number) => void;
}

/** One chip per band in two columns. The columns stack when large text does not fit. */
export function BandGrid({ value, onSelect }: BandGridProps) {
  const language = useLanguage();
  return (
    <ChipRow wrap className="-my-1">
      {BAND_COLUMNS.map((bands, columnIndex) => (
        <View key={columnIndex} className="min-w-[48%] grow">
          {bands.map((band) => (
            <Chip
              key={band}
              grow
              label={formatBand(band, language)}
              selected={band === value}
              onPress={() => onSelect(band)}
            />
          ))}
        </View>
      ))}
    </ChipRow>
  );
}
