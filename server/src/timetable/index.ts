import { offerImport } from '../imports';
import type { Feature } from '../platform/http/types';
import { studentRoutes } from './studentRoutes';
import { timetableImport } from './timetableImport';

export { lessonsOfStudent, type StudentLesson } from './studentLessons';
export { lessons } from './tables';

export const timetableFeature: Feature = ({ student }, portal) => {
  studentRoutes(student, portal);
  offerImport(portal, timetableImport);
};
