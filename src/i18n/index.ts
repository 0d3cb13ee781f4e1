import { createInstance, type ParseKeys, type PostProcessorModule } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { tr } from './tr';
import { escapeUserText, unescapeUserText } from './userText';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['tr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export type TranslationKey = ParseKeys;

const userTextPostProcessor: PostProcessorModule = {
  type: 'postProcessor',
  name: 'userText',
  process: unescapeUserText,
};

export const i18n = createInstance();

void i18n
  .use(initReactI18next)
  .use(userTextPostProcessor)
  .init({
    resources: { tr: { translation: tr }, en: { translation: en } },
    lng: 'tr',
    fallbackLng: false,
    initAsync: false,
    interpolation: { escapeValue: true, escape: escapeUserText },
    postProcess: userTextPostProcessor.name,
    saveMissing: true,
    missingKeyHandler: (_languages, _namespace, key) => {
      console.error(`Missing translation key: ${key}`);
    },
  });
