import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Day } from '@portal/contract/time';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/utils/dotted';
import type { Agenda } from '@/utils/timetable/agenda';
import type { Schedule, TimedLesson } from '@/utils/timetable/schedule';
import { AppText } from '../../AppText';
import { Fact } from '../Fact';
import { SheetLessonRow } from './SheetLessonRow';

type DayCardProps = Readonly<{
  schedule: Schedule;
  agenda: Agenda;
  day: Day;
  /** In place of all the day's lessons. */
  lessons?: readonly TimedLesson[];
}>;

export const DayCard = memo(function DayCard({ schedule, agenda, day, ...props }: DayCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const lessons = props.lessons ?? schedule.lessonsOn(day);
  const holiday = schedule.holidayOn(day);
  return (
    <View
      testID={`lessons-on-${day}`}
      className="gap-2 rounded-card border border-sheet-line bg-sheet-card p-3"
    >
      <AppText size="small" strong tone="on-brand" role="heading" aria-level={2}>
        {dotted([format.dayTitle(day), day === agenda.today ? t('timetable.today') : undefined])}
      </AppText>
      {holiday && (
        <Fact icon="sparkles" tone="on-brand-warning">
          {holiday.name[format.locale]}
        </Fact>
      )}
      {lessons.map((lesson) => (
        <SheetLessonRow key={lesson.id} lesson={lesson} agenda={agenda} />
      ))}
      {lessons.length === 0 && !holiday && (
        <AppText size="small" tone="on-brand-muted">
          {t(schedule.covers(day) ? 'timetable.noLessons' : 'timetable.dayUnknown')}
        </AppText>
      )}
    </View>
  );
});
