import { jsonb, pgTable, primaryKey, real, text } from 'drizzle-orm/pg-core';
import type { PhotoProblem, Pose } from '@portal/contract/faces';
import { studentReference } from '../academics';
import { instant } from '../platform/database/columns';

/** What the models saw in the student's photo. With neither value, they have not looked yet. */
export const faceReferences = pgTable('face_references', {
  studentId: studentReference().primaryKey(),
  photoUrl: text().notNull(),
  descriptor: real().array(),
  problem: text().$type<PhotoProblem>(),
});

/** A student has one prompt at a time for each purpose: practice, or an exam's id. */
export const facePrompts = pgTable(
  'face_prompts',
  {
    studentId: studentReference(),
    purpose: text().notNull(),
    promptId: text().notNull(),
    poses: jsonb().$type<Pose[]>().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.studentId, table.purpose] })],
);
