import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Day } from '@portal/contract/time';
import { useFormat } from '@/hooks/useFormat';
import { useClockValue } from '@/hooks/useNow';
import { showDay, showLesson } from '@/hooks/useTimetableSheet';
import type { Next } from '@/utils/timetable/agenda';
import type { TimedLesson } from '@/utils/timetable/schedule';
import { andTeacher, dayLabel } from '@/utils/timetable/wording';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { CardHeading } from './CardHeading';
import { LessonBadges } from './LessonBadges';
import { Place } from './Place';

function Countdown({ until }: Readonly<{ until: number }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const span = useClockValue((now) => format.duration(until - now));
  return (
    <AppText size="caption" tone="muted" testID="countdown">
      {t('timetable.startsIn', { span })}
    </AppText>
  );
}

function NextLesson({ lesson, today }: Readonly<{ lesson: TimedLesson; today: Day }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const when = `${dayLabel(t, format, lesson.day, today)}, ${format.time(lesson.startsAt)}`;
  return (
    <Card testID="next-card" onPress={() => showLesson(lesson.id)}>
      <CardHeading label={`${t('timetable.next')} · ${when}`} tone="accent">
        <Countdown until={lesson.startsAt} />
      </CardHeading>
      <View className="gap-0.5">
        <AppText size="heading">{lesson.subjectName}</AppText>
        <AppText size="small" tone="muted">
          {t(`timetable.types.${lesson.type}`)} · <Place lesson={lesson} />
          {andTeacher(lesson)}
        </AppText>
        <LessonBadges lesson={lesson} />
      </View>
    </Card>
  );
}

export function NextCard({ next, today }: Readonly<{ next: Next; today: Day }>) {
  const { t } = useTranslation();
  const format = useFormat();
  if (next.name === 'lessons') {
    return next.lessons.map((lesson) => (
      <NextLesson key={lesson.id} lesson={lesson} today={today} />
    ));
  }
  if (next.name === 'unknown') {
    return (
      <ListRow testID="next-card" icon="cloud-offline-outline" title={t('timetable.nextUnknown')} />
    );
  }
  const { resumesOn } = next;
  return (
    <ListRow
      testID="next-card"
      icon="calendar-clear-outline"
      title={t('timetable.noneUpcoming')}
      detail={resumesOn && t('timetable.resumes', { day: format.day(resumesOn, 'full') })}
      onPress={resumesOn ? () => showDay(resumesOn) : undefined}
    />
  );
}
