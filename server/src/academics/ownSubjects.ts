import { sql } from 'drizzle-orm';
import { listParameter } from '../platform/database/queries';
import { KeyedCache } from '../platform/keyedCache';
import { perPortal, type Portal } from '../platform/portal';
import type { Enrolment } from './attends';
import { enrolmentLoader } from './enrolments';
import { STUDENTS_CHANGED } from './students';
import { takes } from './subjects';
import { subjects, type Subject } from './tables';

const MAX_CACHED_STUDENTS = 30_000;

// Many reads start from the student's subjects, so they cost one prepared statement.
const sourcesOf = perPortal(({ db, signals }) => {
  const cache = new KeyedCache<Enrolment[]>({ max: MAX_CACHED_STUDENTS });
  signals.on(STUDENTS_CHANGED, (studentIds) => cache.drop(studentIds));
  const offered = db
    .select()
    .from(subjects)
    .where(sql`${subjects.groupId} = any(${listParameter('groupIds')})`)
    .prepare('subjects_of_groups');
  return { cache, load: enrolmentLoader(db), offered };
});

/** The student's enrolments, past and present. For reads: never call it inside a transaction. */
export function ownEnrolments(portal: Portal, studentId: string): Promise<Enrolment[]> {
  const { cache, load } = sourcesOf(portal);
  return cache.get(studentId, () => load(studentId));
}

/** The subjects that are the student's now, of every semester. Likewise only for reads. */
export async function ownSubjects(portal: Portal, studentId: string): Promise<Subject[]> {
  const own = await ownEnrolments(portal, studentId);
  const groupIds = own.map(({ groupId }) => groupId);
  const at = portal.clock.iso();
  const offered = await sourcesOf(portal).offered.execute({ groupIds });
  return offered.filter((subject) => takes(own, subject, at));
}
