import { z } from 'zod';
import { daySchema } from '@portal/contract/common';
import { daysBetween } from '@portal/contract/time';
import { holidaySchema } from '@portal/contract/timetable';
import { translated } from '../notifications';
import { invalid } from '../platform/errors';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { holidaysIn, removeHolidays, setHolidays, type Days } from './holidays';
import { tidyNameSchema } from './schemas';
import { writeInTurn } from './writeInTurn';

const MAX_HOLIDAY_DAYS = 31;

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
  const eachLanguage = z.object({ uz: tidyNameSchema, ru: tidyNameSchema, en: tidyNameSchema });

  office.get('/holidays', { schema: { summary: 'Every holiday', response } }, async () => ({
    holidays: await holidaysIn(portal.db),
  }));

  office.put(
    '/holidays/:date',
    {
      schema: {
        summary: 'Make a day, or each day "through" another, a holiday; its lessons are cancelled',
        body: z.strictObject({ name: z.union([tidyNameSchema, eachLanguage]) }),
        ...oneOrMoreDays,
      },
    },
    (request) => {
      const names = translated(request.body.name);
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
