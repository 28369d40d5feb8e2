import { useMemo, useState } from 'react';
import type { Attendance, ExcuseScope } from '@portal/contract/attendance';
import type { DayRange } from '@/utils/attendance/range';
import { coveringOf, rowsOf } from '@/utils/attendance/rows';
import { useFormat } from './useFormat';
import { useUnsentExcuses } from './useUnsentExcuses';

/** What an excuse is for: one absence or a range of days. `openedFor` is the absence tapped. */
export function useExcuseScope(attendance: Attendance | undefined, openedFor: string | undefined) {
  const format = useFormat();
  const unsent = useUnsentExcuses();
  const [kind, setKind] = useState<'lesson' | 'days'>(openedFor ? 'lesson' : 'days');
  const [chosenId, setLessonId] = useState(openedFor);
  const [chosenRange, setRange] = useState<DayRange>();
  const unexplained = useMemo(
    () =>
      (attendance ? rowsOf(attendance) : [])
        .map((row) => ({ ...row, day: format.dayOf(row.start) }))
        .filter((row) => row.state === 'unexcused' && !coveringOf(unsent, row, row.day)),
    [attendance, format, unsent],
  );
  const absence = unexplained.find((row) => row.lessonId === chosenId);
  const range = chosenRange ?? (absence && { from: absence.day, to: absence.day });
  const lessonId = absence?.lessonId;
  const scope: ExcuseScope | undefined =
    kind === 'days' ? range : lessonId ? { lessonId } : undefined;
  return {
    scope,
    kind,
    setKind,
    lessonId,
    setLessonId,
    range,
    setRange,
    absences: absence && lessonId === openedFor ? [absence] : unexplained,
    absenceDays: unexplained.map(({ day }) => day),
  };
}
export type ExcuseScopeChoice = ReturnType<typeof useExcuseScope>;
