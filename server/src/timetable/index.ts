import { announceGroups, semestersChanged } from '../academics';
import { offerImport } from '../imports';
import type { Feature } from '../platform/http/types';
import { feedRoutes } from './feedRoutes';
import { holidayRoutes } from './holidayRoutes';
import { timetableImport } from './import';
import { lessonRoutes } from './lessonRoutes';
import { refileLessons } from './refile';
import { studentRoutes } from './studentRoutes';

export { lessonsDeleting } from './changes';
export { scheduleExam } from './examLessons';
export { lessonsOfStudent, teachersOfStudent, type StudentLesson } from './studentLessons';
export { lessons } from './tables';

export const timetableFeature: Feature = (routes, portal) => {
  studentRoutes(routes.busyRead, portal);
  feedRoutes(routes, portal);
  lessonRoutes(routes.office, portal);
  holidayRoutes(routes.office, portal);
  offerImport(portal, timetableImport);
  portal.events.on(semestersChanged, async (tx, { groupIds }) => {
    await announceGroups(portal, tx, await refileLessons(portal, tx, groupIds));
  });
};
