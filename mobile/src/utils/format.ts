import type { TFunction } from 'i18next';
import type { Locale } from '@portal/contract/common';
import { capitalise, formatDay, formatMoment, type DayStyle } from '@portal/contract/dayNames';
import { DAY, dayOf, HOUR, MINUTE, timeOf, toIso, type Day } from '@portal/contract/time';
import { errorKeyOf } from '@/locales';

/** An ISO string, or milliseconds. */
type Instant = string | number;

const toTime = (instant: Instant) => (typeof instant === 'number' ? instant : Date.parse(instant));
const KILOBYTE = 1024;

export function createFormat(t: TFunction, locale: Locale, utcOffset: number) {
  const time = (instant: Instant) => timeOf(toTime(instant), utcOffset);

  /** 1 500 000 and 4,25. Hermes has no number formats for Uzbek. */
  function number(value: number, decimals = 2): string {
    const [whole = '', fraction] = String(Number(value.toFixed(decimals))).split('.');
    const grouped = whole.replace(/\B(?=(\d{3})+$)/g, locale === 'en' ? ',' : '\u00A0');
    return fraction ? `${grouped}${locale === 'en' ? '.' : ','}${fraction}` : grouped;
  }

  /** The two largest units. Minutes round up, so that nothing ahead reads as zero. */
  function duration(milliseconds: number): string {
    const rounded = Math.max(1, Math.ceil(milliseconds / MINUTE)) * MINUTE;
    const parts = [
      ['common.days', Math.floor(rounded / DAY)],
      ['common.hours', Math.floor((rounded % DAY) / HOUR)],
      ['common.minutes', (rounded % HOUR) / MINUTE],
    ] as const;
    const largest = parts.findIndex(([, count]) => count > 0);
    return parts
      .slice(largest, largest + 2)
      .flatMap(([key, count]) => (count > 0 ? [t(key, { count })] : []))
      .join(' ');
  }

  return {
    locale,
    utcOffset,
    number,
    duration,
    time,
    timeSpan: (start: Instant, end: Instant) => `${time(start)}–${time(end)}`,
    dayOf: (instant: Instant): Day => dayOf(toTime(instant), utcOffset),
    day: (day: Day, style: DayStyle = 'date') => formatDay(day, style, locale),
    /** A day at the start of a line. */
    dayTitle: (day: Day, style: DayStyle = 'full') => capitalise(formatDay(day, style, locale)),
    moment: (instant: Instant) => formatMoment(toIso(toTime(instant)), utcOffset, locale),
    fileSize: (bytes: number) =>
      bytes < KILOBYTE ** 2
        ? t('common.kilobytes', { size: Math.ceil(bytes / KILOBYTE) })
        : t('common.megabytes', { size: number(bytes / KILOBYTE ** 2, 1) }),
    error: (code: string): string => t(errorKeyOf(code)),
  };
}
export type Format = ReturnType<typeof createFormat>;
