import { gradeListSchema, type GradeList } from '@portal/contract/grades';
import type { Read } from '../copies';

export const gradesRead: Read<GradeList> = {
  path: '/grades',
  schema: gradeListSchema,
  topic: 'grades',
};
