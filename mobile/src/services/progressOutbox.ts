import { materialSchema, type Progress } from '@portal/contract/study';
import { store } from '@/store';
import { amendCopy } from '@/store/copies';
import { materialRead, topicRead } from '@/store/reads/study';
import { enqueue, type KindHandling } from './outbox';

export const PROGRESS_KIND = 'progress';

export const progressSlotOf = (materialId: string) => `progress ${materialId}`;

export const queueProgress = (materialId: string, progress: Progress, justFinished: boolean) =>
  enqueue({
    kind: PROGRESS_KIND,
    slot: progressSlotOf(materialId),
    minor: true,
    method: 'PUT',
    path: `${materialRead(materialId).path}/progress`,
    body: progress,
    // A finish can open the next topic. Any other save changes only the two copies below.
    topics: justFinished ? ['study'] : [],
  });

export const progressHandling: KindHandling = {
  async onSent(_item, reply) {
    const saved = materialSchema.parse(reply);
    await store.dispatch(amendCopy(materialRead(saved.id), (old) => ({ ...old, ...saved })));
    await store.dispatch(
      amendCopy(topicRead(saved.topicId), (topic) => ({
        ...topic,
        materials: topic.materials.map((old) => (old.id === saved.id ? saved : old)),
      })),
    );
  },
};
