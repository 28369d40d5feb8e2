import { useDeferredValue, type ReactNode } from 'react';

type TopFirstProps = Readonly<{
  /** Enough rows to fill a phone's screen. */
  count: number;
  children: readonly ReactNode[];
}>;

/** Draws the rows in view at once, and those below them right after, without holding up a tap. */
export function TopFirst({ count, children }: TopFirstProps) {
  const drawn = useDeferredValue(children.length, 0);
  return drawn > 0 ? children : children.slice(0, count);
}
