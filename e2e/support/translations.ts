import { test } from '@playwright/test';
import type { TOptions } from 'i18next';

import { i18n, type Language, type TranslationKey } from '@/i18n';

export function getLanguage(): Language {
  return test.info().project.use.locale === 'tr-TR' ? 'tr' : 'en';
}

/** Returns the text that the app shows for `key` in the running project's language. */
export function t(key: TranslationKey, values: TOptions = {}): string {
  return i18n.t(key, { ...values, lng: getLanguage() }).replace(/<\/?[ab]>/g, '');
}
