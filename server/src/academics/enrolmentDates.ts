import { addDays, dayOf, type Day } from '@portal/contract/time';
import type { Clock } from '../platform/clock';

/** The office speaks of an enrolment's first and last day; it is stored as two instants. */
export const enrolmentDates = (clock: Clock) => ({
  startsAt: (firstDay: Day) => clock.dawnOf(firstDay),
  endsAt: (lastDay: Day) => clock.dawnOf(addDays(lastDay, 1)),
  firstDay: (startsAt: string) => clock.dayAt(startsAt),
  lastDay: (endsAt: string) => dayOf(Date.parse(endsAt) - 1, clock.utcOffset),
});
