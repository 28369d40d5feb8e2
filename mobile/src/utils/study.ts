import type { Progress } from '@portal/contract/study';
import type { Playback } from '@/types/study';

/** Closing credits need not be watched. */
const FINISHED_FROM_PERCENT = 95;

export type Place = Pick<Progress, 'percent' | 'finished'> & Partial<Progress>;

/** The place saved later, and finished if either is. */
export function laterProgress(stored: Progress, unsent: Progress | undefined): Progress {
  const later = unsent && (unsent.savedAt ?? '') >= (stored.savedAt ?? '') ? unsent : stored;
  const { positionSec, pagePos, percent, savedAt } = later;
  const finished = stored.finished || Boolean(unsent?.finished);
  return { positionSec, pagePos, percent, savedAt, finished };
}

const percentOf = (part: number, whole: number) =>
  whole > 0 ? Math.max(0, Math.min(100, Math.round((part * 100) / whole))) : 0;

export function placeInPlayback({ positionSec, durationSec }: Playback): Place {
  const percent = percentOf(positionSec, durationSec);
  const atEnd = durationSec > 0 && durationSec - positionSec < 1;
  // What was played to its end starts again from the beginning.
  return {
    positionSec: atEnd ? 0 : Math.floor(positionSec),
    percent,
    finished: atEnd || percent >= FINISHED_FROM_PERCENT,
  };
}

export const placeInPdf = (page: number, pageCount: number): Place => ({
  pagePos: page,
  percent: percentOf(page, pageCount),
  finished: page >= pageCount,
});

/** A point in a lecture that holds at any text size: a block's index plus a share of its height. */
export function pointAt(heights: readonly number[], offset: number): number {
  let top = 0;
  for (const [index, height] of heights.entries()) {
    if (offset < top + height) return index + Math.max(0, offset - top) / height;
    top += height;
  }
  return Math.max(0, heights.length - 1);
}

export const offsetOf = (heights: readonly number[], point: number): number =>
  heights.reduce((sum, height, index) => sum + height * Math.max(0, Math.min(1, point - index)), 0);

/** The end counts as seen this near it. */
const END_SLACK = 24;

export function placeInLecture(
  heights: readonly number[],
  offset: number,
  viewport: number,
): Place {
  const total = offsetOf(heights, heights.length);
  const finished = offset + viewport >= total - END_SLACK;
  return {
    // One more pixel, since a screen rounds the offset of a block's top.
    pagePos: Math.floor(pointAt(heights, offset + 1)) + 1,
    percent: finished ? 100 : percentOf(offset + viewport, total),
    finished,
  };
}
