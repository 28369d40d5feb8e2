import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ExcuseCard, UnsentExcuseCard } from '@/components/attendance/ExcuseCard';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { TopFirst } from '@/components/TopFirst';
import { useAttendance } from '@/hooks/useAttendance';
import { useUnsentExcuses } from '@/hooks/useUnsentExcuses';

export function ExcusesScreen() {
  const { t } = useTranslation();
  const { read } = useAttendance(useLocalSearchParams<{ semester?: string }>().semester);
  const unsent = useUnsentExcuses();
  const attendance = read.data;
  return (
    <Screen testID="excuses-screen" read={read} title={t('attendance.myReasons')}>
      {unsent.map((excuse) => (
        <UnsentExcuseCard key={excuse.item.id} excuse={excuse} attendance={attendance} />
      ))}
      {attendance && (
        <TopFirst count={4}>
          {attendance.excuses.map((excuse) => (
            <ExcuseCard key={excuse.id} excuse={excuse} attendance={attendance} />
          ))}
        </TopFirst>
      )}
      {attendance?.excuses.length === 0 && unsent.length === 0 && (
        <EmptyState
          icon="document-attach-outline"
          title={t('attendance.noReasons')}
          hint={t('attendance.noReasonsHint')}
        />
      )}
    </Screen>
  );
}
