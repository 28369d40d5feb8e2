import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EXCUSE_STATES, type Attendance } from '@portal/contract/attendance';
import { AppText } from '@/components/AppText';
import { SemesterSummary } from '@/components/attendance/SemesterSummary';
import { SubjectCard } from '@/components/attendance/SubjectCard';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { RoundButton } from '@/components/RoundButton';
import { Screen } from '@/components/Screen';
import { SemesterChips } from '@/components/SemesterChips';
import { TopFirst } from '@/components/TopFirst';
import { useAttendance } from '@/hooks/useAttendance';
import { useFormat } from '@/hooks/useFormat';
import { useUnsentExcuses } from '@/hooks/useUnsentExcuses';
import { dotted } from '@/utils/dotted';

function ExcusesLink({ attendance }: Readonly<{ attendance: Attendance | undefined }>) {
  const { t } = useTranslation();
  const states = [
    ...useUnsentExcuses().map(() => 'unsent'),
    ...(attendance?.excuses.map(({ state }) => state) ?? []),
  ];
  if (states.length === 0) return null;
  const counts = (['unsent', ...EXCUSE_STATES] as const).map((state) => {
    const count = states.filter((each) => each === state).length;
    return count > 0 && `${t(`attendance.states.${state}`)}:\u00A0${count}`;
  });
  return (
    <ListRow
      testID="excuses-link"
      icon="document-attach-outline"
      title={t('attendance.myReasons')}
      detail={dotted(counts)}
      onPress={() => router.push(`/excuses?semester=${attendance?.semester ?? ''}`)}
    />
  );
}

export function AttendanceScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, setChosen] = useState<number>();
  const { read, current } = useAttendance(chosen);
  const attendance = read.data;
  const semester = chosen ?? current?.semester;

  return (
    <Screen
      tab
      testID="attendance-screen"
      read={read}
      title={t('navigation.attendance')}
      subtitle={dotted([
        semester !== undefined && t('common.semester', { number: semester }),
        attendance?.markedUpTo &&
          t('attendance.markedUpTo', { day: format.day(attendance.markedUpTo) }),
      ])}
      action={
        <RoundButton
          variant="floating"
          icon="create"
          testID="new-excuse-button"
          label={t('attendance.explainAbsence')}
          onPress={() => router.push(`/excuse?semester=${semester ?? ''}`)}
        />
      }
    >
      {current && current.semesters.length > 1 && (
        <SemesterChips
          semesters={current.semesters}
          value={chosen ?? current.semester}
          onChange={setChosen}
        />
      )}
      {attendance?.subjects.length === 0 && (
        <EmptyState
          icon="checkmark-done"
          title={t('attendance.noSubjects')}
          hint={t('attendance.noSubjectsHint')}
        />
      )}
      {attendance && attendance.subjects.length > 0 && <SemesterSummary attendance={attendance} />}
      <ExcusesLink attendance={attendance} />
      {attendance && (
        <TopFirst count={3}>
          {attendance.subjects.map((subject) => (
            <SubjectCard key={subject.subjectId} subject={subject} semester={attendance.semester} />
          ))}
        </TopFirst>
      )}
      {attendance && attendance.subjects.length > 0 && (
        <AppText size="small" tone="muted" className="px-1 pt-1">
          {t('attendance.howCounted')}
        </AppText>
      )}
    </Screen>
  );
}
