import type { MarkStatus } from '@portal/contract/attendance';
import { isAnyOf } from '../platform/database/queries';
import type { Db } from '../platform/database/types';
import { registerChanges } from './tables';

/** Tells the imported status, if any, that a register has since replaced for a student. */
export async function correctionFinder(db: Db, lessonIds: readonly string[]) {
  const history = await db
    .select()
    .from(registerChanges)
    .where(isAnyOf(registerChanges.lessonId, lessonIds))
    .orderBy(registerChanges.id);
  const imported = new Map<string, MarkStatus | undefined>();
  const corrected = new Set<string>();
  for (const { lessonId, source, changes } of history) {
    for (const { studentId, after } of changes) {
      const key = `${lessonId} ${studentId}`;
      if (source !== 'register') imported.set(key, after?.status);
      // A removed mark leaves the place free for any import.
      if (source === 'register' && after && after.status !== imported.get(key)) corrected.add(key);
      else corrected.delete(key);
    }
  }
  return (lessonId: string, studentId: string) => {
    const key = `${lessonId} ${studentId}`;
    return corrected.has(key) ? imported.get(key) : undefined;
  };
}
