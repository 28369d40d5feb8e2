import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import type { Holiday, Lesson, LessonType, PreviousValues } from '@portal/contract/timetable';
import { groupReference, studentReference, subjectReference } from '../academics';
import { instant, primaryId } from '../platform/database/columns';

/** What an import or the office says about a lesson. */
export const VALUE_FIELDS = [
  'start',
  'end',
  'room',
  'building',
  'teacherName',
  'type',
  'status',
] as const;
export type LessonValues = Pick<Lesson, (typeof VALUE_FIELDS)[number]>;

/** A lecture that groups share is one row for each group. */
export const lessons = pgTable(
  'lessons',
  {
    id: primaryId(),
    groupId: groupReference(),
    subjectId: subjectReference(),
    subgroup: text(),
    start: instant().notNull(),
    end: instant().notNull(),
    room: text().notNull(),
    building: text().notNull(),
    teacherName: text().notNull(),
    type: text().$type<LessonType>().notNull(),
    status: text().$type<Lesson['status']>().notNull(),
    /** Only a holiday cancels it, so it returns if the holiday goes. */
    cancelledByHoliday: boolean().notNull().default(false),
    previous: jsonb().$type<PreviousValues>(),
    change: text().$type<NonNullable<Lesson['change']>>(),
    /** Counts the changes, for calendar programs. */
    revision: integer().notNull().default(0),
    /** Its id in the file, and the kind of file within which such ids can be compared. */
    sourceId: text(),
    sourceKind: text(),
    /** Its row as last imported, by which a changed row is told from an office edit. */
    source: jsonb().$type<LessonValues>(),
    /** Nobody named its semester, so it follows its group's semester dates. */
    semesterInferred: boolean().notNull().default(false),
    examId: text(),
    /** Set when it is for these students alone, as a retake exam is. */
    studentIds: jsonb().$type<string[]>(),
  },
  (table) => [
    index().on(table.groupId, table.start),
    index().on(table.start),
    uniqueIndex()
      .on(table.examId)
      .where(sql`exam_id is not null`),
  ],
);
export type StoredLesson = typeof lessons.$inferSelect;

export const holidays = pgTable('holidays', {
  date: date().primaryKey(),
  name: jsonb().$type<Holiday['name']>().notNull(),
});

export const calendarFeeds = pgTable('calendar_feeds', {
  studentId: studentReference().primaryKey(),
  token: text().notNull().unique(),
});
