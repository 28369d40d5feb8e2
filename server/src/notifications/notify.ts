import { tellStudents } from '../live';
import { writeRows } from '../platform/database/queries';
import type { Tx } from '../platform/database/types';
import type { Portal } from '../platform/portal';
import { notifications } from './tables';

export interface Notice {
  studentIds: readonly string[];
  type: string;
  text: (typeof notifications.$inferSelect)['text'];
  /** The route of the app that a tap opens. */
  targetRoute: string;
  /** A student gets at most one notice with this key, ever. */
  onceKey?: string;
}

export type Unaddressed = Omit<Notice, 'studentIds'>;

/** Puts notices in students' feeds, and tells their open apps. */
export async function notify(portal: Portal, tx: Tx, notices: readonly Notice[]): Promise<void> {
  const createdAt = portal.clock.iso();
  const rows = notices.flatMap(({ studentIds, onceKey = null, ...notice }) =>
    studentIds.map((studentId) => ({ ...notice, studentId, onceKey, createdAt })),
  );
  await writeRows(tx, notifications, rows, {
    onConflict: { key: ['studentId', 'onceKey'], update: [] },
  });
  await tellStudents(portal, tx, [...new Set(rows.map((row) => row.studentId))], 'notifications');
}
