import { useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { daySchema } from '@portal/contract/common';
import type { Day } from '@portal/contract/time';
import { store } from '@/store';
import { lessonShown, sheetClosed, sheetShown } from '@/store/timetableSheet';
import { useAppState } from './useAppState';

type SheetLink = { day?: string; lesson?: string };

export const showLesson = (lessonId: string) => void store.dispatch(lessonShown(lessonId));
export const showDay = (day: Day) => void store.dispatch(sheetShown({ day }));
export const closeSheet = () => void store.dispatch(sheetClosed());

/** Whether the sheet is open. A notification or a link opens it through Today's address. */
export function useTimetableSheet(): boolean {
  const link = useLocalSearchParams<SheetLink>();
  const navigation = useNavigation<{ setParams(link: SheetLink): void }>();
  useEffect(() => {
    const view = { day: daySchema.safeParse(link.day).data, lessonId: link.lesson };
    if (!view.day && !view.lessonId) return;
    store.dispatch(sheetShown(view));
    // So that the same link opens it again.
    navigation.setParams({ day: undefined, lesson: undefined });
  }, [link.day, link.lesson, navigation]);
  const open = useAppState((state) => state.timetableSheet.open);
  return useIsFocused() && open;
}
