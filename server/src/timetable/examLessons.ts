import { eq } from 'drizzle-orm';
import { subjectById } from '../academics';
import type { Tx } from '../platform/database/types';
import type { Portal } from '../platform/portal';
import { Changes } from './changes';
import { newLesson, revise } from './revisions';
import { lessons } from './tables';

export interface ExamSitting {
  examId: string;
  subjectId: string;
  /** Some of those who study or have studied with the subject's group; null for all who take it. */
  studentIds: readonly string[] | null;
  start: string;
  end: string;
  room: string | null;
  cancelled: boolean;
}

/** Puts an exam in its students' timetables, or brings it up to date. Exams notify for themselves. */
export async function scheduleExam(portal: Portal, tx: Tx, exam: ExamSitting): Promise<void> {
  const { examId, subjectId, start, end } = exam;
  const { groupId } = await subjectById(tx, subjectId);
  const [stored] = await tx.select().from(lessons).where(eq(lessons.examId, examId)).for('update');
  const fields = {
    groupId,
    subjectId,
    examId,
    start,
    end,
    room: exam.room ?? '',
    building: '',
    teacherName: '',
    type: 'exam' as const,
    status: exam.cancelled ? ('cancelled' as const) : ('scheduled' as const),
    studentIds: exam.studentIds && [...exam.studentIds].sort(),
  };
  const changes = new Changes(portal, tx);
  if (stored) changes.update(stored, revise(stored, fields), { quietly: true });
  else changes.create(newLesson(fields), { quietly: true });
  await changes.publish();
}
