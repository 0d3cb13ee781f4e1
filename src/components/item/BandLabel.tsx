import { View } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { joinClassNames } from '@/utils/classNames';
import { formatBand } from '@/utils/money';

import { BandMeter } from './BandMeter';

interface BandLabelProps extends Pick<TextProps, 'variant' | 'color' | 'className'> {
  band: number;
  /** For a parent that draws the meter elsewhere. */
  hideMeter?: boolean;
}

/** The band meter and its value range. The range wraps under the meter in a narrow parent. */
export function BandLabel({
  band,
  hideMeter = false,
  variant = 'secondary',
  color = 'accent',
  className,
}: BandLabelProps) {
  const language = useLanguage();
  return (
    <View
      className={joinClassNames('flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5', className)}
    >
      {!hideMeter && <BandMeter band={band} />}
      <Text
        variant={variant}
        weight="semibold"
        color={color}
        className="shrink"
        style={{ letterSpacing: -0.2 }}
      >
        {formatBand(band, language)}
      </Text>
    </View>
  );
}
