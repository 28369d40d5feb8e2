import type { ImportProblem } from '@portal/contract/imports';
import { addDays, HOUR, instantAt, mondayOf, toIso, weekdayOf } from '@portal/contract/time';
import type { Day } from '@portal/contract/time';
import type { Semester } from '../../academics';
import type { ImportJob } from '../../imports';
import { MAX_LESSON_LENGTH } from '../studentLessons';
import { WEEKDAYS, type Row } from './columns';
import type { Group } from './rowGroups';

const WEEKDAY_NAMES = Object.keys(WEEKDAYS);

/** One time at which a row's lesson is held. */
export interface Occasion {
  day: Day;
  start: string;
  end: string;
  /** Of a weekly row: the semester, and the Monday that tells its lessons apart. */
  weekly?: { semester: number; monday: Day };
}

type Reading = Occasion[] | ImportProblem;

/** Week 1, which is odd, is the week of the semester's first working day. */
function weeklyDays({ start, end }: Semester, weekday: number, weeks: Row['weeks']): Day[] {
  const days = [];
  const firstMonday = mondayOf(addDays(start, weekdayOf(start) === 7 ? 1 : 0));
  const step = weeks === 'odd' || weeks === 'even' ? 14 : 7;
  let day = addDays(firstMonday, weekday - 1 + (weeks === 'even' ? 7 : 0));
  for (; day <= end; day = addDays(day, step)) if (day >= start) days.push(day);
  return days;
}

/** Tells when a row's lessons are held, or what is wrong with it. Like rows share the answer. */
export function occasionReader(job: ImportJob, semesters: ReadonlyMap<string, Semester[]>) {
  const { clock } = job.portal;
  const today = clock.today();
  const { from = '', to = '9999' } = job.options;
  const known = new Map<string, Reading>();

  const remember = (key: string, read: () => Reading): Reading =>
    known.get(key) ?? (known.set(key, read()).get(key) as Reading);

  const at = (day: Day, time: string) => instantAt(day, time, clock.utcOffset);
  const occasion = (row: Row, day: Day, endDay = day): Occasion => ({
    day,
    start: toIso(at(day, row.start)),
    end: toIso(at(endDay, row.end)),
  });

  function lengthProblem(row: Row, day: Day, endDay = day): ImportProblem | undefined {
    const length = at(endDay, row.end) - at(day, row.start);
    if (length > 0 && length <= MAX_LESSON_LENGTH) return undefined;
    const cause =
      length > 0
        ? `the lesson lasts over ${MAX_LESSON_LENGTH / HOUR} hours`
        : `the end, ${row.end}, is not after the start, ${row.start}`;
    return { column: length > 0 ? 'endDate' : 'end', cause };
  }

  function readDated(row: Row, date: Day): Reading {
    const weekday = WEEKDAY_NAMES[weekdayOf(date) - 1];
    if (row.weekday && row.weekday !== weekday) {
      return { column: 'weekday', cause: `${date} is a ${weekday}, not a ${row.weekday}` };
    }
    const endDay = row.endDate ?? date;
    return lengthProblem(row, date, endDay) ?? [occasion(row, date, endDay)];
  }

  function readWeekly(row: Row, weekday: string, semester: Semester): Reading {
    if (row.endDate) {
      return { column: 'endDate', cause: 'a weekly row runs to the end of its semester' };
    }
    return (
      lengthProblem(row, semester.start) ??
      weeklyDays(semester, WEEKDAY_NAMES.indexOf(weekday) + 1, row.weeks)
        .filter((day) => day >= from && day <= to)
        .map((day) => ({
          ...occasion(row, day),
          weekly: { semester: semester.number, monday: mondayOf(day) },
        }))
    );
  }

  return (row: Row, group: Group): Reading => {
    const { date, weekday, start, end, endDate } = row;
    const key = `${start} ${end} ${weekday} ${endDate}`;
    if (date) return remember(`${key} ${date}`, () => readDated(row, date));
    if (!weekday) return { column: 'date', cause: 'it has neither a date nor a weekday' };
    // Such a row is more likely under a merged date cell than meant for every week.
    if (date === null && row.weeks === undefined) {
      return { column: 'date', cause: 'the cell is empty; a weekly row here needs "weeks"' };
    }
    const semester = semesters
      .get(group.id)
      ?.find((each) => (row.semester ? each.number === row.semester : each.end >= (from || today)));
    if (!semester) {
      const which = row.semester ? `semester ${row.semester}` : 'current or coming semester';
      const cause = `a weekly row needs dates, and ${group.name} has none for its ${which}; import semesters first`;
      return { column: 'weekday', cause };
    }
    const term = `${semester.number} ${semester.start} ${semester.end}`;
    return remember(`${key} ${row.weeks} ${term}`, () => readWeekly(row, weekday, semester));
  };
}
