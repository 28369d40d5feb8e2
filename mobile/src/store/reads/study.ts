import type { z } from 'zod';
import {
  openMaterialSchema,
  openTopicSchema,
  subjectListSchema,
  subjectPathSchema,
  type SubjectList,
} from '@portal/contract/study';
import type { Read } from '../copies';

/** Without a semester, the current one. */
export const subjectsRead = (semester?: number): Read<SubjectList> => ({
  path: semester ? `/subjects?semester=${semester}` : '/subjects',
  schema: subjectListSchema,
  topic: 'study',
});

const readById =
  <Data>(collection: string, schema: z.ZodType<Data>) =>
  (id: string): Read<Data> => ({
    path: `/${collection}/${encodeURIComponent(id)}`,
    schema,
    topic: 'study',
  });

export const subjectRead = readById('subjects', subjectPathSchema);
export const topicRead = readById('topics', openTopicSchema);
export const materialRead = readById('materials', openMaterialSchema);
