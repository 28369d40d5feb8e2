import {
  assignmentListSchema,
  assignmentSchema,
  type Assignment,
  type AssignmentList,
} from '@portal/contract/assignments';
import type { Read } from '../copies';

export const assignmentsRead: Read<AssignmentList> = {
  path: '/assignments',
  schema: assignmentListSchema,
  topic: 'assignments',
};

export const assignmentRead = (id: string): Read<Assignment> => ({
  path: `/assignments/${encodeURIComponent(id)}`,
  schema: assignmentSchema,
  topic: 'assignments',
});
