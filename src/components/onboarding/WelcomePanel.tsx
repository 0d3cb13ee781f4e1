import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeaderPill } from '@/components/ui/GradientHeader';
import { Logo } from '@/components/ui/Logo';
import { useLanguage } from '@/hooks/useLanguage';
import { useAppDispatch } from '@/store/hooks';
import { languageChanged } from '@/store/settingsSlice';

import { SwapIllustration } from './SwapIllustration';

export function WelcomePanel() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const otherLanguage = useLanguage() === 'tr' ? 'en' : 'tr';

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
      <SwapIllustration />
    </View>
  );
}
