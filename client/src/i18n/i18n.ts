// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Settings } from '../domain/schemas';
import { de } from './de';
import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = Exclude<Settings['language'], 'system'>;

const resources = { en: { translation: en }, ja: { translation: ja }, de: { translation: de } };

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // React renders text as text, and the vet report escapes its own HTML.
  void instance.init({ lng: language, resources, initAsync: false, interpolation: { escapeValue: false } });
  return instance;
}

/** Returns the first supported language of `languageCodes`, which are in order of preference, or English. */
export function resolveLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find((code): code is Language => code !== null && code in resources) ?? 'en';
}
