import type { ImportProblem } from '@portal/contract/imports';
import { DAY, dayOf, HOUR, MINUTE, timeOf } from '@portal/contract/time';
import { groupBy } from '../../../platform/groupBy';
import { UnreadableFile } from '../../problems';
import { MAX_ROWS, sheetOf, type Reader } from '../format';
import { readEvent } from './event';
import { lineNamed, splitCalendar } from './lines';
import { occurrencesOf, type Occurrence } from './occurrences';
import { zoneAtOffset } from './times';

const ENDLESS_RULE_REACH = 183 * DAY;
const LONGEST_LESSON = 12 * HOUR;

function whyNoLesson({ allDay, start, end }: Occurrence): string | undefined {
  if (allDay) return 'is an all-day event';
  if (end - start < MINUTE) return 'has no length';
  return end - start > LONGEST_LESSON ? 'lasts over 12 hours' : undefined;
}

/** A row's number is the line on which its event begins. */
export const read: Reader = (bytes, { kind, now, utcOffset }) => {
  if (kind !== 'timetable') {
    throw new UnreadableFile({ cause: 'a calendar can be imported as a timetable only' });
  }
  const calendar = splitCalendar(bytes);
  const zone = lineNamed(calendar.own, 'X-WR-TIMEZONE')?.value || zoneAtOffset(utcOffset);
  const withdrawn = lineNamed(calendar.own, 'METHOD')?.value.toUpperCase() === 'CANCEL';
  const events = calendar.events.map((lines) => readEvent(lines, zone));

  const lessons: Occurrence[] = [];
  const skipped = new Map<number, ImportProblem>();
  for (const related of groupBy(events, ({ uid, row }) => uid || row).values()) {
    for (const each of occurrencesOf(related, { horizon: now + ENDLESS_RULE_REACH, utcOffset })) {
      const { row, summary, end, start } = each;
      if (end < start) throw new UnreadableFile({ row, cause: 'the event ends before it starts' });
      const reason = whyNoLesson(each);
      if (reason) skipped.set(row, { row, cause: `"${summary.slice(0, 80)}" ${reason}` });
      else if (lessons.push(each) > MAX_ROWS) {
        throw new UnreadableFile({ row, cause: `the calendar has over ${MAX_ROWS} lessons` });
      }
    }
  }

  const sheet = sheetOf(
    ['date', 'start', 'endDate', 'end', 'subject', 'room', 'status', 'id'],
    lessons.map(({ row, id, start, end, summary, location, cancelled }) => ({
      row,
      id,
      date: dayOf(start, utcOffset),
      start: timeOf(start, utcOffset),
      endDate: dayOf(end, utcOffset),
      end: timeOf(end, utcOffset),
      subject: summary,
      room: location,
      status: cancelled || withdrawn ? 'cancelled' : 'scheduled',
    })),
  );
  return [{ ...sheet, skipped: [...skipped.values()] }];
};
