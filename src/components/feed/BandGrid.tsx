import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { BANDS } from '@/constants/bands';
import { useLanguage } from '@/hooks/useLanguage';
import { formatBand } from '@/utils/money';

interface BandGridProps {
  value: number | null;
  onSelect: (band: number) => void;
}

/** One chip per band in two columns. A chip that is wider than its column takes the whole row. */
export function BandGrid({ value, onSelect }: BandGridProps) {
  const language = useLanguage();
  return (
    <ChipRow wrap className="-my-1">
      {BANDS.map((band) => (
        <View key={band} className="min-w-[48%] grow">
          <Chip
            grow
            label={formatBand(band, language)}
            selected={band === value}
            onPress={() => onSelect(band)}
          />
        </View>
      ))}
    </ChipRow>
  );
}
