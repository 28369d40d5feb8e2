import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '@portal/contract/time';
import { useAppState } from '@/hooks/useAppState';
import type { CachedRead } from '@/hooks/useCachedRead';
import { useAgenda } from '@/hooks/useSchedule';
import { closeSheet, showDay } from '@/hooks/useTimetableSheet';
import type { Schedule } from '@/utils/timetable/schedule';
import { Sheet } from '../../Sheet';
import { LessonDetails } from './LessonDetails';
import { MonthPicker } from './MonthPicker';
import { WeekView } from './WeekView';

export type TimetableSheetProps = Readonly<{ read: CachedRead<unknown>; schedule: Schedule }>;

function SheetContent({ read, schedule }: TimetableSheetProps) {
  const day = useAppState((state) => state.timetableSheet.day);
  const lessonId = useAppState((state) => state.timetableSheet.lessonId);
  const agenda = useAgenda(schedule);
  const [picking, setPicking] = useState(false);
  const lesson = schedule.lessons.find(({ id }) => id === lessonId);
  if (lesson) {
    const onBack = day ? () => showDay(day) : undefined;
    return (
      <LessonDetails
        key={lesson.id}
        schedule={schedule}
        agenda={agenda}
        lesson={lesson}
        onBack={onBack}
      />
    );
  }

  // Also where a link to a lesson that is gone lands.
  const shown = day ?? agenda.today;
  if (picking) {
    const pick = (picked: Day) => {
      showDay(picked);
      setPicking(false);
    };
    return <MonthPicker schedule={schedule} day={shown} today={agenda.today} onPick={pick} />;
  }
  return (
    <WeekView
      read={read}
      schedule={schedule}
      agenda={agenda}
      day={shown}
      onPickDate={() => setPicking(true)}
    />
  );
}

export function TimetableSheet(props: TimetableSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet testID="timetable-sheet" label={t('timetable.title')} onClose={closeSheet}>
      <SheetContent {...props} />
    </Sheet>
  );
}
