import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDays, firstOfMonth, mondayOf, type Day } from '@portal/contract/time';
import type { CachedRead } from '@/hooks/useCachedRead';
import { useFormat } from '@/hooks/useFormat';
import { showDay } from '@/hooks/useTimetableSheet';
import type { Format } from '@/utils/format';
import type { Agenda } from '@/utils/timetable/agenda';
import type { Schedule } from '@/utils/timetable/schedule';
import { weekOf, weeksBetween } from '@/utils/timetable/weeks';
import { Button } from '../../Button';
import { ReadStatus } from '../../ReadStatus';
import { RoundButton } from '../../RoundButton';
import { TopFirst } from '../../TopFirst';
import { DayCard } from './DayCard';
import { DayCell } from './DayCell';
import { SheetBody } from './SheetBody';
import { SheetHeader } from './SheetHeader';
import { Stepper } from './Stepper';
import { SwipeArea } from './SwipeArea';

type WeekViewProps = Readonly<{
  read: CachedRead<unknown>;
  schedule: Schedule;
  agenda: Agenda;
  day: Day;
  onPickDate: () => void;
}>;

function weekTitle(format: Format, first: Day, last: Day): string {
  return firstOfMonth(first) === firstOfMonth(last)
    ? `${Number(first.slice(8))}–${format.day(last)}`
    : `${format.day(first)} – ${format.day(last)}`;
}

function weekDistance(t: TFunction, weeks: number): string {
  if (weeks === 0) return t('timetable.thisWeek');
  if (weeks === 1) return t('timetable.nextWeek');
  if (weeks === -1) return t('timetable.lastWeek');
  return t(weeks > 0 ? 'timetable.weeksAhead' : 'timetable.weeksAgo', { count: Math.abs(weeks) });
}

export function WeekView({ read, schedule, agenda, day, onPickDate }: WeekViewProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = agenda;
  const monday = mondayOf(day);
  const days = weekOf(schedule, day);
  const canStep = (by: 1 | -1) =>
    by > 0 ? addDays(monday, 7) <= schedule.to : monday > schedule.from;
  const step = (by: 1 | -1) => canStep(by) && showDay(addDays(monday, 7 * by));
  const listed = [day, ...days.filter((each) => each > day)];

  return (
    <>
      <View className="gap-2.5 px-4 pb-2.5">
        <SheetHeader
          title={weekTitle(format, monday, days.at(-1) ?? monday)}
          subtitle={weekDistance(t, weeksBetween(today, day))}
        />
        <Stepper
          labels={{ previous: t('timetable.previousWeek'), next: t('timetable.nextWeek') }}
          canStep={canStep}
          onStep={step}
        >
          <RoundButton
            variant="onBrand"
            icon="calendar-number-outline"
            label={t('timetable.pickDate')}
            onPress={onPickDate}
            testID="pick-date"
          />
          {day !== today && (
            <Button
              variant="onBrand"
              label={t('timetable.today')}
              onPress={() => showDay(today)}
              testID="go-today"
              className="shrink"
            />
          )}
        </Stepper>
        <SwipeArea onSwipe={step}>
          <View role="radiogroup" aria-label={t('timetable.days')} className="flex-row gap-1">
            {days.map((each) => (
              <DayCell
                key={each}
                withWeekday
                schedule={schedule}
                day={each}
                today={today}
                chosen={each === day}
                onPress={showDay}
              />
            ))}
          </View>
        </SwipeArea>
        <ReadStatus read={read} onBrand />
      </View>
      <SheetBody scrollKey={day}>
        <SwipeArea onSwipe={step}>
          <TopFirst key={monday} count={2}>
            {listed.map((each) => (
              <DayCard key={each} schedule={schedule} agenda={agenda} day={each} />
            ))}
          </TopFirst>
        </SwipeArea>
      </SheetBody>
    </>
  );
}
