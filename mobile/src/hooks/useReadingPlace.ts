import { useEffect, useEffectEvent, useRef, useState } from 'react';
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
export function useReadingPlace(blockCount: number, place: SavedPlace) {
  const { progress, currentPlace, takeLaterPlace, report } = place;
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
  const allMeasured = () => Object.keys(page.heights).length >= blockCount;

  function reportPlace() {
    if (allMeasured()) report(placeInLecture(heights(), page.offset, page.viewport));
  }

  function settle() {
    if (!ref.current || page.viewport === 0) return;
    const y = offsetOf(heights(), page.point);
    // The blocks that are still to be drawn may be needed to scroll that far.
    if (!allMeasured() && y + page.viewport > offsetOf(heights(), blockCount)) return;
    if (Math.abs(y - page.offset) > 1) ref.current.scrollTo({ y, animated: false });
    page.offset = y;
    page.settled = true;
    reportPlace();
  }

  const followOtherDevice = useEffectEvent(() => {
    const later = takeLaterPlace();
    if (!later) return;
    Object.assign(page, { point: later.pagePos - 1, settled: false });
    settle();
  });
  useEffect(() => followOtherDevice(), [progress.savedAt]);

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
        reportPlace();
      },
    },
  };
}
