// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { englishStrings } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishStrings };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: englishStrings } },
  initAsync: false,
  // Strings go to native text views, which interpret no markup.
  interpolation: { escapeValue: false },
});
