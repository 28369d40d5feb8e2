import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MarkCard } from '@/components/attendance/MarkCard';
import { SubjectStanding } from '@/components/attendance/SubjectStanding';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { EmptyState } from '@/components/EmptyState';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListScreen } from '@/components/ListScreen';
import { useAttendance } from '@/hooks/useAttendance';
import { ROW_FILTERS, rowsOf, subjectWithId, type RowFilter } from '@/utils/attendance/rows';
import { dotted } from '@/utils/dotted';

export function SubjectAttendanceScreen() {
  const { t } = useTranslation();
  const { id, semester } = useLocalSearchParams<{ id: string; semester?: string }>();
  const { read } = useAttendance(semester);
  const [filter, setFilter] = useState<RowFilter>('all');
  const attendance = read.data;
  const subject = attendance && subjectWithId(attendance, id);
  const rows = useMemo(
    () => attendance && subject && rowsOf(attendance, [subject]),
    [attendance, subject],
  );
  const filters = (Object.keys(ROW_FILTERS) as RowFilter[]).filter(
    (each) => each === filter || rows?.some(ROW_FILTERS[each]),
  );
  const percent = subject?.attendedPercent ?? null;

  return (
    <ListScreen
      testID="subject-attendance-screen"
      read={read}
      title={subject?.subjectName ?? t('navigation.attendance')}
      subtitle={
        subject &&
        dotted([
          t('common.semester', { number: attendance.semester }),
          percent !== null && t('attendance.percentAttended', { percent }),
        ])
      }
      above={
        subject ? (
          <>
            <Card testID="subject-standing">
              <SubjectStanding subject={subject} />
            </Card>
            {filters.length > 1 && (
              <Chips
                testID="filter"
                label={t('attendance.show')}
                options={filters.map((value) => ({
                  value,
                  label: t(`attendance.filters.${value}`),
                }))}
                value={filter}
                onChange={setFilter}
              />
            )}
          </>
        ) : (
          <ErrorBanner code={attendance && 'not_found'} />
        )
      }
      items={rows?.filter(ROW_FILTERS[filter])}
      keyOf={(row) => row.lessonId}
      renderItem={(row) => <MarkCard row={row} semester={attendance?.semester ?? 0} />}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t('attendance.noLessons')}
          hint={t('attendance.noLessonsHint')}
        />
      }
    />
  );
}
