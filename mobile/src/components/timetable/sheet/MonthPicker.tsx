import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { firstOfMonth, shiftMonth, type Day } from '@portal/contract/time';
import { useFormat } from '@/hooks/useFormat';
import type { Schedule } from '@/utils/timetable/schedule';
import { monthGrid } from '@/utils/timetable/weeks';
import { AppText } from '../../AppText';
import { Button } from '../../Button';
import { DayCell } from './DayCell';
import { SheetBody } from './SheetBody';
import { SheetHeader } from './SheetHeader';
import { Stepper } from './Stepper';

type MonthPickerProps = Readonly<{
  schedule: Schedule;
  day: Day;
  today: Day;
  onPick: (day: Day) => void;
}>;

export function MonthPicker({ schedule, day, today, onPick }: MonthPickerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [month, setMonth] = useState(firstOfMonth(day));
  const weeks = monthGrid(month);
  const title = format.dayTitle(month, 'month');
  return (
    <SheetBody>
      <SheetHeader title={title} subtitle={t('timetable.pickDate')} />
      <Stepper
        labels={{ previous: t('timetable.previousMonth'), next: t('timetable.nextMonth') }}
        canStep={(by) => (by > 0 ? shiftMonth(month, 1) <= schedule.to : month > schedule.from)}
        onStep={(by) => setMonth(shiftMonth(month, by))}
      >
        <Button variant="onBrand" label={t('common.back')} onPress={() => onPick(day)} />
      </Stepper>
      <View role="radiogroup" aria-label={title} className="-mx-3 gap-0.5">
        <View aria-hidden className="flex-row">
          {weeks[0]?.map((each) => (
            <AppText key={each} size="caption" tone="on-brand-muted" className="flex-1 text-center">
              {format.dayTitle(each, 'shortWeekday')}
            </AppText>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} className="flex-row gap-0.5">
            {week.map((each) =>
              firstOfMonth(each) === month ? (
                <DayCell
                  key={each}
                  schedule={schedule}
                  day={each}
                  today={today}
                  chosen={each === day}
                  onPress={onPick}
                />
              ) : (
                <View key={each} className="flex-1 border border-transparent" />
              ),
            )}
          </View>
        ))}
      </View>
    </SheetBody>
  );
}
