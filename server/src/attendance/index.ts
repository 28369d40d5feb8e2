import { offerImport } from '../imports';
import type { Feature } from '../platform/http/types';
import { lessonsDeleting } from '../timetable';
import { excuseRoutes } from './excuseRoutes';
import { attendanceImport } from './import/attendanceImport';
import { refuseDeletingMarked } from './register';
import { registerRoutes } from './registerRoutes';
import { rulesOf } from './rules';
import { studentRoutes } from './studentRoutes';

export { isBarred } from './overview';

export const attendanceFeature: Feature = ({ student, office }, portal) => {
  // A bad setting stops the start, rather than the first read.
  rulesOf(portal);
  studentRoutes(student, portal);
  registerRoutes(office, portal);
  excuseRoutes(office, portal);
  offerImport(portal, attendanceImport);
  portal.events.on(lessonsDeleting, (tx, { lessonIds }) => refuseDeletingMarked(tx, lessonIds));
};
