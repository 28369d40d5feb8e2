import { and, between, eq, isNotNull, not } from 'drizzle-orm';
import { DAY, toIso } from '@portal/contract/time';
import { students, subjects } from '../academics';
import { hasUsablePhoto } from '../faces';
import { notify } from '../notifications';
import { isAnyOf } from '../platform/database/queries';
import type { Db } from '../platform/database/types';
import type { Portal } from '../platform/portal';
import { noticeOf } from './notices';
import { standingsAt } from './sittings';
import { exams } from './tables';

const DAYS_AHEAD = 14;

export const withoutPhoto = (db: Db, studentIds: readonly string[]) =>
  db
    .select({ id: students.id, studentNo: students.studentNo, fullName: students.fullName })
    .from(students)
    .where(and(isAnyOf(students.id, studentIds), not(hasUsablePhoto(students.id))))
    .orderBy(students.key);

/** The next two weeks' online exams that have students whom the face check could not recognise. */
export async function examsLackingPhotos({ db, clock }: Portal) {
  const soon = between(exams.startsAt, clock.iso(), toIso(clock.now() + DAYS_AHEAD * DAY));
  const coming = await db
    .select({ exam: exams, subjectName: subjects.name })
    .from(exams)
    .innerJoin(subjects, eq(subjects.id, exams.subjectId))
    .where(and(soon, isNotNull(exams.questionSetId), not(exams.cancelled)))
    .orderBy(exams.startsAt);
  const lacking = [];
  for (const each of coming) {
    const missing = await withoutPhoto(db, [...(await standingsAt(db, each.exam)).keys()]);
    if (missing.length > 0) lacking.push({ ...each, students: missing });
  }
  return lacking;
}

/** For those who joined, or whose photo was replaced, after their exam was scheduled. */
export async function warnOfMissingPhotos(portal: Portal): Promise<void> {
  const notices = (await examsLackingPhotos(portal)).map(({ exam, subjectName, students }) => {
    const ids = students.map(({ id }) => id);
    return noticeOf(portal, 'noPhoto', exam, subjectName, ids);
  });
  await portal.transaction((tx) => notify(portal, tx, notices));
}
