import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import type { ExamEvent } from '@portal/contract/exams';
import { studentReference, subjectReference } from '../academics';
import { instant, primaryId } from '../platform/database/columns';
import { attempts, questionSetReference } from '../quizzes';

export const exams = pgTable(
  'exams',
  {
    id: primaryId(),
    subjectId: subjectReference(),
    startsAt: instant().notNull(),
    durationSec: integer().notNull(),
    room: text().notNull(),
    /** Null for an exam on paper. */
    questionSetId: questionSetReference(),
    /** The mean time between re-checks; null leaves it to the exam's length. */
    recheckEverySec: integer(),
    isRetake: boolean().notNull(),
    /** Makes it a mock exam, which may be started at any time until then. */
    mockUntil: instant(),
    cancelled: boolean().notNull(),
    releasedAt: instant(),
  },
  (table) => [index().on(table.subjectId), index().on(table.startsAt)],
);
export type StoredExam = typeof exams.$inferSelect;

const sittingKey = () => ({
  examId: text()
    .notNull()
    .references(() => exams.id),
  studentId: studentReference(),
});

/** One student at one exam. It is made when there is first something to store. */
export const sittings = pgTable(
  'exam_sittings',
  {
    ...sittingKey(),
    testId: text().references(() => attempts.id),
    /** The sign-in that last passed a face check. */
    sessionId: text(),
    /** Of the check before the start, then of the current re-check. */
    failures: integer().notNull().default(0),
    grantedSec: integer().notNull().default(0),
    /** The server's own delay in face checks, and the instant up to which it has been counted. */
    delayMs: integer().notNull().default(0),
    delayCountedTo: instant(),
    /** Never sent to the app, so that nobody can step in just for it. */
    recheckAt: instant(),
    pausedUntil: instant(),
    flags: integer().notNull().default(0),
    voided: boolean().notNull().default(false),
    /** Entered by the office. It stands above the attempt's own. */
    score: doublePrecision(),
    /** The grade that a retake's result replaced, which voiding puts back. */
    gradeBefore: doublePrecision(),
  },
  (table) => [
    primaryKey({ columns: [table.examId, table.studentId] }),
    index().on(table.studentId),
    index('exam_sittings_recheck')
      .on(table.recheckAt)
      .where(sql`${table.recheckAt} is not null`),
    index('exam_sittings_paused')
      .on(table.pausedUntil)
      .where(sql`${table.pausedUntil} is not null`),
  ],
);
export type Sitting = typeof sittings.$inferSelect;

export type LogKind =
  | ExamEvent['kind']
  | 'faceCheck'
  | 'deviceRefused'
  | 'locked'
  | 'unlocked'
  | 'recheckDue'
  | 'flagged'
  | 'timeGranted'
  | 'scoreEntered'
  | 'voided';

export const examLog = pgTable(
  'exam_log',
  {
    /** A face check's is its prompt's, by which a request that is sent again finds its verdict. */
    id: primaryId(),
    ...sittingKey(),
    position: integer().generatedAlwaysAsIdentity(),
    at: instant().notNull(),
    kind: text().$type<LogKind>().notNull(),
    details: jsonb().$type<Record<string, unknown>>().notNull(),
    /** The addresses of a failed check's frames, for as long as they are kept. */
    frames: text().array(),
  },
  (table) => [
    index().on(table.examId, table.studentId),
    index('exam_log_frames')
      .on(table.at)
      .where(sql`${table.frames} is not null`),
  ],
);
