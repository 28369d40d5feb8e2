import { z } from 'zod';
import { studentStorage } from './storage';

/** Android's AsyncStorage holds 6 MB in all, and drafts and the outbox must always fit. */
const BUDGET_CHARS = 2_000_000;
const INDEX_KEY = 'copies';

const indexSchema = z.record(z.string(), z.object({ chars: z.number(), updatedAt: z.number() }));
type Index = z.infer<typeof indexSchema>;

/** The last reply to a read. */
export interface Copy<Data = unknown> {
  data: Data;
  etag: string | null;
  /** When the server last confirmed it, in university time. */
  updatedAt: number;
}

const keyOf = (path: string) => `copy${path}`;
const indexes = new Map<string, Promise<Index>>();

function indexOf(studentId: string): Promise<Index> {
  const index =
    indexes.get(studentId) ??
    studentStorage(studentId)
      .read(INDEX_KEY, indexSchema)
      .then((stored) => stored ?? {});
  indexes.set(studentId, index);
  return index;
}

export const forgetCopies = (studentId: string) => indexes.delete(studentId);

export async function readCopy<Data>(studentId: string, path: string, schema: z.ZodType<Data>) {
  const copySchema = z.object({ data: schema, etag: z.string().nullable(), updatedAt: z.number() });
  const [index, copy] = await Promise.all([
    indexOf(studentId),
    studentStorage(studentId).read(keyOf(path), copySchema),
  ]);
  return copy && { ...copy, updatedAt: Math.max(copy.updatedAt, index[path]?.updatedAt ?? 0) };
}

/** Past the budget, the copies refreshed longest ago make room. */
export async function writeCopy(studentId: string, path: string, copy: Copy, changed: boolean) {
  const storage = studentStorage(studentId);
  const index = await indexOf(studentId);
  const chars = (!changed && index[path]?.chars) || JSON.stringify(copy).length;
  const mustWrite = changed || !index[path];
  index[path] = { chars, updatedAt: copy.updatedAt };

  let total = 0;
  for (const [kept, entry] of Object.entries(index).sort(
    ([, a], [, b]) => b.updatedAt - a.updatedAt,
  )) {
    if (total + entry.chars <= BUDGET_CHARS) total += entry.chars;
    else {
      delete index[kept];
      void storage.remove(keyOf(kept));
    }
  }
  // An older copy that could not be replaced must not pass for the new one.
  if (mustWrite && index[path])
    await storage.write(keyOf(path), copy).catch(() => delete index[path]);
  await storage.writeIfPossible(INDEX_KEY, index);
}
