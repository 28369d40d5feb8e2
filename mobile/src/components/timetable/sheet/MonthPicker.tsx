import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { firstOfMonth, shiftMonth, type Day } from '@portal/contract/time';
import { useFormat } from '@/hooks/useFormat';
import type { Schedule } from '@/utils/timetable/schedule';
import { Button } from '../../Button';
import { MonthGrid } from '../../MonthGrid';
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
        <MonthGrid
          onBrand
          month={month}
          renderDay={(each) => (
            <DayCell
              schedule={schedule}
              day={each}
              today={today}
              chosen={each === day}
              onPress={onPick}
            />
          )}
        />
      </View>
    </SheetBody>
  );
}
