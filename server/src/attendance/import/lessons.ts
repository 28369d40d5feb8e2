import { and, eq, ne, or } from 'drizzle-orm';
import type { ImportProblem } from '@portal/contract/imports';
import { instantAt, toIso } from '@portal/contract/time';
import { enrolmentsOfStudents, subjectSpeller } from '../../academics';
import { refuseOn } from '../../imports';
import { isAnyOf } from '../../platform/database/queries';
import type { Db } from '../../platform/database/types';
import { groupBy } from '../../platform/groupBy';
import { lessons } from '../../timetable';
import { isLessonOf, selectTaught, type Taught } from '../rosters';
import { marks } from '../tables';
import type { StudentRow } from './students';

type TimedRow = StudentRow & { start: string };
type Candidates = (row: TimedRow) => Taught[];

const distinct = <Item>(items: Item[]) => [...new Set(items)];

/** The student's lessons at the row's time, and those that would be but for a transfer's date. */
async function timetabled(db: Db, rows: readonly TimedRow[]) {
  const enrolments = await enrolmentsOfStudents(db, distinct(rows.map((row) => row.studentId)));
  const groupIds = distinct([...enrolments.values()].flat().map(({ groupId }) => groupId));
  const held = await selectTaught(
    db,
    and(
      isAnyOf(lessons.groupId, groupIds),
      isAnyOf(lessons.start, distinct(rows.map(({ start }) => start))),
      ne(lessons.type, 'exam'),
    ),
  );
  const bySlot = groupBy(held, ({ groupId, start }) => `${groupId} ${start}`);
  const among =
    (undated: boolean): Candidates =>
    ({ studentId, start }) => {
      const dated = enrolments.get(studentId) ?? [];
      const own = undated ? dated.map((each) => ({ ...each, startsAt: null })) : dated;
      return distinct(own.map(({ groupId }) => groupId))
        .flatMap((groupId) => bySlot.get(`${groupId} ${start}`) ?? [])
        .filter((lesson) => isLessonOf(own, lesson));
    };
  return { own: among(false), beforeTransfer: among(true), groupIds };
}

/** The lessons that carry the student's mark for the row's time, wherever they are now. */
async function markedBefore(db: Db, rows: readonly TimedRow[]): Promise<Candidates> {
  const starts = distinct(rows.map(({ start }) => start));
  const stored = await db
    .select({ studentId: marks.studentId, lessonId: marks.lessonId, heldAt: marks.heldAt })
    .from(marks)
    .innerJoin(lessons, eq(lessons.id, marks.lessonId))
    .where(
      and(
        isAnyOf(marks.studentId, distinct(rows.map(({ studentId }) => studentId))),
        or(isAnyOf(marks.heldAt, starts), isAnyOf(lessons.start, starts)),
      ),
    );
  const ids = distinct(stored.map(({ lessonId }) => lessonId));
  const lessonById = new Map(
    (await selectTaught(db, isAnyOf(lessons.id, ids))).map((lesson) => [lesson.id, lesson]),
  );
  const byStudent = groupBy(stored, ({ studentId }) => studentId);
  return ({ studentId, start }) =>
    (byStudent.get(studentId) ?? []).flatMap(({ lessonId, heldAt }) => {
      const lesson = lessonById.get(lessonId);
      return lesson && (heldAt === start || lesson.start === start) ? [lesson] : [];
    });
}

const namesOf = (held: Taught[]) => held.map(({ subject }) => `"${subject.name}"`).join(' and ');

function problemWith({ row }: TimedRow, matches: Taught[], own: Taught[]): ImportProblem {
  const student = `student ${row.studentNo ?? row.studentName ?? row.hemisId}`;
  const when = `on ${row.date} at ${row.start}`;
  if (matches.length > 1) {
    const remedy = row.subject ? 'cancel one, or mark it through the API' : 'name the subject';
    const cause = `${student} has ${matches.length} lessons ${when}, ${namesOf(matches)}; ${remedy}`;
    return { row: row.row, column: 'subject', cause };
  }
  if (own.length > 0) {
    const cause = `the lesson of ${student} ${when} is ${namesOf(own)}, not "${row.subject}"`;
    return { row: row.row, column: 'subject', cause };
  }
  const cause = `${student} has no lesson ${when}; check the time, or import the timetable first`;
  return { row: row.row, column: 'start', cause };
}

/** Finds each row's one lesson. A row with none, or with two, refuses the file. */
export async function withLessons(db: Db, given: readonly StudentRow[], utcOffset: number) {
  const rows = given.map(({ row, studentId }) => ({
    row,
    studentId,
    start: toIso(instantAt(row.date, row.start, utcOffset)),
  }));
  const { own, beforeTransfer, groupIds } = await timetabled(db, rows);
  const spell = await subjectSpeller(db, groupIds);
  const fitting = (candidates: Taught[], { row: { subject: name } }: TimedRow) =>
    candidates.filter(({ groupId, subject }) => !name || spell(groupId, name).key === subject.key);
  const strays = rows.filter((row) => fitting(own(row), row).length === 0);
  const searches = [own, await markedBefore(db, strays), beforeTransfer];

  const matched: (StudentRow & { lesson: Taught })[] = [];
  const skippedRows: ImportProblem[] = [];
  const problems: ImportProblem[] = [];
  for (const row of rows) {
    const matches = searches.reduce<Taught[]>(
      (found, search) => (found.length > 0 ? found : fitting(search(row), row)),
      [],
    );
    const held = matches.filter(({ status }) => status !== 'cancelled');
    if (held.length === 1) matched.push({ ...row, lesson: held[0] as Taught });
    else if (held.length === 0 && matches.length > 0) {
      skippedRows.push({ row: row.row.row, cause: 'the lesson was cancelled' });
    } else problems.push(problemWith(row, held, own(row)));
  }
  refuseOn(problems);
  return { matched, skippedRows };
}
