import { useSyncExternalStore } from 'react';
import type { Locale } from '@portal/contract/common';
import { i18n } from '@/locales';
import { clock } from '@/services/clock';
import { createFormat, type Format } from '@/utils/format';

// One for all, since every row of a list asks for it.
let shared: Format | undefined;

function currentFormat(): Format {
  const locale = i18n.language as Locale;
  const utcOffset = clock.utcOffset();
  if (shared?.locale !== locale || shared.utcOffset !== utcOffset)
    shared = createFormat(i18n.getFixedT(locale), locale, utcOffset);
  return shared;
}

function subscribe(check: () => void) {
  i18n.on('languageChanged', check);
  const unsubscribe = clock.subscribe(check);
  return () => {
    i18n.off('languageChanged', check);
    unsubscribe();
  };
}

/** Dates, times, spans, sizes and errors, in the student's language and university time. */
export const useFormat = (): Format => useSyncExternalStore(subscribe, currentFormat);
