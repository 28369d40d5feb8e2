import { decodeText, type Reader } from './format';

const OPENING_BYTES = 1024;

interface Format {
  name: string;
  /** A file's first characters choose its format. Only that format's libraries are loaded. */
  opening: RegExp;
  load(): Promise<{ read: Reader }>;
}

const CSV: Format = { name: 'csv', opening: /^/, load: () => import('./csv') };
const FORMATS: readonly Format[] = [
  { name: 'xlsx', opening: /^PK\p{Cc}{2}/u, load: () => import('./xlsx') },
  { name: 'hemis', opening: /^\s*(\[\s*[{\]]|\{\s*["}])/, load: () => import('./hemis') },
  { name: 'icalendar', opening: /^\s*BEGIN:VCALENDAR/i, load: () => import('./icalendar') },
];

export function formatOf(bytes: Uint8Array): Format {
  const text = decodeText(bytes.subarray(0, OPENING_BYTES));
  return FORMATS.find(({ opening }) => opening.test(text)) ?? CSV;
}
