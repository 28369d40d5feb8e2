import type { Locale, Translated } from '@portal/contract/common';
import { toSoum } from '@portal/contract/money';
import type { InvoiceKind } from '@portal/contract/payments';
import type { InvoiceRecord } from './tables';

const CURRENCY: Translated = { uz: 'soʻm', ru: 'сум', en: 'UZS' };
const SPACED = new Intl.NumberFormat('ru');
const NUMBERS = { uz: SPACED, ru: SPACED, en: new Intl.NumberFormat('en') };

const KINDS: Record<InvoiceKind, Translated> = {
  tuition: { uz: 'Kontrakt toʻlovi', ru: 'Оплата обучения', en: 'Tuition' },
  retake: { uz: 'Qayta topshirish', ru: 'Пересдача', en: 'Retake' },
};

export const formatMoney = (tiyin: number, locale: Locale): string =>
  `${NUMBERS[locale].format(toSoum(tiyin))} ${CURRENCY[locale]}`;

export const purposeOf = (
  { kind, description }: Pick<InvoiceRecord, 'kind' | 'description'>,
  locale: Locale,
): string => [KINDS[kind][locale], description].filter(Boolean).join(' · ');
