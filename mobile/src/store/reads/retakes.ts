import { retakeListSchema, type RetakeList } from '@portal/contract/retakes';
import type { Read } from '../copies';

export const retakesRead: Read<RetakeList> = {
  path: '/retakes',
  schema: retakeListSchema,
  topic: 'retakes',
};
