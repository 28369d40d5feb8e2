import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCopy } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { closeSheet } from '@/hooks/useTimetableSheet';
import { useUnsentExcuseFor } from '@/hooks/useUnsentExcuses';
import { attendanceRead } from '@/store/reads/attendance';
import { rowOfLesson, type LessonRow } from '@/utils/attendance/rows';
import { dotted } from '@/utils/dotted';
import type { Agenda } from '@/utils/timetable/agenda';
import type { Schedule, TimedLesson } from '@/utils/timetable/schedule';
import { formerTime } from '@/utils/timetable/wording';
import { AppText } from '../../AppText';
import { LessonAttendance } from '../../attendance/LessonAttendance';
import { Button } from '../../Button';
import { RoundButton } from '../../RoundButton';
import { Changed } from '../Changed';
import { Fact } from '../Fact';
import { LessonBadges } from '../LessonBadges';
import { Place } from '../Place';
import { DayCard } from './DayCard';
import { SheetBody } from './SheetBody';
import { SheetHeader } from './SheetHeader';

const LATER_LESSONS_SHOWN = 4;

type LessonDetailsProps = Readonly<{
  schedule: Schedule;
  agenda: Agenda;
  lesson: TimedLesson;
  /** Set when the week lies behind these details. */
  onBack?: () => void;
}>;

function leaveFor(route: string) {
  closeSheet();
  router.push(route);
}

function GiveReason({ row }: Readonly<{ row: LessonRow }>) {
  const { t } = useTranslation();
  if (useUnsentExcuseFor(row)) return null;
  return (
    <Button
      variant="onBrand"
      testID="explain-lesson"
      icon="create-outline"
      label={t('attendance.giveReason')}
      onPress={() => leaveFor(`/excuse?lesson=${row.lessonId}`)}
    />
  );
}

export function LessonDetails({ schedule, agenda, lesson, onBack }: LessonDetailsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { subjectId, subgroup, examId, teacherName, previous } = lesson;
  const attendance = useCopy(attendanceRead);
  const mark = attendance && rowOfLesson(attendance, lesson.id);
  const after = Math.max(lesson.startsAt, agenda.at);
  const later = schedule.lessons
    .filter((each) => each.subjectId === subjectId && each.startsAt > after)
    .slice(0, LATER_LESSONS_SHOWN);
  return (
    <SheetBody>
      <SheetHeader
        title={lesson.subjectName}
        subtitle={dotted([
          t(`timetable.types.${lesson.type}`),
          subgroup && t('timetable.subgroup', { name: subgroup }),
        ])}
        leading={
          onBack && (
            <RoundButton
              variant="onBrand"
              icon="chevron-back"
              label={t('common.back')}
              onPress={onBack}
              testID="back-to-week"
            />
          )
        }
      />
      <View
        testID="lesson-details"
        className="gap-2 rounded-card border border-sheet-line bg-sheet-card p-4"
      >
        <Fact icon="calendar" tone="on-brand">
          {format.dayTitle(lesson.day)}
        </Fact>
        <Fact icon="time" tone="on-brand">
          <Changed
            before={formerTime(format, lesson)}
            after={format.timeSpan(lesson.start, lesson.end)}
          />
        </Fact>
        <Fact icon="location" tone="on-brand">
          <Place lesson={lesson} />
        </Fact>
        <View>
          {!examId && (
            <Fact icon="person" tone="on-brand">
              <Changed
                before={previous?.teacherName}
                after={teacherName || t('timetable.noTeacher')}
              />
            </Fact>
          )}
          <LessonBadges lesson={lesson} onBrand>
            <LessonAttendance lesson={lesson} onBrand />
          </LessonBadges>
        </View>
      </View>
      {mark?.state === 'unexcused' && <GiveReason row={mark} />}
      <Button
        variant="onBrand"
        testID="open-subject"
        icon={examId ? 'school-outline' : 'book-outline'}
        label={t(examId ? 'timetable.openExam' : 'timetable.openSubject')}
        onPress={() => leaveFor(examId ? `/exam/${examId}` : `/subject/${subjectId}`)}
      />
      <AppText size="heading" tone="on-brand" role="heading" aria-level={2} className="pt-2">
        {t(later.length > 0 ? 'timetable.laterLessons' : 'timetable.noLaterLessons')}
      </AppText>
      {[...new Set(later.map(({ day }) => day))].map((day) => (
        <DayCard
          key={day}
          schedule={schedule}
          agenda={agenda}
          day={day}
          lessons={later.filter((each) => each.day === day)}
        />
      ))}
    </SheetBody>
  );
}
