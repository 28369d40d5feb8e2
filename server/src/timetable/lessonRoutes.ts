import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { idParamsSchema, idSchema, nameSchema } from '@portal/contract/common';
import { toIso } from '@portal/contract/time';
import { isAnyOf } from '../platform/database/queries';
import type { Db } from '../platform/database/types';
import { found } from '../platform/errors';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import {
  addLesson,
  deleteLessons,
  editLessons,
  findCopies,
  LESSONS_PER_PAGE,
  listLessons,
  requireGroups,
} from './officeLessons';
import {
  lessonEditSchema,
  newLessonSchema,
  officeLessonsSchema,
  rangeSchema,
  readRange,
} from './schemas';
import { MAX_LESSON_LENGTH } from './studentLessons';
import { lessons } from './tables';
import { writeInTurn } from './writeInTurn';

async function comesAfter(db: Db, id: string) {
  const { start } = found(await db.select().from(lessons).where(eq(lessons.id, id)), 'lesson');
  return sql`(${lessons.start}, ${lessons.id}) > (${start}::timestamptz, ${id})`;
}

export function lessonRoutes(office: Api, portal: Portal): void {
  const response = { 200: officeLessonsSchema };
  const oneOrAllCopies = {
    params: idParamsSchema,
    querystring: z.strictObject({ allGroups: z.stringbool().default(false) }),
    response,
  };

  office.get(
    '/lessons',
    {
      schema: {
        summary: `Lessons by start, ${LESSONS_PER_PAGE} at a time; "after" takes the last id`,
        querystring: rangeSchema.extend({
          group: nameSchema.optional(),
          after: idSchema.optional(),
        }),
        response,
      },
    },
    async ({ query: { group, after, ...range } }) => {
      const { db } = portal;
      const { from, to } = readRange(range);
      const where = and(
        gt(lessons.start, toIso(from - MAX_LESSON_LENGTH)),
        gt(lessons.end, toIso(from)),
        lt(lessons.start, toIso(to)),
        group ? isAnyOf(lessons.groupId, await requireGroups(db, [group])) : undefined,
        after ? await comesAfter(db, after) : undefined,
      );
      return { lessons: await listLessons(db, where) };
    },
  );

  office.post(
    '/lessons',
    {
      schema: { summary: 'Add a lesson for one group or several', body: newLessonSchema, response },
    },
    (request) =>
      writeInTurn(portal, request, async (tx) => ({
        lessons: await addLesson(portal, tx, request.body),
      })),
  );

  office.patch(
    '/lessons/:id',
    {
      schema: {
        summary: "Cancel, restore, move or edit a lesson; with allGroups, each group's copy",
        body: lessonEditSchema,
        ...oneOrAllCopies,
      },
    },
    (request) =>
      writeInTurn(portal, request, async (tx) => {
        const copies = await findCopies(tx, request.params.id, request.query.allGroups);
        return { lessons: await editLessons(portal, tx, copies, request.body) };
      }),
  );

  office.delete(
    '/lessons/:id',
    {
      schema: {
        summary: "Delete a lesson that has no marks; with allGroups, each group's copy",
        ...oneOrAllCopies,
      },
    },
    (request) =>
      writeInTurn(portal, request, async (tx) => {
        const copies = await findCopies(tx, request.params.id, request.query.allGroups);
        return { lessons: await deleteLessons(portal, tx, copies) };
      }),
  );
}
