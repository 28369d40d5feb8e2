import { customType, text } from 'drizzle-orm/pg-core';
import { customAlphabet } from 'nanoid';

/** 71 random bits: not guessable, and short enough for a semester to stay small on the wire. */
export const newId = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  12,
);

export const primaryId = () =>
  text()
    .primaryKey()
    .$defaultFn(() => newId());

/** A `timestamptz` that reads and writes as the ISO string that the API uses. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
