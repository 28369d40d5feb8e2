import { eq } from 'drizzle-orm';
import type { Lesson } from '@portal/contract/timetable';
import { attends, enrolmentsOfStudents, subjects, type Subject } from '../academics';
import { isAnyOf } from '../platform/database/queries';
import type { Portal } from '../platform/portal';
import { lessons } from './tables';

export interface StudentLesson {
  lesson: Lesson;
  subject: Subject;
}

/** Every lesson that is or was the student's, by start. */
export async function lessonsOfStudent(
  { db }: Portal,
  studentId: string,
): Promise<StudentLesson[]> {
  const enrolments = (await enrolmentsOfStudents(db, [studentId])).get(studentId) ?? [];
  const groupIds = enrolments.map(({ groupId }) => groupId);
  const rows = await db
    .select({ lesson: lessons, subject: subjects })
    .from(lessons)
    .innerJoin(subjects, eq(subjects.id, lessons.subjectId))
    .where(isAnyOf(lessons.groupId, groupIds))
    .orderBy(lessons.start, lessons.id);
  return rows
    .filter(({ lesson, subject }) =>
      attends(enrolments, { subject, subgroup: lesson.subgroup, at: lesson.start }),
    )
    .map(({ lesson, subject }) => ({
      lesson: { ...lesson, subjectName: subject.name, previous: lesson.previous ?? undefined },
      subject,
    }));
}
