import type { Feature } from '../platform/http/types';
import { shareFiles } from '../uploads';
import { officeRoutes } from './officeRoutes';
import { chatSocket } from './socket';
import { studentRoutes } from './studentRoutes';
import { isImageSentTo } from './threads';

export const chatFeature: Feature = ({ student, office }, portal) => {
  studentRoutes(student, portal);
  chatSocket(student, portal);
  officeRoutes(office, portal);
  shareFiles(portal, (studentId, url) => isImageSentTo(portal.db, studentId, url));
};
