import { offerImport } from '../imports';
import type { Feature } from '../platform/http/types';
import { enrolmentRoutes } from './enrolmentRoutes';
import { enrolmentsImport } from './enrolmentsImport';
import { directoryRoutes } from './routes';
import { semestersImport } from './semestersImport';
import { subjectRoutes } from './subjectRoutes';
import { subjectsImport } from './subjectsImport';

export { attends, isInForce, type Enrolment } from './attends';
export { announceGroups, GROUPS_CHANGED, semestersChanged, subjectsMerging } from './changes';
export { enrolmentsAroundGroups, enrolmentsOfStudents } from './enrolments';
export { ensureListedGroups, findGroups, groupNamesIn, subgroupName } from './groups';
export { memberships, type Membership } from './membership';
export { moveSubject } from './merge';
export { ownSubjects } from './ownSubjects';
export { saveRoster } from './roster';
export { studentNoParamsSchema } from './routes';
export { semesterFinder, semesterOn, semestersOfGroups, type Semester } from './semesters';
export {
  changeStudent,
  selectStudents,
  studentById,
  studentByNo,
  studentFinder,
  STUDENTS_CHANGED,
  type StudentRecord,
} from './students';
export {
  distinctNames,
  ensureSubjects,
  requireOwnSubject,
  studentsOfSubject,
  subjectById,
  subjectsOfGroups,
  subjectSpeller,
} from './subjects';
export {
  enrolments,
  groupReference,
  groups,
  semesters,
  studentReference,
  students,
  subjectReference,
  subjects,
  type Subject,
} from './tables';

export const academicsFeature: Feature = ({ office }, portal) => {
  directoryRoutes(office, portal);
  subjectRoutes(office, portal);
  enrolmentRoutes(office, portal);
  offerImport(portal, semestersImport);
  offerImport(portal, subjectsImport);
  offerImport(portal, enrolmentsImport);
};
