import { z } from 'zod';

export const LOCALES = ['uz', 'ru', 'en'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;
export type Translated<T = string> = Record<Locale, T>;

export const idSchema = z.string().min(1).max(64);
export const idParamsSchema = z.object({ id: idSchema });

/** An instant in a reply: always UTC with milliseconds, so two compare as strings. */
export const instantSchema = z.string().meta({ format: 'date-time' });

const isInOurEra = (text: string) => text >= '1970' && text < '2200';
const OUTSIDE_OUR_ERA = { error: 'must fall between 1970 and 2199', abort: true };

/** An instant in a request, at any offset; it is read as an `instantSchema` value. */
export const instantInputSchema = z
  .union(
    [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
    'must be an ISO 8601 time with a zone, such as 2027-02-09T10:00:00Z',
  )
  .refine(isInOurEra, OUTSIDE_OUR_ERA)
  .transform((text) => new Date(text).toISOString());

/** A calendar day at the university, as YYYY-MM-DD. */
export const daySchema = z.iso.date().refine(isInOurEra, OUTSIDE_OUR_ERA);

export const nameSchema = z.string().trim().min(1).max(300);
export const semesterSchema = z.number().int().min(1).max(20);

export const errorSchema = z.looseObject({ code: z.string(), message: z.string() });
export const okSchema = z.object({ ok: z.literal(true) });
export const OK = { ok: true } as const;

export const SERVER_TIME_HEADER = 'x-server-time';
export const UTC_OFFSET_HEADER = 'x-utc-offset';
export const IDEMPOTENCY_HEADER = 'idempotency-key';
