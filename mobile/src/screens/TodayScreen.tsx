import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { useCachedRead } from '@/hooks/useCachedRead';
import { useFormat } from '@/hooks/useFormat';
import { useNow, useToday } from '@/hooks/useNow';
import { timetableRead } from '@/store/reads/timetable';

export function TodayScreen() {
  const format = useFormat();
  const now = useNow();
  const read = useCachedRead(timetableRead);
  const ahead = read.data?.lessons.filter(({ end }) => Date.parse(end) > now).slice(0, 2);
  return (
    <Screen
      tab
      testID="today-screen"
      read={read}
      title={format.dayTitle(useToday())}
      subtitle={format.time(now)}
    >
      {ahead?.map((lesson) => (
        <Card key={lesson.id} testID={Date.parse(lesson.start) <= now ? 'now-card' : 'next-card'}>
          <AppText size="heading">{lesson.subjectName}</AppText>
          <AppText tone="muted">{`${format.moment(lesson.start)} · ${lesson.room}`}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
