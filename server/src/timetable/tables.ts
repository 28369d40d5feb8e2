import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { Lesson, LessonType, PreviousValues } from '@portal/contract/timetable';
import { groupReference, subjectReference } from '../academics';
import { instant, primaryId } from '../platform/database/columns';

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
    previous: jsonb().$type<PreviousValues>(),
  },
  (table) => [index().on(table.groupId, table.start)],
);
