// Hermes has no Intl.PluralRules. Without this polyfill, Arabic gets the two English plural forms.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import { ar } from './ar';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    resources: { en: { translation: en }, ar: { translation: ar } },
    // The asynchronous initialization needs a JS timer.
    initAsync: false,
    interpolation: { escapeValue: false },
    showSupportNotice: false,
  });
  return i18n;
}
