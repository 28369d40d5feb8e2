import type { ExcuseScope, ReasonCategory } from '@portal/contract/attendance';
import { okSchema } from '@portal/contract/common';
import { refreshTopics } from '@/store';
import type { OutboxItem } from '@/store/outbox';
import type { LocalFile } from '@/types/device';
import { enqueue } from './outbox';
import { request } from './session';

export const EXCUSE_KIND = 'excuse';

type ExcuseBody = ExcuseScope & { category: ReasonCategory; text: string };
export type UnsentExcuse = ExcuseBody & { item: OutboxItem };

export const queueExcuse = (body: ExcuseBody, files: LocalFile[]) =>
  enqueue({
    kind: EXCUSE_KIND,
    method: 'POST',
    path: '/excuses',
    body,
    files,
    topics: ['attendance'],
  });

export async function withdrawExcuse(id: string): Promise<void> {
  await request({ method: 'DELETE', path: `/excuses/${id}` }, okSchema);
  await refreshTopics(['attendance']);
}
