import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Lesson } from '@portal/contract/timetable';
import { useFormat } from '@/hooks/useFormat';
import { changesOf } from '@/utils/timetable/wording';
import { StatusBadge } from '../StatusBadge';

type LessonBadgesProps = Readonly<{ lesson: Lesson; onBrand?: boolean; children?: ReactNode }>;

/** What has changed about a lesson, followed by any further badges. It takes no room when empty. */
export function LessonBadges({ lesson, onBrand, children }: LessonBadgesProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="flex-row flex-wrap gap-x-1.5">
      {changesOf(t, format, lesson).map((change) => (
        <View key={change.label} className="max-w-full pt-1.5">
          <StatusBadge {...change} onBrand={onBrand} />
        </View>
      ))}
      {children}
    </View>
  );
}
