import { examListSchema, type ExamList } from '@portal/contract/exams';
import type { Read } from '../copies';

export const examsRead: Read<ExamList> = { path: '/exams', schema: examListSchema, topic: 'exams' };
