import type { Feature } from '../platform/http/types';
import { shareFiles } from '../uploads';
import { gradingRoutes } from './gradingRoutes';
import { officeRoutes } from './officeRoutes';
import { studentRoutes } from './studentRoutes';
import { isOwnAttachment } from './studentWork';

export const assignmentsFeature: Feature = ({ student, office }, portal) => {
  studentRoutes(student, portal);
  officeRoutes(office, portal);
  gradingRoutes(office, portal);
  shareFiles(portal, (studentId, url) => isOwnAttachment(portal, studentId, url));
};
