import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { showLesson } from '@/hooks/useTimetableSheet';
import { isHeld, type TimedLesson } from '@/utils/timetable/schedule';
import { timelineOf, type Progress } from '@/utils/timetable/timeline';
import { AppText } from '../AppText';
import { LessonSummary, LessonTimes } from './LessonSummary';

const TIMES_WIDTH = 44;
const MAX_TIMES_SCALE = 1.4;

const LOOKS = {
  past: { dot: 'size-2.5 bg-muted', box: 'border-line' },
  current: { dot: 'size-3.5 border-2 border-line bg-accent', box: 'border-accent bg-surface' },
  coming: { dot: 'size-2.5 border-2 border-muted bg-background', box: 'border-line bg-surface' },
} as const;

type RailProps = Readonly<{ times?: ReactNode; dot?: string; children: ReactNode }>;

/** One stop on the line: its time, its dot and its content. */
function Rail({ times, dot, children }: RailProps) {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_TIMES_SCALE);
  return (
    <View className="flex-row items-center">
      <View style={{ width: TIMES_WIDTH * scale }}>{times}</View>
      <View className="w-6 items-center justify-center self-stretch">
        <View className="absolute inset-y-0 w-0.5 bg-line" />
        {dot && <View className={`rounded-full ${dot}`} />}
      </View>
      <View className="flex-1 py-1">{children}</View>
    </View>
  );
}

const LessonStop = memo(function LessonStop(
  props: Readonly<{ lesson: TimedLesson; progress: Progress }>,
) {
  const { lesson, progress } = props;
  const { dot, box } = LOOKS[isHeld(lesson) || progress === 'coming' ? progress : 'past'];
  return (
    <Pressable
      role="button"
      testID={`timeline-${progress}`}
      onPress={() => showLesson(lesson.id)}
      className="active:opacity-70"
    >
      <Rail times={<LessonTimes lesson={lesson} />} dot={dot}>
        <View className={`flex-row rounded-row border px-3 py-2.5 ${box}`}>
          <LessonSummary lesson={lesson} />
        </View>
      </Rail>
    </Pressable>
  );
});

function NowMarker() {
  const { t } = useTranslation();
  const time = useFormat().time(useNow());
  const label = (
    <AppText size="caption" strong tabular tone="accent" maxFontSizeMultiplier={MAX_TIMES_SCALE}>
      {time}
    </AppText>
  );
  return (
    <Rail times={label} dot={LOOKS.current.dot}>
      <View testID="now-marker" className="flex-row items-center gap-2">
        <View className="h-0.5 flex-1 rounded-full bg-accent" />
        <AppText size="caption" strong tone="accent">
          {t('timetable.now')}
        </AppText>
      </View>
    </Rail>
  );
}

export function Timeline({
  lessons,
  at,
}: Readonly<{ lessons: readonly TimedLesson[]; at: number }>) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View testID="timeline">
      {timelineOf(lessons, at).map((entry) => {
        if (entry.kind === 'now') return <NowMarker key={entry.key} />;
        if (entry.kind === 'lesson') {
          return <LessonStop key={entry.key} lesson={entry.lesson} progress={entry.progress} />;
        }
        return (
          <Rail key={entry.key}>
            <AppText size="caption" tone="muted" className="px-3">
              {`${t('timetable.break')} · ${format.duration(entry.length)}`}
            </AppText>
          </Rail>
        );
      })}
    </View>
  );
}
