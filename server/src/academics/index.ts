import type { Feature } from '../platform/http/types';
import { directoryRoutes } from './routes';

export { attends, isInForce, type Enrolment } from './attends';
export { enrolmentsAroundGroups, enrolmentsOfStudents } from './enrolments';
export { ensureGroups, findGroups, subgroupName } from './groups';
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
  ensureSubjects,
  GROUPS_CHANGED,
  requireOwnSubject,
  studentsOfSubject,
  subjectById,
  subjectsOfGroups,
  subjectsOfStudent,
} from './subjects';
export {
  groupReference,
  groups,
  studentReference,
  students,
  subjectReference,
  subjects,
  type Subject,
} from './tables';

export const academicsFeature: Feature = ({ office }, portal) => {
  directoryRoutes(office, portal);
};
