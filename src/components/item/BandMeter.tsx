import { View } from 'react-native';

import { BANDS } from '@/constants/bands';

/** Six rising bars, filled up to `band`. */
export function BandMeter({ band }: { band: number }) {
  return (
    <View aria-hidden className="flex-row items-end gap-0.5">
      {BANDS.map((barIndex) => (
        <View
          key={barIndex}
          className={`w-[3px] rounded-full ${barIndex <= band ? 'bg-accent' : 'bg-border'}`}
          style={{ height: 4 + barIndex * 1.7 }}
        />
      ))}
    </View>
  );
}
