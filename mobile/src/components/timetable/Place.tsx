import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { placeOf, type Lesson } from '@portal/contract/timetable';
import { Changed } from './Changed';

/** Inside a line of text: the room and building, and what they were before a change. */
export function Place({ lesson }: Readonly<{ lesson: Lesson }>) {
  const { t } = useTranslation();
  const { room, building, previous } = lesson;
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
