import { and, eq } from 'drizzle-orm';
import type { Attendance, Excuse } from '@portal/contract/attendance';
import { attends, memberships, type Subject } from '../academics';
import { isAnyOf } from '../platform/database/queries';
import { found } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { lessonsOfStudent, type StudentLesson } from '../timetable';
import { asStudentLesson, selectMarkedLessons } from './queries';
import { isCounted, rulesOf } from './rules';
import { studentFactsOf } from './studentFacts';
import { subjectRowsOf, type Ledger } from './subjectRows';
import { marks } from './tables';
import { totalAttendance } from './totals';

/** The student's lessons, and the marked ones that an enrolment or a move has taken from them. */
async function withMarkedLessons(
  { db }: Portal,
  studentId: string,
  own: readonly StudentLesson[],
  markedIds: ReadonlySet<string>,
): Promise<readonly StudentLesson[]> {
  const ownMarked = own.reduce((count, { id }) => count + Number(markedIds.has(id)), 0);
  if (ownMarked === markedIds.size) return own;
  const strayIds = new Set(markedIds);
  for (const { id } of own) strayIds.delete(id);
  const strays = await selectMarkedLessons(
    db,
    and(eq(marks.studentId, studentId), isAnyOf(marks.lessonId, [...strayIds])),
  );
  return [...own, ...strays.map(asStudentLesson)].sort((a, b) => a.startsAt - b.startsAt);
}

/** The ledger of every semester, and the student's place in their group. */
async function loadLedger(portal: Portal, studentId: string) {
  const [{ enrolments }, own, rows] = await Promise.all([
    memberships(portal).get(studentId),
    lessonsOfStudent(portal, studentId),
    studentFactsOf(portal).execute({ studentId, today: portal.clock.today() }),
  ]);
  const facts = found(rows, 'student');
  const { notPresent, excuses, offered, ownSemester, begunSemester } = facts;
  const markedIds = new Set(facts.markedIds?.split(' '));
  const details = new Map(notPresent.map((mark) => [mark.lessonId, mark]));
  const lessons = await withMarkedLessons(portal, studentId, own, markedIds);
  const at = portal.clock.iso();
  const ledger: Ledger = {
    lessons: lessons.filter(isCounted),
    taken: offered.filter((subject) => attends(enrolments, { subject, subgroup: null, at })),
    markOf: (id) => details.get(id) ?? (markedIds.has(id) ? 'present' : undefined),
    excuses,
  };
  const groupId = enrolments.find(({ subject, endsAt }) => !subject && !endsAt)?.groupId;
  return { ledger, groupId, ownSemester, begunSemester };
}
type Loaded = Awaited<ReturnType<typeof loadLedger>>;

const partOf = (ledger: Ledger, isWanted: (subject: Subject) => boolean): Ledger => ({
  ...ledger,
  lessons: ledger.lessons.filter(({ subject }) => isWanted(subject)),
  taken: ledger.taken.filter(isWanted),
});

const totalsOf = (portal: Portal, ledger: Ledger) =>
  totalAttendance(subjectRowsOf(portal, ledger), rulesOf(portal));

/** The latest that has begun in the student's group, by its dates or by its lessons. */
function currentSemester(loaded: Loaded, now: number): number {
  const { ledger, groupId, ownSemester, begunSemester } = loaded;
  const inGroup = ledger.lessons.filter(({ subject }) => subject.groupId === groupId);
  const begun = inGroup.reduce(
    (latest, { startsAt, subject }) =>
      startsAt <= now ? Math.max(latest, subject.semester) : latest,
    begunSemester ?? 0,
  );
  const firstTaken = ledger.taken.map(({ semester }) => semester).sort((a, b) => a - b)[0];
  return begun || (inGroup[0]?.subject.semester ?? ownSemester ?? firstTaken ?? 1);
}

/** Those of the semester's days. The current semester also has all that wait or were sent in it. */
function excusesOfSemester({ clock }: Portal, ledger: Ledger, isCurrent: boolean): Excuse[] {
  const [first, last] = [ledger.lessons[0], ledger.lessons.at(-1)];
  if (!first || !last) return isCurrent ? [...ledger.excuses] : [];
  const [from, to] = [first, last].map(({ start }) => clock.dayAt(start));
  return ledger.excuses.filter(
    (excuse) =>
      (excuse.to >= (from as string) && excuse.from <= (to as string)) ||
      (isCurrent && (excuse.state === 'waiting' || excuse.createdAt >= first.start)),
  );
}

/** A student's whole semester: the current one, unless another is named. */
export async function attendanceOf(
  portal: Portal,
  studentId: string,
  chosen?: number,
): Promise<Attendance> {
  const loaded = await loadLedger(portal, studentId);
  const now = portal.clock.now();
  const current = currentSemester(loaded, now);
  const semester = chosen ?? current;
  const ledger = partOf(loaded.ledger, (subject) => subject.semester === semester);
  const latestMarked = ledger.lessons.findLast(
    ({ id, startsAt }) => startsAt <= now && ledger.markOf(id),
  );
  const semesters = new Set([current]);
  for (const { subject } of loaded.ledger.lessons) semesters.add(subject.semester);
  return {
    semester,
    semesters: [...semesters].sort((a, b) => a - b),
    markedUpTo: latestMarked ? portal.clock.dayAt(latestMarked.start) : null,
    ...totalsOf(portal, ledger),
    excuses: excusesOfSemester(portal, ledger, semester === current),
  };
}

/** Whether unexcused hours bar the student from the subject's final. Not for use in a transaction. */
export async function isBarred(portal: Portal, studentId: string, subjectId: string) {
  const { ledger } = await loadLedger(portal, studentId);
  const isIt = ({ id }: Subject) => id === subjectId;
  const asked = ledger.taken.find(isIt) ?? ledger.lessons.find((it) => isIt(it.subject))?.subject;
  const part = partOf(ledger, (it) => it.key === asked?.key && it.semester === asked.semester);
  return totalsOf(portal, part).subjects.some(({ barred }) => barred);
}
