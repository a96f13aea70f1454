import { createInstance } from 'i18next';
import { englishStrings } from './resources';

export const i18n = createInstance();

void i18n.init({
  // Hermes has no Intl.PluralRules. For a code with no region, i18next falls back to English rules.
  lng: 'en',
  resources: { en: { translation: englishStrings } },
  initAsync: false,
  // React Native renders no HTML.
  interpolation: { escapeValue: false },
});
