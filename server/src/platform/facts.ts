import { eq } from 'drizzle-orm';
import type { Db } from './database/types';
import { facts } from './tables';

export async function readFact(db: Db, name: string): Promise<string | undefined> {
  const [fact] = await db.select().from(facts).where(eq(facts.name, name));
  return fact?.value;
}

/** Stores the value unless the fact is known already, and returns the one that stands. */
export async function settleFact(db: Db, name: string, value: string): Promise<string> {
  await db.insert(facts).values({ name, value }).onConflictDoNothing();
  return (await readFact(db, name)) ?? value;
}
