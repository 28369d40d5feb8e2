import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { placeOf, type Lesson } from '@portal/contract/timetable';
import { useCopy } from '@/hooks/useAppState';
import { examsRead } from '@/store/reads/exams';
import { Changed } from './Changed';

function ExamWithoutRoom({ examId }: Readonly<{ examId: string }>) {
  const { t } = useTranslation();
  const exam = useCopy(examsRead)?.exams.find(({ id }) => id === examId);
  return t(exam?.isOnline ? 'exams.online' : 'timetable.noRoom');
}

/** Inside a line of text: the room and building, and what they were before a change. */
export function Place({ lesson }: Readonly<{ lesson: Lesson }>) {
  const { t } = useTranslation();
  const { room, building, previous, examId } = lesson;
  if (examId && !room && !building) return <ExamWithoutRoom examId={examId} />;
  const shownRoom = room || (building ? '' : t('timetable.noRoom'));
  if (previous?.building !== undefined) {
    return (
      <Changed
        before={placeOf({ room, building, ...previous })}
        after={placeOf({ room: shownRoom, building })}
      />
    );
  }
  return (
    <>
      {room && !previous?.room ? (
        <Text className="font-strong">{room}</Text>
      ) : (
        <Changed before={previous?.room} after={shownRoom} />
      )}
      {shownRoom && building ? ', ' : ''}
      {building}
    </>
  );
}
