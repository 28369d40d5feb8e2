import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { showLesson } from '@/hooks/useTimetableSheet';
import { dotted } from '@/utils/dotted';
import type { TimedLesson } from '@/utils/timetable/schedule';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeading } from './CardHeading';
import { Changed } from './Changed';
import { Fact } from './Fact';
import { LessonBadges } from './LessonBadges';
import { Place } from './Place';
import { TimeLeft } from './TimeLeft';

export function NowCard({ lesson }: Readonly<{ lesson: TimedLesson }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const label = dotted([t('timetable.now'), t(`timetable.types.${lesson.type}`)]);
  return (
    <Card variant="brand" testID="now-card" onPress={() => showLesson(lesson.id)}>
      <CardHeading label={label} tone="on-brand">
        <AppText size="caption" strong tone="on-brand">
          {format.timeSpan(lesson.startsAt, lesson.endsAt)}
        </AppText>
      </CardHeading>
      <AppText size="title" tone="on-brand">
        {lesson.subjectName}
      </AppText>
      <View>
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <Fact icon="location" tone="on-brand">
            <Place lesson={lesson} />
          </Fact>
          {lesson.teacherName ? (
            <Fact icon="person" tone="on-brand">
              <Changed before={lesson.previous?.teacherName} after={lesson.teacherName} />
            </Fact>
          ) : null}
        </View>
        <LessonBadges lesson={lesson} onBrand />
      </View>
      <TimeLeft from={lesson.startsAt} until={lesson.endsAt} />
    </Card>
  );
}
