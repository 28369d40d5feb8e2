import { z } from 'zod';
import { instantInputSchema } from '@portal/contract/common';
import { addDays, startOfDay, toIso } from '@portal/contract/time';
import { lessonListSchema, timetableSchema } from '@portal/contract/timetable';
import type { Api } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import { lessonsOfStudent } from './studentLessons';

const HALF_YEAR_DAYS = 183;

export function studentRoutes(student: Api, portal: Portal): void {
  const between = async (studentId: string, from: string, to: string) =>
    (await lessonsOfStudent(portal, studentId))
      .map(({ lesson }) => lesson)
      .filter(({ start, end }) => end > from && start < to);

  student.get(
    '/lessons',
    {
      schema: {
        summary: 'The lessons between two instants, by start',
        querystring: z.object({ from: instantInputSchema, to: instantInputSchema }),
        response: { 200: lessonListSchema },
      },
    },
    async ({ studentId, query }) => ({ lessons: await between(studentId, query.from, query.to) }),
  );

  student.get(
    '/timetable',
    {
      schema: {
        summary: 'The whole semester, for the phone to keep',
        response: { 200: timetableSchema },
      },
    },
    async ({ studentId }) => {
      const { clock } = portal;
      const from = addDays(clock.today(), -HALF_YEAR_DAYS);
      const to = addDays(clock.today(), HALF_YEAR_DAYS);
      const dawn = (day: string) => toIso(startOfDay(day, clock.utcOffset));
      const lessons = await between(studentId, dawn(from), dawn(addDays(to, 1)));
      return { from, to, lessons, holidays: [] };
    },
  );
}
