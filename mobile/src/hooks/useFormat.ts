import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Locale } from '@portal/contract/common';
import { createFormat, type Format } from '@/utils/format';
import { useUtcOffset } from './useNow';

/** Dates, times, spans, sizes and errors, in the student's language and university time. */
export function useFormat(): Format {
  const { t, i18n } = useTranslation();
  const utcOffset = useUtcOffset();
  const locale = i18n.language as Locale;
  return useMemo(() => createFormat(t, locale, utcOffset), [t, locale, utcOffset]);
}
