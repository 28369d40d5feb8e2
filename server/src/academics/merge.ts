import { and, eq, inArray, sql } from 'drizzle-orm';
import { nameKey } from '../imports';
import type { Tx } from '../platform/database/types';
import { conflict, invalid } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { announceGroups, subjectsMerging } from './changes';
import { subjectsOfGroups } from './subjects';
import { subjects, subjectSpellings, type Subject } from './tables';

const UNIQUE_VIOLATION = '23505';

/** Asks the database which columns refer to a subject, so that no feature's rows are forgotten. */
async function repoint(tx: Tx, from: Subject, into: Subject): Promise<void> {
  const { rows } = await tx.execute<{ owner: string; field: string }>(sql`
    select conrelid::regclass::text as owner, quote_ident(attname) as field
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confrelid = 'subjects'::regclass`);
  for (const { owner, field } of rows) {
    try {
      await tx.execute(sql`
        update ${sql.raw(owner)} set ${sql.raw(field)} = ${into.id}
        where ${sql.raw(field)} = ${from.id}`);
    } catch (error) {
      if ((error as { cause?: { code?: string } }).cause?.code !== UNIQUE_VIOLATION) throw error;
      const what = `"${from.name}" and "${into.name}" both have ${owner.replaceAll('_', ' ')}`;
      throw conflict('merge_conflict', `${what} that cannot stand together. Settle those first.`);
    }
  }
}

async function absorb(portal: Portal, tx: Tx, from: Subject, into: Subject): Promise<void> {
  // Holds off new rows for the subject that is going.
  await tx.select().from(subjects).where(eq(subjects.id, from.id)).for('update');
  await portal.events.emit(tx, subjectsMerging, { from, into });
  await repoint(tx, from, into);
  await tx.delete(subjects).where(eq(subjects.id, from.id));
  await tx
    .update(subjects)
    .set({
      credits: into.credits ?? from.credits,
      classroomHours: into.classroomHours ?? from.classroomHours,
    })
    .where(eq(subjects.id, into.id));
}

/** Gives a subject another name or semester, joining the subject that is already there. */
export async function moveSubject(
  portal: Portal,
  tx: Tx,
  subject: Subject,
  { name = subject.name, semester = subject.semester }: { name?: string; semester?: number },
): Promise<void> {
  const key = nameKey(name);
  const there = (await subjectsOfGroups(tx, [subject.groupId])).find(
    (each) => each.key === key && each.semester === semester && each.id !== subject.id,
  );
  if (there) await absorb(portal, tx, subject, there);
  else await tx.update(subjects).set({ name, key, semester }).where(eq(subjects.id, subject.id));
}

/** Later imports of the wrong name land on the right one, in any of the group's semesters. */
async function correctSpelling(portal: Portal, tx: Tx, wrong: Subject, { name }: Subject) {
  const { groupId, key } = wrong;
  const inGroup = eq(subjectSpellings.groupId, groupId);
  const earlier = await tx.select().from(subjectSpellings).where(inGroup);
  const chained = earlier.filter((each) => nameKey(each.name) === key).map((each) => each.key);
  await tx
    .update(subjectSpellings)
    .set({ name })
    .where(and(inGroup, inArray(subjectSpellings.key, chained)));
  await tx.insert(subjectSpellings).values({ groupId, key, name });
  for (const other of await subjectsOfGroups(tx, [groupId])) {
    if (other.key === key) await moveSubject(portal, tx, other, { name });
  }
}

export async function mergeSubjects(portal: Portal, tx: Tx, wrong: Subject, right: Subject) {
  if (wrong.id === right.id) throw invalid('A subject cannot be merged into itself.');
  if (wrong.groupId !== right.groupId) throw invalid('The two subjects are of different groups.');
  if (wrong.semester !== right.semester && wrong.key !== right.key) {
    throw invalid('The two subjects differ in semester as well as in name.');
  }
  await absorb(portal, tx, wrong, right);
  if (wrong.key !== right.key) await correctSpelling(portal, tx, wrong, right);
  await announceGroups(portal, tx, [right.groupId]);
}
