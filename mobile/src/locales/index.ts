import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LOCALES, type Locale } from '@portal/contract/common';
import * as features from './features';

type English = { [Feature in keyof typeof features]: (typeof features)[Feature]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: English };
  }
}

export const stringsIn = (locale: Locale) =>
  Object.fromEntries(Object.entries(features).map(([name, strings]) => [name, strings[locale]]));

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: 'uz',
  resources: Object.fromEntries(
    LOCALES.map((locale) => [locale, { translation: stringsIn(locale) }]),
  ),
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});

const UNKNOWN_ERROR = 'common.errors.unknown';

/** The key of the text for an error code, in whichever feature defines it. */
export function errorKeyOf(code: string): typeof UNKNOWN_ERROR {
  const keys = Object.keys(features).map((feature) => `${feature}.errors.${code}`);
  return (keys.find((key) => i18n.exists(key)) ?? UNKNOWN_ERROR) as typeof UNKNOWN_ERROR;
}
