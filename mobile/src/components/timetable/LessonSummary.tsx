import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { isHeld, type TimedLesson } from '@/utils/timetable/schedule';
import { andTeacher } from '@/utils/timetable/wording';
import { AppText } from '../AppText';
import { LessonAttendance } from '../attendance/LessonAttendance';
import { LessonBadges } from './LessonBadges';
import { Place } from './Place';

type LessonPartProps = Readonly<{ lesson: TimedLesson; onBrand?: boolean }>;

/** A row's start and end, one over the other. */
export function LessonTimes({ lesson, onBrand }: LessonPartProps) {
  const format = useFormat();
  return (
    <View>
      <AppText
        size="small"
        strong
        tabular
        tone={onBrand ? 'on-brand' : 'text'}
        maxFontSizeMultiplier={1.4}
      >
        {format.time(lesson.startsAt)}
      </AppText>
      <AppText
        size="small"
        tabular
        tone={onBrand ? 'on-brand-muted' : 'muted'}
        maxFontSizeMultiplier={1.4}
      >
        {format.time(lesson.endsAt)}
      </AppText>
    </View>
  );
}

/** A row's subject, place and badges, on Today and in the week sheet. */
export function LessonSummary({
  lesson,
  onBrand,
  children,
}: LessonPartProps & { children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1">
      <AppText
        strong
        tone={onBrand ? 'on-brand' : 'text'}
        className={isHeld(lesson) ? '' : 'line-through'}
      >
        {lesson.subjectName}
      </AppText>
      <AppText size="small" tone={onBrand ? 'on-brand-muted' : 'muted'}>
        {t(`timetable.types.${lesson.type}`)} · <Place lesson={lesson} />
        {onBrand && andTeacher(lesson)}
      </AppText>
      <LessonBadges lesson={lesson} onBrand={onBrand}>
        {children}
        <LessonAttendance lesson={lesson} onBrand={onBrand} />
      </LessonBadges>
    </View>
  );
}
