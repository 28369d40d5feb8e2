import { HOUR } from '@portal/contract/time';
import { offerImport } from '../imports';
import type { Feature } from '../platform/http/types';
import { officeRoutes } from './officeRoutes';
import { forgetExpiredSessions } from './sessions';
import { studentRoutes } from './studentRoutes';
import { studentsImport } from './studentsImport';

export { isSessionOpen, signOut } from './sessions';
export { studentGuard } from './studentGuard';

export const accountsFeature: Feature = (routes, portal) => {
  studentRoutes(routes, portal);
  officeRoutes(routes.office, portal);
  offerImport(portal, studentsImport);
  portal.jobs.every(HOUR, 'forget expired sessions', () => forgetExpiredSessions(portal));
};
