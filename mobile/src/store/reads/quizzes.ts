import { testSchema, type Test } from '@portal/contract/quizzes';
import type { Read } from '../copies';

export const testRead = (id: string): Read<Test> => ({
  path: `/tests/${encodeURIComponent(id)}`,
  schema: testSchema,
  topic: 'tests',
});
