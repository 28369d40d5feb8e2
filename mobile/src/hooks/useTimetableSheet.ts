import { router, useLocalSearchParams } from 'expo-router';
import { daySchema } from '@portal/contract/common';
import type { Day } from '@portal/contract/time';

// The sheet's state is in Today's address, so that a notification or a link can open it.

export const showLesson = (lessonId: string | undefined) => router.setParams({ lesson: lessonId });
export const showDay = (day: Day) => router.setParams({ day, lesson: undefined });
export const closeSheet = () => router.setParams({ day: undefined, lesson: undefined });

export function useTimetableSheet(): { day?: Day; lessonId?: string } {
  const { day, lesson } = useLocalSearchParams<{ day?: string; lesson?: string }>();
  return { day: daySchema.safeParse(day).data, lessonId: lesson };
}
