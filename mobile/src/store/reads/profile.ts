import { studentSchema, type Student } from '@portal/contract/accounts';
import type { Read } from '../copies';

export const profileRead: Read<Student> = {
  path: '/me',
  schema: studentSchema,
  topic: 'profile',
  transient: true,
};
