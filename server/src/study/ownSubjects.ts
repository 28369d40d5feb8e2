import { sql } from 'drizzle-orm';
import {
  attends,
  enrolmentsOfStudents,
  GROUPS_CHANGED,
  semesterFinder,
  STUDENTS_CHANGED,
  subjects,
  type Enrolment,
  type Subject,
} from '../academics';
import { KeyedCache } from '../platform/keyedCache';
import { perPortal, type Portal } from '../platform/portal';

const MAX_CACHED_STUDENTS = 30_000;
const MAX_CACHED_GROUPS = 10_000;

/**
 * A list as one parameter whose length the planner cannot see. Seeing it, PostgreSQL would plan a
 * prepared statement anew on every call.
 */
export const listParameter = (name: string) =>
  sql`(select ${sql.placeholder(name)}::text[])::text[]`;

// Every study request starts from the student's subjects, so they cost one prepared statement.
const sourcesOf = perPortal(({ db, signals }) => {
  const enrolments = new KeyedCache<Enrolment[]>({ max: MAX_CACHED_STUDENTS });
  const calendars = new KeyedCache<Awaited<ReturnType<typeof semesterFinder>>>({
    max: MAX_CACHED_GROUPS,
  });
  signals.on(GROUPS_CHANGED, (groupIds) => calendars.drop(groupIds));
  signals.on(STUDENTS_CHANGED, (studentIds) => {
    enrolments.drop(studentIds);
    // A group with no dates takes its students' semester.
    calendars.drop('all');
  });
  const offered = db
    .select()
    .from(subjects)
    .where(sql`${subjects.groupId} = any(${listParameter('groupIds')})`)
    .prepare('subjects_of_groups');
  return { enrolments, calendars, offered };
});

/** The subjects that are the student's now, of every semester. */
export async function ownSubjects(portal: Portal, studentId: string): Promise<Subject[]> {
  const { enrolments, offered } = sourcesOf(portal);
  const own = await enrolments.get(
    studentId,
    async () => (await enrolmentsOfStudents(portal.db, [studentId])).get(studentId) ?? [],
  );
  const at = portal.clock.iso();
  const all = await offered.execute({ groupIds: own.map(({ groupId }) => groupId) });
  return all.filter((subject) => attends(own, { subject, subgroup: null, at }));
}

export async function semesterOfGroup(portal: Portal, groupId: string): Promise<number> {
  const { calendars } = sourcesOf(portal);
  const semesterOf = await calendars.get(groupId, () => semesterFinder(portal.db, [groupId]));
  return semesterOf(groupId, portal.clock.today());
}
