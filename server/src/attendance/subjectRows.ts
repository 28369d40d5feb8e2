import {
  excuseCovers,
  type AttendanceRecord,
  type Excuse,
  type HeldLesson,
} from '@portal/contract/attendance';
import type { Subject } from '../academics';
import { groupBy } from '../platform/groupBy';
import type { Portal } from '../platform/portal';
import type { StudentLesson } from '../timetable';
import { hoursOf, rulesOf } from './rules';
import type { Mark } from './tables';
import type { SubjectRows } from './totals';

const USUAL_LESSON_HOURS = 2;

/** What is known of one student in one semester. */
export interface Ledger {
  /** The counted lessons, by start. */
  lessons: readonly StudentLesson[];
  /** The subjects that the student takes now, with or without lessons. */
  taken: readonly Subject[];
  /** A plain "present" needs no more than that word. */
  markOf(lessonId: string): Mark | 'present' | undefined;
  /** Newest first. */
  excuses: readonly Excuse[];
}

/** A lesson that was moved after it was marked stays covered by an excuse for its first day. */
function excuseFor({ clock }: Portal, ledger: Ledger, lessonId: string, ...instants: string[]) {
  if (ledger.excuses.length === 0) return undefined;
  const days = [...new Set(instants)].map((instant) => clock.dayAt(instant));
  const covering = ledger.excuses.filter((excuse) =>
    days.some((day) => excuseCovers(excuse, lessonId, day)),
  );
  const inState = (state: Excuse['state']) => covering.find((each) => each.state === state);
  return inState('accepted') ?? inState('waiting') ?? covering[0];
}

function recordOf(portal: Portal, ledger: Ledger, held: HeldLesson, mark: Mark): AttendanceRecord {
  const { lessonId, start, type } = held;
  const { status } = mark;
  const isAbsent = status === 'absent';
  const excuse = isAbsent ? excuseFor(portal, ledger, lessonId, start, mark.heldAt) : undefined;
  const accepted = excuse?.state === 'accepted' ? excuse : undefined;
  return {
    lessonId,
    start,
    type,
    hours: mark.hours ?? held.hours,
    status,
    excused: isAbsent && Boolean(accepted ?? mark.excusedBy),
    reason: mark.reason ?? (accepted?.text || null),
    reasonCategory: mark.reasonCategory ?? accepted?.category,
    minutesLate: mark.minutesLate ?? undefined,
    excuseId: excuse?.id,
  };
}

function rowsOfSubject(portal: Portal, ledger: Ledger, lessons: readonly StudentLesson[]) {
  const rules = rulesOf(portal);
  const now = portal.clock.now();
  const records: AttendanceRecord[] = [];
  const unmarked: HeldLesson[] = [];
  let longest = 0;
  let longestAhead = 0;
  for (const lesson of lessons) {
    const { id: lessonId, start, type } = lesson;
    const hours = hoursOf(lesson, rules);
    const mark = ledger.markOf(lessonId);
    longest = Math.max(longest, hours);
    if (mark === 'present') {
      records.push({ lessonId, start, type, hours, status: mark, excused: false, reason: null });
    } else if (mark) {
      records.push(recordOf(portal, ledger, { lessonId, start, type, hours }, mark));
    } else if (lesson.endsAt <= now) {
      const excuseId = excuseFor(portal, ledger, lessonId, start)?.id;
      unmarked.push({ lessonId, start, type, hours, excuseId });
    } else {
      longestAhead = Math.max(longestAhead, hours);
    }
  }
  return { records, unmarked, lessonHours: longestAhead || longest || USUAL_LESSON_HOURS };
}

/** A subject is one across the groups in which the student has taken it, so hours carry over. */
export function subjectRowsOf(portal: Portal, ledger: Ledger): SubjectRows[] {
  const lessonsByKey = groupBy(ledger.lessons, ({ subject }) => subject.key);
  const latestFirst = new Set([
    ...ledger.taken,
    ...ledger.lessons.map(({ subject }) => subject).reverse(),
  ]);
  return [...groupBy(latestFirst, ({ key }) => key)].map(([key, versions]) => {
    const { id, name } = versions[0] as Subject;
    return {
      subjectId: id,
      subjectName: name,
      formerSubjectIds: [...new Set(versions.map((each) => each.id))].slice(1),
      classroomHours: versions.find((each) => each.classroomHours)?.classroomHours ?? null,
      ...rowsOfSubject(portal, ledger, lessonsByKey.get(key) ?? []),
    };
  });
}
