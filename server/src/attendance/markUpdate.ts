import type { MarkStatus, ReasonCategory } from '@portal/contract/attendance';
import { SOURCES, type Mark, type MarkView, type Source } from './tables';

/** What a source says of one student at one lesson. Undefined keeps a value, and null clears it. */
export interface MarkUpdate {
  status: MarkStatus | 'unmarked';
  excused?: boolean;
  reasonCategory?: ReasonCategory | null;
  reason?: string | null;
  minutesLate?: number | null;
  hours?: number | null;
}

export type MarkValues = Omit<Mark, 'studentId' | 'lessonId' | 'heldAt'>;

/** No source takes back what a more deliberate one has excused. */
function excuserAfter(stored: Source | null, excused: boolean | undefined, source: Source) {
  const outranked = stored !== null && SOURCES.indexOf(stored) > SOURCES.indexOf(source);
  if (excused === undefined || outranked) return stored;
  return excused ? source : null;
}

/**
 * The mark after an update, or null for none. A reason and the office's excusing stay stored
 * under "present", so that an import which drops an absence by mistake loses nothing.
 */
export function applyUpdate(
  stored: MarkValues | undefined,
  update: MarkUpdate,
  source: Source,
): MarkValues | null {
  const { status } = update;
  if (status === 'unmarked') return null;
  const valueOf = <Field extends keyof MarkUpdate & keyof MarkValues>(field: Field) =>
    (update[field] === undefined ? (stored?.[field] ?? null) : update[field]) as MarkValues[Field];
  return {
    status,
    excusedBy: excuserAfter(
      stored?.excusedBy ?? null,
      status === 'absent' ? update.excused : undefined,
      source,
    ),
    reasonCategory: valueOf('reasonCategory'),
    reason: valueOf('reason'),
    minutesLate: status === 'late' ? valueOf('minutesLate') : null,
    hours: status === 'absent' ? valueOf('hours') : null,
  };
}

export function viewOf(mark: MarkValues | null | undefined): MarkView | null {
  if (!mark) return null;
  const { status } = mark;
  if (status === 'present') return { status };
  return {
    status,
    excused: status === 'absent' && mark.excusedBy !== null,
    reasonCategory: mark.reasonCategory ?? undefined,
    reason: mark.reason ?? undefined,
    minutesLate: mark.minutesLate ?? undefined,
    hours: mark.hours ?? undefined,
  };
}
