import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { firstOfMonth, type Day } from '@portal/contract/time';
import { useFormat } from '@/hooks/useFormat';
import { weeksOfMonth } from '@/utils/timetable/weeks';
import { AppText } from './AppText';

type MonthGridProps = Readonly<{
  /** Its first day. */
  month: Day;
  onBrand?: boolean;
  renderDay: (day: Day) => ReactNode;
}>;

/** The weekdays' names, and under them a row for each week of the month. */
export function MonthGrid({ month, onBrand, renderDay }: MonthGridProps) {
  const format = useFormat();
  const weeks = weeksOfMonth(month);
  const tone = onBrand ? 'on-brand-muted' : 'muted';
  return (
    <>
      <View aria-hidden className="flex-row">
        {weeks[0]?.map((day) => (
          <AppText key={day} size="caption" tone={tone} className="flex-1 text-center">
            {format.dayTitle(day, 'shortWeekday')}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className={`flex-row ${onBrand ? 'gap-0.5' : ''}`}>
          {week.map((day) =>
            firstOfMonth(day) === month ? (
              <Fragment key={day}>{renderDay(day)}</Fragment>
            ) : (
              <View key={day} className="flex-1 border border-transparent" />
            ),
          )}
        </View>
      ))}
    </>
  );
}
