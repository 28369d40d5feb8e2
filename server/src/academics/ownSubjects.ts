import { sql } from 'drizzle-orm';
import { listParameter } from '../platform/database/queries';
import { perPortal, type Portal } from '../platform/portal';
import { memberships } from './membership';
import { takes } from './subjects';
import { subjects, type Subject } from './tables';

// Many reads start from the student's subjects, so they cost one prepared statement.
const offeredOf = perPortal(({ db }) =>
  db
    .select()
    .from(subjects)
    .where(sql`${subjects.groupId} = any(${listParameter('groupIds')})`)
    .prepare('subjects_of_groups'),
);

/** The subjects that are the student's now, of every semester. Not for use in a transaction. */
export async function ownSubjects(portal: Portal, studentId: string): Promise<Subject[]> {
  const { enrolments, groupIds } = await memberships(portal).get(studentId);
  const at = portal.clock.iso();
  const offered = await offeredOf(portal).execute({ groupIds });
  return offered.filter((subject) => takes(enrolments, subject, at));
}
