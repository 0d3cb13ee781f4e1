import { useTranslation } from 'react-i18next';

import { PickerRow } from '@/components/ui/PickerRow';
import { LANGUAGES } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { languageChanged, themeChanged } from '@/store/settingsSlice';

const THEMES = ['system', 'light', 'dark'] as const;

/** The language and theme rows. */
export function PreferenceRows() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { language, theme } = useAppSelector((state) => state.settings);

  return (
    <>
      <PickerRow
        icon="language-outline"
        label={t('settings.language.title')}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
        value={language}
        onChange={(value) => dispatch(languageChanged(value))}
      />
      <PickerRow
        icon="contrast-outline"
        label={t('settings.theme.title')}
        options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={theme}
        onChange={(value) => dispatch(themeChanged(value))}
      />
    </>
  );
}
