import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/RoundButton';
import { Screen } from '@/components/Screen';
import { ClockHint, UniversityTime } from '@/components/timetable/ClockHint';
import { TodayAgenda } from '@/components/timetable/TodayAgenda';
import { useFormat } from '@/hooks/useFormat';
import { useLoadedLater } from '@/hooks/useLoadedLater';
import { useToday } from '@/hooks/useNow';
import { useSchedule } from '@/hooks/useSchedule';
import { showDay, useTimetableSheet } from '@/hooks/useTimetableSheet';
import { clock } from '@/services/clock';
import { agendaAt } from '@/utils/timetable/agenda';
import { dayWorthOpening } from '@/utils/timetable/weeks';

// The sheet brings the gesture and animation libraries, a fifth of the app's code.
const loadSheet = () => import('@/components/timetable/sheet/TimetableSheet');

export function TodayScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { read, schedule } = useSchedule();
  const sheet = useTimetableSheet();
  const sheetOpen = useIsFocused() && Boolean(sheet.day ?? sheet.lessonId);
  const TimetableSheet = useLoadedLater(loadSheet, sheetOpen)?.TimetableSheet;
  return (
    <Screen
      tab
      testID="today-screen"
      read={read}
      title={format.dayTitle(today)}
      subtitle={<UniversityTime />}
      action={
        <RoundButton
          variant="floating"
          icon="calendar"
          testID="open-timetable"
          label={t('timetable.title')}
          disabled={!schedule}
          onPress={() => schedule && showDay(dayWorthOpening(agendaAt(schedule, clock.now())))}
        />
      }
    >
      <ClockHint />
      {schedule && <TodayAgenda schedule={schedule} />}
      {schedule && sheetOpen && TimetableSheet && (
        <TimetableSheet read={read} schedule={schedule} {...sheet} />
      )}
    </Screen>
  );
}
