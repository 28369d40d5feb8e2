import { and, between, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { addDays, mondayOf, type Day } from '@portal/contract/time';
import { subjects } from '../../academics';
import { isAnyOf } from '../../platform/database/queries';
import type { Db } from '../../platform/database/types';
import { lessons, type StoredLesson } from '../tables';
import type { Span } from './plan';

/** The groups' lessons that the file could mean or leave out. */
export const lessonsInReach = (
  db: Db,
  groupIds: readonly string[],
  { first, last }: Span,
  sourceIds: readonly string[],
): Promise<StoredLesson[]> =>
  db
    .select()
    .from(lessons)
    .where(
      and(
        isAnyOf(lessons.groupId, groupIds),
        isNull(lessons.examId),
        or(
          between(lessons.start, first, last),
          between(sql`(${lessons.source} ->> 'start') collate "C"`, first, last),
          isAnyOf(lessons.sourceId, sourceIds),
        ),
      ),
    )
    .orderBy(lessons.start, lessons.id);

/**
 * Tells how a new lesson stands to what students have seen. Their semester's first timetable is no
 * news; further weeks are; a lesson within the weeks that they had is also marked as added.
 */
export async function noveltyFinder(db: Db, groupIds: readonly string[], utcOffset: number) {
  const dayBy = (pick: 'min' | 'max') =>
    sql<Day>`to_char(${sql.raw(pick)}(${lessons.start}) at time zone 'UTC'
      + ${utcOffset}::int * interval '1 millisecond', 'YYYY-MM-DD')`;
  const { groupId, semester } = subjects;
  const rows = await db
    .select({ groupId, semester, first: dayBy('min'), last: dayBy('max') })
    .from(lessons)
    .innerJoin(subjects, eq(subjects.id, lessons.subjectId))
    .where(and(isAnyOf(lessons.groupId, groupIds), isNotNull(lessons.source)))
    .groupBy(groupId, semester);
  const seen = new Map(
    rows.map((row) => [
      `${row.groupId} ${row.semester}`,
      { from: mondayOf(row.first), to: addDays(mondayOf(row.last), 6) },
    ]),
  );
  return (subject: { groupId: string; semester: number }, day: Day) => {
    const weeks = seen.get(`${subject.groupId} ${subject.semester}`);
    if (!weeks) return 'first';
    return day >= weeks.from && day <= weeks.to ? 'added' : 'further';
  };
}
