import type { Locale, Translated } from '@portal/contract/common';

const EXCERPT_CHARACTERS = 160;

export const inEveryLanguage = <T>(write: (locale: Locale) => T): Translated<T> => ({
  uz: write('uz'),
  ru: write('ru'),
  en: write('en'),
});

/** The office may give one text for all languages. */
export const translated = (text: string | Translated): Translated =>
  typeof text === 'string' ? inEveryLanguage(() => text) : text;

/** The start of a text that may be long, on one line. */
export function excerpt(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  const ending = characters.length > EXCERPT_CHARACTERS ? '…' : '';
  return characters.slice(0, EXCERPT_CHARACTERS).join('') + ending;
}
