import type { TFunction } from 'i18next';
import { awaitsWork, type AssignmentSummary } from '@portal/contract/assignments';
import { HOUR } from '@portal/contract/time';
import type { Format } from './format';
import type { Reminder } from './reminders';

const LAST_CALL_HOURS = 1;

/** At the lead time and an hour before each deadline, until the server has the work. */
export function deadlineReminders(
  assignments: readonly AssignmentSummary[],
  leadHours: number,
  t: TFunction,
  format: Format,
): Reminder[] {
  return assignments
    .filter(({ state }) => awaitsWork(state))
    .flatMap(({ id, title, subjectName: subject, deadline }) =>
      [...new Set([leadHours, LAST_CALL_HOURS])].map((hours) => ({
        id: `deadline ${id} ${hours}`,
        at: Date.parse(deadline) - hours * HOUR,
        until: Date.parse(deadline),
        title: t(hours === LAST_CALL_HOURS ? 'assignments.lastHour' : 'assignments.dueSoon', {
          title,
        }),
        body: `${subject} · ${t('assignments.due', { when: format.moment(deadline) })}`,
        targetRoute: `/assignment/${id}`,
      })),
    );
}
