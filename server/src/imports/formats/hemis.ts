import { z } from 'zod';
import { dayOf, SECOND } from '@portal/contract/time';
import { UnreadableFile } from '../problems';
import { decodeText, sheetOf, type Reader, type Sheet } from './format';

const TYPE_BY_CODE: Record<number, string> = {
  11: 'lecture',
  12: 'lab',
  13: 'practice',
  14: 'seminar',
};
const SEMESTER_CODE_BASE = 10;
const LAST_SECOND = Date.parse('2199-12-31') / SECOND;

const textSchema = z.union([z.string(), z.number()], 'expected text or a number').transform(String);
const numberSchema = textSchema.pipe(z.string().trim().min(1)).pipe(z.coerce.number());
const namedSchema = z.object({ name: textSchema.nullish() });
const codedSchema = z.object({ code: numberSchema });

const lessonSchema = z.object({
  lesson_date: numberSchema.pipe(z.number().min(1).max(LAST_SECOND, 'expected Unix seconds')),
  lessonPair: z.object({ start_time: textSchema }),
  subject: namedSchema,
  semester: codedSchema.nullish(),
});

const scheduleItemSchema = lessonSchema.extend({
  id: textSchema.nullish(),
  lessonPair: z.object({ start_time: textSchema, end_time: textSchema }),
  group: namedSchema.nullish(),
  trainingType: codedSchema.nullish(),
  auditorium: namedSchema.extend({ building: namedSchema.nullish() }).nullish(),
  employee: namedSchema.nullish(),
  absent_off: z.undefined('this is an attendance export; import it as attendance').optional(),
});

const absenceItemSchema = lessonSchema.extend({
  student: namedSchema.extend({ id: textSchema }),
  absent_on: numberSchema,
  absent_off: numberSchema,
});

const itemsSchema = z.array(z.unknown());
const paginationSchema = z.object({
  page: numberSchema.nullish(),
  pageCount: numberSchema.nullish(),
  totalCount: numberSchema.nullish(),
});
const exportSchema = z.union([
  itemsSchema.transform((items) => ({ items, pagination: null })),
  z.object({ data: itemsSchema }).transform(({ data }) => ({ items: data, pagination: null })),
  z
    .object({ data: z.object({ items: itemsSchema, pagination: paginationSchema.nullish() }) })
    .transform(({ data }) => data),
]);

function openExport(bytes: Uint8Array) {
  let json: unknown;
  try {
    json = JSON.parse(decodeText(bytes));
  } catch (error) {
    throw new UnreadableFile({ cause: `the JSON is broken: ${(error as Error).message}` });
  }
  const { data } = exportSchema.safeParse(json);
  if (data) return data;
  throw new UnreadableFile({
    cause: 'the JSON is no HEMIS export: an array, {data: […]} or {data: {items: […]}}',
  });
}

/** A row's number is its item's place in the export, from 1. */
function readItems<Item>(items: unknown[], schema: z.ZodType<Item>) {
  return items.map((item, index) => {
    const { data, error } = schema.safeParse(item);
    const row = index + 1;
    if (!error) return { ...data, row };
    const [issue] = error.issues;
    throw new UnreadableFile({ row, column: issue?.path.join('.'), cause: issue?.message ?? '' });
  });
}

const lessonCells = (item: z.infer<typeof lessonSchema> & { row: number }, utcOffset: number) => ({
  row: item.row,
  date: dayOf(item.lesson_date * SECOND, utcOffset),
  start: item.lessonPair.start_time,
  subject: item.subject.name ?? null,
  semester: item.semester ? item.semester.code - SEMESTER_CODE_BASE : null,
});
const LESSON_HEADER = ['date', 'start', 'subject', 'semester'] as const;

const scheduleSheet = (items: unknown[], utcOffset: number): Sheet =>
  sheetOf(
    [...LESSON_HEADER, 'end', 'group', 'type', 'room', 'building', 'teacher', 'status', 'id'],
    readItems(items, scheduleItemSchema).map((item) => ({
      ...lessonCells(item, utcOffset),
      end: item.lessonPair.end_time,
      group: item.group?.name ?? null,
      type: TYPE_BY_CODE[item.trainingType?.code ?? 0] ?? 'other',
      room: item.auditorium?.name ?? null,
      building: item.auditorium?.building?.name ?? null,
      teacher: item.employee?.name ?? null,
      status: 'scheduled',
      id: item.id ?? null,
    })),
  );

const absenceSheet = (items: unknown[], utcOffset: number): Sheet =>
  sheetOf(
    [...LESSON_HEADER, 'hemisId', 'studentName', 'status', 'excusedHours', 'unexcusedHours'],
    readItems(items, absenceItemSchema).map((item) => ({
      ...lessonCells(item, utcOffset),
      hemisId: item.student.id,
      studentName: item.student.name ?? null,
      status: 'absent',
      excusedHours: item.absent_on,
      unexcusedHours: item.absent_off,
    })),
  );

export const read: Reader = (bytes, { kind, utcOffset }) => {
  if (kind !== 'timetable' && kind !== 'attendance') {
    throw new UnreadableFile({ cause: 'HEMIS JSON is read for timetable and attendance only' });
  }
  const { items, pagination } = openExport(bytes);
  const sheet = (kind === 'timetable' ? scheduleSheet : absenceSheet)(items, utcOffset);
  const { page, pageCount, totalCount } = pagination ?? {};
  // The count decides where it is given, so that pages joined into one envelope pass.
  if (totalCount ? totalCount > items.length : (pageCount ?? 1) > 1) {
    sheet.partial = `the file holds only page ${page ?? 1} of ${pageCount ?? 'several'}`;
  }
  return [sheet];
};
