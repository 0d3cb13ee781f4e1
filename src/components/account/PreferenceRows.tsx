import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui/MenuRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { LANGUAGES } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { languageChanged, themeChanged } from '@/store/settingsSlice';

const THEMES = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

/** The language and theme rows, with their sheets. */
export function PreferenceRows() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { language, theme } = useAppSelector((state) => state.settings);
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <MenuRow
        icon="language-outline"
        label={t('settings.language.title')}
        value={t(`settings.language.${language}`)}
        onPress={() => setOpenSheet('language')}
      />
      <MenuRow
        icon="contrast-outline"
        label={t('settings.theme.title')}
        value={t(`settings.theme.${theme}`)}
        onPress={() => setOpenSheet('theme')}
      />
      <OptionSheet
        open={openSheet === 'language'}
        onClose={closeSheet}
        title={t('settings.language.title')}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
        value={language}
        onSelect={(value) => dispatch(languageChanged(value))}
      />
      <OptionSheet
        open={openSheet === 'theme'}
        onClose={closeSheet}
        title={t('settings.theme.title')}
        options={THEMES.map((option) => ({
          ...option,
          label: t(`settings.theme.${option.value}`),
        }))}
        value={theme}
        onSelect={(value) => dispatch(themeChanged(value))}
      />
    </>
  );
}
