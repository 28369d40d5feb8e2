import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';
import { uz } from 'date-fns/locale/uz';
import type { Locale, Translated } from './common';
import { asLocalDate, dayOf, timeOf, type Day } from './time';

const DATE_LOCALES = { uz, ru, en: enGB };

const PATTERNS = {
  /** Tuesday, 9 February */
  full: { uz: 'd-MMMM, EEEE', ru: 'EEEE, d MMMM', en: 'EEEE, d MMMM' },
  /** 9 February */
  date: { uz: 'd-MMMM', ru: 'd MMMM', en: 'd MMMM' },
  /** 9 February 2027 */
  withYear: { uz: "yyyy-'yil' d-MMMM", ru: 'd MMMM yyyy', en: 'd MMMM yyyy' },
  /** February 2027 */
  month: { uz: 'LLLL yyyy', ru: 'LLLL yyyy', en: 'LLLL yyyy' },
  weekday: { uz: 'EEEE', ru: 'EEEE', en: 'EEEE' },
  shortWeekday: { uz: 'EEEEEE', ru: 'EEEEEE', en: 'EEE' },
} satisfies Record<string, Translated>;
export type DayStyle = keyof typeof PATTERNS;

/** A day as it reads inside a sentence. */
export function formatDay(day: Day, style: DayStyle, locale: Locale): string {
  const text = format(asLocalDate(day), PATTERNS[style][locale], { locale: DATE_LOCALES[locale] });
  // date-fns capitalises Uzbek months and weekdays, which Uzbek does not.
  return locale === 'uz' ? text.toLowerCase() : text;
}

/** 9 February, 10:00, in university time. */
export function formatMoment(instant: string, utcOffset: number, locale: Locale): string {
  const time = Date.parse(instant);
  return `${formatDay(dayOf(time, utcOffset), 'date', locale)}, ${timeOf(time, utcOffset)}`;
}

export const capitalise = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
