import { useRef, useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import { offsetOf, placeInLecture, pointAt } from '@/utils/study';
import type { SavedPlace } from './useProgress';

/** Layout events come one block at a time; this long after the last, the page has settled. */
const SETTLE_MS = 60;

/** Keeps a scrolling lecture on the same words through loading and resizing, and saves the place. */
export function useReadingPlace(blockCount: number, { currentPlace, report }: SavedPlace) {
  const ref = useRef<ScrollView>(null);
  const [page] = useState(() => ({
    heights: [] as number[],
    point: currentPlace().pagePos - 1,
    offset: 0,
    viewport: 0,
    settled: false,
    timer: undefined as ReturnType<typeof setTimeout> | undefined,
  }));
  const heights = () => Array.from({ length: blockCount }, (_, index) => page.heights[index] ?? 0);

  function settle() {
    if (!ref.current || page.viewport === 0) return;
    const y = offsetOf(heights(), page.point);
    if (Math.abs(y - page.offset) > 1) ref.current.scrollTo({ y, animated: false });
    page.offset = y;
    page.settled = true;
    if (page.heights.length >= blockCount) report(placeInLecture(heights(), y, page.viewport));
  }

  const measure =
    (keep: (height: number) => void) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      keep(layout.height);
      page.settled = false;
      clearTimeout(page.timer);
      page.timer = setTimeout(settle, SETTLE_MS);
    };

  return {
    onBlockLayout: (index: number) => measure((height) => (page.heights[index] = height)),
    scrollProps: {
      ref,
      scrollEventThrottle: 100,
      onLayout: measure((height) => (page.viewport = height)),
      onScroll({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>) {
        page.offset = contentOffset.y;
        if (!page.settled) return;
        page.point = pointAt(heights(), page.offset);
        report(placeInLecture(heights(), page.offset, page.viewport));
      },
    },
  };
}
