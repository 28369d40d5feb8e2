import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { daySchema, idParamsSchema, idSchema, nameSchema } from '@portal/contract/common';
import { daysBetween, toIso } from '@portal/contract/time';
import { holidaySchema } from '@portal/contract/timetable';
import { takeImportTurn } from '../imports';
import { isAnyOf } from '../platform/database/queries';
import type { Db, Tx } from '../platform/database/types';
import { found, invalid } from '../platform/errors';
import { once } from '../platform/http/once';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { holidaysIn, removeHolidays, setHolidays, type Days } from './holidays';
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
  tidyNameSchema,
} from './schemas';
import { MAX_LESSON_LENGTH } from './studentLessons';
import { lessons } from './tables';

const MAX_HOLIDAY_DAYS = 31;

/** Waits for any import, which would otherwise write back what it read before this change. */
const writeInTurn = <Reply extends object>(
  portal: Portal,
  request: FastifyRequest,
  write: (tx: Tx) => Promise<Reply>,
) =>
  once(portal, request, async (tx) => {
    await takeImportTurn(tx);
    return write(tx);
  });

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

function daysOf(from: string, to = from): Days {
  if (to < from || daysBetween(from, to) >= MAX_HOLIDAY_DAYS) {
    throw invalid(`A holiday lasts from 1 to ${MAX_HOLIDAY_DAYS} days.`);
  }
  return { from, to };
}

export function holidayRoutes(office: Api, portal: Portal): void {
  const response = { 200: z.object({ holidays: z.array(holidaySchema) }) };
  const oneOrMoreDays = {
    params: z.object({ date: daySchema }),
    querystring: z.strictObject({ through: daySchema.optional() }),
    response,
  };
  const translated = z.object({ uz: tidyNameSchema, ru: tidyNameSchema, en: tidyNameSchema });

  office.get('/holidays', { schema: { summary: 'Every holiday', response } }, async () => ({
    holidays: await holidaysIn(portal.db),
  }));

  office.put(
    '/holidays/:date',
    {
      schema: {
        summary: 'Make a day, or each day "through" another, a holiday; its lessons are cancelled',
        body: z.strictObject({ name: z.union([tidyNameSchema, translated]) }),
        ...oneOrMoreDays,
      },
    },
    (request) => {
      const { name } = request.body;
      const names = typeof name === 'string' ? { uz: name, ru: name, en: name } : name;
      const days = daysOf(request.params.date, request.query.through);
      return writeInTurn(portal, request, async (tx) => ({
        holidays: await setHolidays(portal, tx, days, names),
      }));
    },
  );

  office.delete(
    '/holidays/:date',
    {
      schema: {
        summary: 'Remove a holiday, and restore the lessons that it cancelled',
        ...oneOrMoreDays,
      },
    },
    (request) => {
      const days = daysOf(request.params.date, request.query.through);
      return writeInTurn(portal, request, async (tx) => ({
        holidays: await removeHolidays(portal, tx, days),
      }));
    },
  );
}
