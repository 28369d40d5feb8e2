import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Lesson } from '@portal/contract/timetable';
import { useCopy } from '@/hooks/useAppState';
import { useClockValue } from '@/hooks/useNow';
import { useUnsentExcuseFor } from '@/hooks/useUnsentExcuses';
import { attendanceRead } from '@/store/reads/attendance';
import { rowOfLesson, subjectWithId, type LessonRow } from '@/utils/attendance/rows';
import { statusOf, statusOfRow } from '@/utils/attendance/wording';
import { StatusBadge, type Status } from '../StatusBadge';

type LessonProps = Readonly<{ lesson: Lesson; onBrand?: boolean }>;

const Badge = (props: Readonly<Status & { onBrand?: boolean; testID: string }>) => (
  <View className="max-w-full pt-1.5">
    <StatusBadge {...props} />
  </View>
);

/** Apart, so that only the rows of a subject at risk watch the clock. */
function RiskWarning({ lesson, onBrand, canMiss }: LessonProps & Readonly<{ canMiss: number }>) {
  const { t } = useTranslation();
  const isOver = useClockValue((now) => Date.parse(lesson.end) <= now);
  if (isOver) return null;
  const label = canMiss === 0 ? t('attendance.doNotMiss') : t('attendance.oneAbsenceLeft');
  return <Badge {...statusOf(t, 'atRisk')} label={label} onBrand={onBrand} testID="lesson-risk" />;
}

/** Apart, so that only the rows of absences watch the outbox. */
function Absence({ row, onBrand }: Readonly<{ row: LessonRow; onBrand?: boolean }>) {
  const { t } = useTranslation();
  const status = statusOf(t, useUnsentExcuseFor(row) ? 'unsent' : row.state);
  return <Badge {...status} onBrand={onBrand} testID="lesson-mark" />;
}

/**
 * On a timetable row: a past lesson's mark, or a warning on a coming lesson of a subject at risk.
 * It only looks at the copy, which `useOfflineCopies` keeps fresh.
 */
export function LessonAttendance({ lesson, onBrand }: LessonProps) {
  const { t } = useTranslation();
  const attendance = useCopy(attendanceRead);
  if (!attendance || lesson.status === 'cancelled' || lesson.type === 'exam') return null;

  const row = rowOfLesson(attendance, lesson.id);
  if (row?.state === 'unexcused') return <Absence row={row} onBrand={onBrand} />;
  if (row) {
    // Where the office enters no marks at all, saying so on every row would be noise.
    if (row.state === 'unmarked' && attendance.markedUpTo === null) return null;
    return <Badge {...statusOfRow(t, row)} onBrand={onBrand} testID="lesson-mark" />;
  }
  const subject = subjectWithId(attendance, lesson.subjectId);
  if (!subject?.atRisk) return null;
  return <RiskWarning lesson={lesson} onBrand={onBrand} canMiss={subject.lessonsCanMiss ?? 0} />;
}
