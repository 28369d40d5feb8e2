import { addDays, dayOf, startOfDay, toIso, type Day } from '@portal/contract/time';

/** The office speaks of an enrolment's first and last day; it is stored as two instants. */
export const enrolmentDates = (utcOffset: number) => ({
  startsAt: (firstDay: Day) => toIso(startOfDay(firstDay, utcOffset)),
  endsAt: (lastDay: Day) => toIso(startOfDay(addDays(lastDay, 1), utcOffset)),
  firstDay: (startsAt: string) => dayOf(Date.parse(startsAt), utcOffset),
  lastDay: (endsAt: string) => dayOf(Date.parse(endsAt) - 1, utcOffset),
});
