import { idCardSchema, type IdCard } from '@portal/contract/studentId';
import type { Read } from '../copies';

export const studentIdRead: Read<IdCard> = {
  path: '/student-id',
  schema: idCardSchema,
  topic: 'profile',
};
