import { z } from 'zod';
import { MAX_SCORE } from '@portal/contract/grades';
import { readSettings } from '../platform/config';
import { perPortal } from '../platform/portal';

export const FAILING_MARK = 2;

const threshold = z.coerce.number().min(0).max(MAX_SCORE);

/** The university's rule that turns a score into a mark from 2 to 5. */
export const scaleOf = perPortal(({ config }) => {
  const {
    PORTAL_GRADE_5_FROM: five,
    PORTAL_GRADE_4_FROM: four,
    PORTAL_GRADE_3_FROM: three,
  } = readSettings(config.env, {
    PORTAL_GRADE_5_FROM: threshold.default(90),
    PORTAL_GRADE_4_FROM: threshold.default(70),
    PORTAL_GRADE_3_FROM: threshold.default(60),
  });
  if (five <= four || four <= three) {
    throw new Error('Bad setting. PORTAL_GRADE_5_FROM, _4_FROM and _3_FROM must fall in turn.');
  }
  return (score: number) =>
    FAILING_MARK + [three, four, five].filter((from) => score >= from).length;
});

/** The credit-weighted mean mark. While any subject's credits are unknown, all weigh the same. */
export function gpaOf(marks: readonly { mark: number; credits: number | null }[]): number | null {
  const weighted = marks.every(({ credits }) => credits !== null);
  let points = 0;
  let total = 0;
  for (const { mark, credits } of marks) {
    const weight = weighted ? Number(credits) : 1;
    points += mark * weight;
    total += weight;
  }
  return total === 0 ? null : Math.round((points * 100) / total) / 100;
}
