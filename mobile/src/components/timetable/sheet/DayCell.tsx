import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Day } from '@portal/contract/time';
import { useFormat } from '@/hooks/useFormat';
import { isHeld, type Schedule } from '@/utils/timetable/schedule';
import { AppText } from '../../AppText';

const MAX_DOTS = 5;
const MAX_SCALE = 1.3;

type DayCellProps = Readonly<{
  schedule: Schedule;
  day: Day;
  today: Day;
  chosen: boolean;
  withWeekday?: boolean;
  onPress: (day: Day) => void;
}>;

/** A day of the strip or the month, with a dot for each lesson. */
export const DayCell = memo(function DayCell(props: DayCellProps) {
  const { schedule, day, today, chosen, withWeekday, onPress } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const count = schedule.lessonsOn(day).filter(isHeld).length;
  const tone = chosen ? 'brand' : 'on-brand';
  const description = [
    day === today ? t('timetable.today') : undefined,
    format.day(day, 'full'),
    schedule.covers(day) ? t('timetable.lessonCount', { count }) : undefined,
  ];
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      aria-label={description.filter(Boolean).join(', ')}
      testID={`day-${day}`}
      onPress={() => onPress(day)}
      className={`min-h-11 flex-1 items-center justify-center rounded-button border py-1 active:opacity-70 ${chosen ? 'bg-on-brand' : 'bg-brand-shade'} ${day === today ? 'border-on-brand' : 'border-transparent'}`}
    >
      {withWeekday && (
        <AppText size="caption" tone={tone} maxFontSizeMultiplier={MAX_SCALE}>
          {format.dayTitle(day, 'shortWeekday')}
        </AppText>
      )}
      <AppText size="heading" tone={tone} maxFontSizeMultiplier={MAX_SCALE}>
        {Number(day.slice(8))}
      </AppText>
      <View className="h-2 flex-row items-center gap-0.5">
        {Array.from({ length: Math.min(count, MAX_DOTS) }, (_, index) => (
          <View
            key={index}
            className={`size-1 rounded-full ${chosen ? 'bg-brand' : 'bg-on-brand'}`}
          />
        ))}
      </View>
    </Pressable>
  );
});
