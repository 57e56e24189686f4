import { createInstance } from 'i18next';
import { en } from './en';
import { zhHant } from './zhHant';

export const i18n = createInstance();

i18n.init({
  lng: 'zhHant',
  fallbackLng: false,
  initAsync: false,
  resources: { en: { translation: en }, zhHant: { translation: zhHant } },
  // Strings are rendered as text, never as markup.
  interpolation: { escapeValue: false },
});
