import { constants } from 'node:zlib';
import type { Locale } from '@portal/contract/common';
import { addDays, startOfDay } from '@portal/contract/time';
import type { Clock } from '../platform/clock';
import { PreparedReply } from '../platform/http/preparedReply';
import { calendarFile } from './calendarFile';
import { contentOf, lastReplies } from './lastReplies';
import { entriesOf, HALF_YEAR_DAYS } from './studentLessons';
import type { Sources } from './timetableCache';

const TYPE = 'text/calendar; charset=utf-8';

/** Calendar programs ask every hour and a file is slow to write, so a group shares one a day. */
export function calendarReplies(clock: Clock) {
  const kept = { uz: lastReplies(), ru: lastReplies(), en: lastReplies() };
  return (sources: Sources, locale: Locale): PreparedReply => {
    const from = startOfDay(addDays(clock.today(), -HALF_YEAR_DAYS), clock.utcOffset);
    const content = `${contentOf(sources)} ${from}`;
    const known = kept[locale].find(sources, content);
    if (known) return known;
    const file = calendarFile(entriesOf(sources, from), locale, clock.now());
    const reply = new PreparedReply(file, constants.Z_DEFAULT_COMPRESSION, TYPE).shrink();
    return kept[locale].keep(sources, content, reply);
  };
}
