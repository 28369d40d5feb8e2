import { useDeferredValue } from 'react';

const DRAW_AHEAD_PX = 250;
/** A list measures its first rows in rounds; a phone's screen holds about this many. */
const FIRST_ROUND = { initialDrawBatchSize: 6 };

/** The props that make a FlashList draw the rows in view first, and those beyond them after. */
export const useDrawAhead = (hasRows: boolean) => ({
  overrideProps: FIRST_ROUND,
  drawDistance: useDeferredValue(hasRows, false) ? DRAW_AHEAD_PX : 0,
});
