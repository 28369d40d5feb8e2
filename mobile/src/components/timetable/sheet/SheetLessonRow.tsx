import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { showLesson } from '@/hooks/useTimetableSheet';
import { nextLessonsOf, type Agenda } from '@/utils/timetable/agenda';
import type { TimedLesson } from '@/utils/timetable/schedule';
import { StatusBadge } from '../../StatusBadge';
import { LessonSummary, LessonTimes } from '../LessonSummary';

type SheetLessonRowProps = Readonly<{ lesson: TimedLesson; agenda: Agenda }>;

export function SheetLessonRow({ lesson, agenda }: SheetLessonRowProps) {
  const { t } = useTranslation();
  const isNow = agenda.phase.name === 'lesson' && agenda.phase.lessons.includes(lesson);
  const isNext = nextLessonsOf(agenda).includes(lesson);
  return (
    <Pressable
      role="button"
      testID="week-lesson"
      onPress={() => showLesson(lesson.id)}
      className={`flex-row gap-3 rounded-row border bg-sheet-row px-3 py-2.5 active:opacity-70 ${isNow ? 'border-on-brand' : 'border-sheet-line'}`}
    >
      <LessonTimes lesson={lesson} onBrand />
      <LessonSummary lesson={lesson} onBrand>
        {(isNow || isNext) && (
          <View className="pt-1.5">
            <StatusBadge
              onBrand
              tone="warning"
              icon={isNow ? 'play' : 'arrow-forward'}
              label={t(isNow ? 'timetable.now' : 'timetable.next')}
            />
          </View>
        )}
      </LessonSummary>
    </Pressable>
  );
}
