import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BandMeter } from '@/components/item/BandMeter';
import { HeaderPill } from '@/components/ui/GradientHeader';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { shadows } from '@/constants/shadows';
import { tones, type Tone } from '@/constants/tones';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useLanguage } from '@/hooks/useLanguage';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useAppDispatch } from '@/store/hooks';
import { languageChanged } from '@/store/settingsSlice';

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

export function WelcomePanel() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const otherLanguage = useLanguage() === 'tr' ? 'en' : 'tr';
  const isShortWindow = useIsShortWindow();

  return (
    <View className="px-4 py-3">
      <View className="flex-row items-center justify-between">
        <Logo size={32} />
        <HeaderPill
          icon="language"
          label={t('onboarding.otherLanguage')}
          onPress={() => dispatch(languageChanged(otherLanguage))}
        />
      </View>
      {!isShortWindow && (
        <View aria-hidden className="flex-row items-center justify-center gap-3 pb-8 pt-7">
          <ItemPicture icon="bicycle-outline" tone="accent" band={2} className="mb-4 -rotate-6" />
          <ItemPicture icon="camera-outline" tone="gold" band={3} className="mt-4 rotate-6" />
          <View
            className="absolute size-14 items-center justify-center rounded-full bg-gold-on-gradient"
            style={shadows.floating}
          >
            <Icon name="swap-horizontal" size={26} color="gradientEnd" />
          </View>
        </View>
      )}
    </View>
  );
}
