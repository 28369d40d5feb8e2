import { eq } from 'drizzle-orm';
import { z } from 'zod';
import {
  MARK_STATUSES,
  MAX_REASON_LENGTH,
  reasonCategorySchema,
} from '@portal/contract/attendance';
import { nameSchema } from '@portal/contract/common';
import { studentFinder, students } from '../academics';
import { isAnyOf } from '../platform/database/queries';
import type { Db, Tx } from '../platform/database/types';
import { conflict, found, invalid, PortalError } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { lessons } from '../timetable';
import { markLessons } from './marking';
import { viewOf, type MarkUpdate } from './markUpdate';
import { rosterFinder, selectTaught } from './rosters';
import { isCounted } from './rules';
import { marks, registerChanges } from './tables';

const MAX_MARKS = 2000;
export const MAX_MINUTES_LATE = 600;

const entrySchema = z
  .strictObject({
    studentNo: nameSchema,
    status: z.enum([...MARK_STATUSES, 'unmarked']),
    excused: z.boolean().optional(),
    reasonCategory: reasonCategorySchema.nullish(),
    reason: z.string().trim().min(1).max(MAX_REASON_LENGTH).nullish(),
    minutesLate: z.number().int().min(1).max(MAX_MINUTES_LATE).nullish(),
  })
  .refine(({ status, minutesLate }) => !minutesLate || status === 'late', {
    path: ['minutesLate'],
    error: 'goes only with the status "late"',
  });

export const registerUpdateSchema = z.strictObject({
  marks: z.array(entrySchema).max(MAX_MARKS),
  /** Marks as present the lesson's students who are not listed and have no mark yet. */
  othersPresent: z.boolean().default(false),
  markedBy: nameSchema.optional(),
});

async function lessonWithRoster(db: Db, lessonId: string) {
  const lesson = found(await selectTaught(db, eq(lessons.id, lessonId)), 'lesson');
  return { lesson, roster: (await rosterFinder(db, [lesson.groupId]))(lesson) };
}

export async function markRegister(
  portal: Portal,
  tx: Tx,
  lessonId: string,
  given: z.infer<typeof registerUpdateSchema>,
) {
  const { lesson, roster } = await lessonWithRoster(tx, lessonId);
  // Marks can always be removed, so that the lesson can then be deleted.
  const addsMarks = given.othersPresent || given.marks.some(({ status }) => status !== 'unmarked');
  if (addsMarks && !isCounted(lesson)) {
    throw conflict('lesson_not_counted', 'A cancelled lesson or an exam has no register.');
  }
  const studentWith = await studentFinder(
    tx,
    given.marks.map(({ studentNo }) => studentNo),
  );

  return markLessons(portal, tx, {
    source: 'register',
    markedBy: given.markedBy,
    lessons: [lesson],
    updatesFor(_lesson, stored) {
      if (addsMarks && stored.size === 0 && lesson.start > portal.clock.iso()) {
        throw conflict('lesson_not_begun', 'The lesson has not begun.');
      }
      const updates = new Map<string, MarkUpdate>();
      for (const { studentNo, ...update } of given.marks) {
        const id = studentWith(studentNo)?.id ?? '';
        if (!stored.has(id) && !roster.includes(id)) {
          throw new PortalError(422, 'not_in_lesson', `${studentNo} is no student of this lesson.`);
        }
        if (updates.has(id)) throw invalid(`${studentNo} is listed twice.`);
        updates.set(id, { ...update, hours: null });
      }
      for (const id of given.othersPresent ? roster : []) {
        if (!updates.has(id) && !stored.has(id)) updates.set(id, { status: 'present' });
      }
      return updates;
    },
  });
}

export async function registerOf(db: Db, lessonId: string) {
  const { lesson, roster } = await lessonWithRoster(db, lessonId);
  const stored = await db.select().from(marks).where(eq(marks.lessonId, lessonId));
  const markOf = new Map(stored.map((mark) => [mark.studentId, mark]));
  const history = await db
    .select()
    .from(registerChanges)
    .where(eq(registerChanges.lessonId, lessonId))
    .orderBy(registerChanges.id);
  const changes = history.flatMap(({ changes, ...entry }) =>
    changes.map((change) => ({ ...entry, ...change })),
  );
  const everyone = await db
    .select({ id: students.id, studentNo: students.studentNo, fullName: students.fullName })
    .from(students)
    .where(isAnyOf(students.id, [...roster, ...markOf.keys(), ...changes.map((c) => c.studentId)]))
    .orderBy(students.key);
  const numberOf = new Map(everyone.map(({ id, studentNo }) => [id, studentNo]));
  return {
    lessonId,
    subjectName: lesson.subject.name,
    start: lesson.start,
    students: everyone
      .filter(({ id }) => markOf.has(id) || roster.includes(id))
      .map((student) => ({ ...student, mark: viewOf(markOf.get(student.id)) })),
    changes: changes.map((each) => ({ ...each, studentNo: numberOf.get(each.studentId) ?? '' })),
  };
}

export async function refuseDeletingMarked(tx: Tx, lessonIds: readonly string[]): Promise<void> {
  const [mark] = await tx.select().from(marks).where(isAnyOf(marks.lessonId, lessonIds)).limit(1);
  if (!mark) return;
  throw conflict(
    'lesson_marked',
    `Lesson ${mark.lessonId} has attendance marks. Cancel it instead, or remove its marks first.`,
  );
}
