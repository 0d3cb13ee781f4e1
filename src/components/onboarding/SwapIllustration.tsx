import { useWindowDimensions, View } from 'react-native';

import { BandMeter } from '@/components/item/BandMeter';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LightSchemeView } from '@/components/ui/ThemeProvider';
import { shadows } from '@/constants/shadows';
import { tones, type Tone } from '@/constants/tones';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useThemeColors } from '@/hooks/useThemeColors';

const HEIGHT = 244;
const SHORT_WINDOW_SCALE = 0.44;

interface ItemPictureProps {
  icon: IconName;
  tone: Tone;
  band: number;
  className: string;
}

function ItemPicture({ icon, tone, band, className }: ItemPictureProps) {
  const colors = useThemeColors();
  const { foreground, background } = tones[tone];
  return (
    <View
      className={`w-[148px] gap-3 rounded-[20px] bg-card p-1.5 pb-3.5 ${className}`}
      style={shadows.floating}
    >
      <View
        className="h-32 items-center justify-center rounded-card"
        style={{ backgroundColor: colors[background] }}
      >
        <Icon name={icon} size={76} color={foreground} />
      </View>
      <View className="flex-row items-end gap-2 px-2">
        <BandMeter band={band} />
        <View className="h-2.5 flex-1 rounded-full bg-fill" />
      </View>
    </View>
  );
}

/** Two item cards and the swap mark, for the gradient. */
export function SwapIllustration() {
  const isShortWindow = useIsShortWindow();
  const { fontScale } = useWindowDimensions();
  // With enlarged text, the sign-in field and its error need the whole of a short window.
  if (isShortWindow && fontScale > 1) {
    return null;
  }

  const scale = isShortWindow ? SHORT_WINDOW_SCALE : 1;
  return (
    <LightSchemeView
      aria-hidden
      className="items-center justify-center"
      style={{ height: HEIGHT * scale }}
    >
      <View
        className="flex-row items-center justify-center gap-3"
        style={{ transform: [{ scale }] }}
      >
        <ItemPicture icon="bicycle-outline" tone="accent" band={2} className="mb-4 -rotate-6" />
        <ItemPicture icon="camera-outline" tone="gold" band={3} className="mt-4 rotate-6" />
        <View
          className="absolute size-14 items-center justify-center rounded-full bg-gold-on-gradient"
          style={shadows.floating}
        >
          <Icon name="swap-horizontal" size={26} color="gradientEnd" />
        </View>
      </View>
    </LightSchemeView>
  );
}
