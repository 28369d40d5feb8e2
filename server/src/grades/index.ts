import { offerImport } from '../imports';
import type { Feature } from '../platform/http/types';
import { gradesImport } from './gradesImport';
import { gradeRoutes } from './routes';
import { scaleOf } from './scale';

export { setGrades } from './setGrades';
export { grades } from './tables';
export { gradesOfStudent } from './transcript';

export const gradesFeature: Feature = (routes, portal) => {
  // Read now, so that a bad setting stops the start and not the first import.
  scaleOf(portal);
  gradeRoutes(routes, portal);
  offerImport(portal, gradesImport);
};
