import { and, eq, isNotNull } from 'drizzle-orm';
import { subjectById } from '../academics';
import { tellStudents } from '../live';
import { notify } from '../notifications';
import type { Tx } from '../platform/database/types';
import { conflict, invalid } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { voidAttempt } from '../quizzes';
import { scheduleExam } from '../timetable';
import { withoutPhoto } from './missingPhotos';
import { noticeOf, type News } from './notices';
import { seatRetakers } from './retakeSeats';
import { standingsAt } from './sittings';
import { endOf } from './standing';
import { exams, sittings, type StoredExam } from './tables';

export const MAX_DURATION_SEC = 12 * 60 * 60;

/** What a new exam is, unless the office says otherwise. */
export const PAPER_EXAM = {
  room: '',
  questionSetId: null,
  recheckEverySec: null,
  isRetake: false,
  mockUntil: null,
  cancelled: false,
  releasedAt: null,
};

const FIXED_ONCE_BEGUN = ['startsAt', 'durationSec', 'questionSetId', 'mockUntil'] as const;

async function checkChange(portal: Portal, tx: Tx, before: StoredExam, exam: StoredExam) {
  if (before.releasedAt) throw conflict('exam_released', 'Its results have been released.');
  const begun = await tx
    .select({ testId: sittings.testId })
    .from(sittings)
    .where(and(eq(sittings.examId, exam.id), isNotNull(sittings.testId)));
  const restored = before.cancelled && !exam.cancelled;
  const altered = FIXED_ONCE_BEGUN.some((field) => before[field] !== exam[field]);
  if (begun.length > 0 && (altered || restored)) {
    throw conflict(
      'exam_begun',
      'Students have begun it. Grant time, or cancel it and add another.',
    );
  }
  if (!exam.cancelled) return;
  for (const { testId } of begun) await voidAttempt(portal, tx, testId as string);
  await tx
    .update(sittings)
    .set({ recheckAt: null, pausedUntil: null })
    .where(eq(sittings.examId, exam.id));
}

function newsOf(exam: StoredExam, before: StoredExam | undefined): News | undefined {
  if (!before) return 'scheduled';
  if (exam.cancelled !== before.cancelled) return exam.cancelled ? 'cancelled' : 'scheduled';
  const shown = (it: StoredExam) => [it.startsAt, endOf(it), it.room, !it.questionSetId].join();
  return exam.cancelled || shown(exam) === shown(before) ? undefined : 'changed';
}

/** Stores a new or changed exam, puts it in its students' timetables and tells them. */
export async function saveExam(portal: Portal, tx: Tx, exam: StoredExam, before?: StoredExam) {
  const { id: examId, subjectId, startsAt: start, room, cancelled, isRetake, mockUntil } = exam;
  if (mockUntil && (!exam.questionSetId || isRetake || mockUntil <= start)) {
    throw invalid(
      'mockUntil: a mock exam has questions, is no retake, and closes after its start.',
    );
  }
  const { name } = await subjectById(tx, subjectId);
  if (before) await checkChange(portal, tx, before, exam);
  await tx.insert(exams).values(exam).onConflictDoUpdate({ target: exams.id, set: exam });
  const newcomers = isRetake && !cancelled ? await seatRetakers(portal, tx, exam) : [];
  const everyone = [...(await standingsAt(tx, exam)).keys()];
  if (!mockUntil) {
    const studentIds = isRetake ? everyone : null;
    const end = endOf(exam);
    await scheduleExam(portal, tx, { examId, subjectId, studentIds, start, end, room, cancelled });
  }
  await tellStudents(portal, tx, everyone, 'exams');

  const now = portal.clock.iso();
  if (endOf(exam) <= now && (!before || endOf(before) <= now)) return;
  const news = newsOf(exam, before);
  const earlier = everyone.filter((id) => !newcomers.includes(id));
  const unknown = exam.questionSetId && !cancelled ? await withoutPhoto(tx, everyone) : [];
  const tell = (what: News, ids: string[]) => noticeOf(portal, what, exam, name, ids);
  await notify(portal, tx, [
    ...(news ? [tell(news, earlier)] : []),
    tell('scheduled', newcomers),
    tell(
      'noPhoto',
      unknown.map(({ id }) => id),
    ),
  ]);
}
