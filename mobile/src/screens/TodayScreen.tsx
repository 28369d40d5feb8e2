import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/RoundButton';
import { Screen } from '@/components/Screen';
import { ClockHint, UniversityTime } from '@/components/timetable/ClockHint';
import { SheetWhenOpen } from '@/components/timetable/sheet/SheetWhenOpen';
import { TodayAgenda } from '@/components/timetable/TodayAgenda';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { useSchedule } from '@/hooks/useSchedule';
import { showDay } from '@/hooks/useTimetableSheet';
import { clock } from '@/services/clock';
import { agendaAt } from '@/utils/timetable/agenda';
import { dayWorthOpening } from '@/utils/timetable/weeks';

export function TodayScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { read, schedule } = useSchedule();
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
      {schedule && <SheetWhenOpen read={read} schedule={schedule} />}
    </Screen>
  );
}
