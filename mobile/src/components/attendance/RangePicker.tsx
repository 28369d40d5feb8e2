import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { isExcusableRange } from '@portal/contract/attendance';
import { firstOfMonth, shiftMonth, type Day } from '@portal/contract/time';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { extendRange, type DayRange } from '@/utils/attendance/range';
import { scopeText } from '@/utils/attendance/wording';
import { dotted } from '@/utils/dotted';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { MonthGrid } from '../MonthGrid';
import { RoundButton } from '../RoundButton';

const MAX_SCALE = 1.3;

type RangePickerProps = Readonly<{
  range: DayRange | undefined;
  /** The day of each unexplained absence. */
  absenceDays: readonly Day[];
  onChange: (range: DayRange) => void;
}>;

function RangeDay({
  day,
  today,
  range,
  absenceDays,
  onChange,
}: RangePickerProps & Readonly<{ day: Day; today: Day }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const isEnd = day === range?.from || day === range?.to;
  const chosen = range !== undefined && range.from <= day && day <= range.to;
  const missed = absenceDays.includes(day);
  const allowed = isExcusableRange(day, day, today);
  const ground = isEnd ? 'rounded-button bg-brand' : chosen ? 'bg-accent/15' : 'rounded-button';
  return (
    <Pressable
      role="checkbox"
      aria-checked={chosen}
      aria-label={dotted([format.day(day, 'full'), missed && t('attendance.states.unexcused')])}
      testID={`range-day-${day}`}
      disabled={!allowed}
      onPress={() => onChange(extendRange(range, day, today))}
      className={`min-h-11 flex-1 items-center justify-center border active:opacity-70 ${ground} ${day === today ? 'border-accent' : 'border-transparent'} ${allowed ? '' : 'opacity-40'}`}
    >
      <AppText
        strong={isEnd || missed}
        tone={isEnd ? 'on-brand' : 'text'}
        maxFontSizeMultiplier={MAX_SCALE}
      >
        {Number(day.slice(8))}
      </AppText>
      <View
        className={`size-1.5 rounded-full ${missed ? (isEnd ? 'bg-on-brand' : 'bg-bad') : ''}`}
      />
    </Pressable>
  );
}

/** A month on which two taps choose the first and the last day. A dot marks an absence. */
export function RangePicker(props: RangePickerProps) {
  const { range, absenceDays } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(firstOfMonth(range?.from ?? today));
  const count = absenceDays.filter((day) => range && range.from <= day && day <= range.to).length;
  return (
    <Card className="gap-0.5 px-1 py-2 max-[360px]:-mx-4">
      <View className="flex-row items-center">
        <AppText size="heading" className="flex-1 pl-3">
          {format.dayTitle(month, 'month')}
        </AppText>
        <RoundButton
          icon="chevron-back"
          label={t('timetable.previousMonth')}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <RoundButton
          icon="chevron-forward"
          label={t('timetable.nextMonth')}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </View>
      <MonthGrid
        month={month}
        renderDay={(day) => <RangeDay day={day} today={today} {...props} />}
      />
      <View testID="range-summary" aria-live="polite" className="px-3 pt-2 pb-1">
        {range && (
          <AppText size="small" strong>
            {dotted([
              scopeText(format, undefined, range),
              count > 0 && t('attendance.absenceCount', { count }),
            ])}
          </AppText>
        )}
        <AppText size="small" tone="muted">
          {range && range.from < range.to
            ? t('attendance.laterMarksToo')
            : t('attendance.rangeHint')}
        </AppText>
      </View>
    </Card>
  );
}
