import { eq } from 'drizzle-orm';
import { invoicePaid, invoiceRefunded, invoiceVoided } from '../payments';
import type { Feature } from '../platform/http/types';
import { changeRetakes } from './applications';
import { officeRoutes } from './officeRoutes';
import { studentRoutes } from './studentRoutes';
import { retakes } from './tables';

export { attachRetakeExam, paidRetakes } from './applications';
export { retakeLapsed, type SeatedRetake } from './events';

/** What becomes of an application when something happens to its invoice. */
const EFFECTS = [
  [invoicePaid, { state: 'paid' }],
  [invoiceRefunded, { state: 'approved' }],
  [invoiceVoided, { state: 'submitted', invoiceId: null, comment: null }],
] as const;

export const retakesFeature: Feature = ({ student, office }, portal) => {
  studentRoutes(student, portal);
  officeRoutes(office, portal);
  for (const [event, change] of EFFECTS) {
    portal.events.on(event, (tx, { invoiceId }) =>
      changeRetakes(portal, tx, eq(retakes.invoiceId, invoiceId), change),
    );
  }
};
