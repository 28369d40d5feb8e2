import { z } from 'zod';
import { IDEMPOTENCY_HEADER } from '@portal/contract/common';
import { studentStorage } from '@/storage/storage';
import { refreshTopics, store } from '@/store';
import { outboxItemSchema, outboxSet, type OutboxItem } from '@/store/outbox';
import { backoff } from '@/utils/backoff';
import { codeOf, Failure } from '@/utils/failure';
import { clock } from './clock';
import { fileShelf } from './fileShelf';
import { newId } from './newId';
import { onFreshChance } from './presence';
import { currentSession, request } from './session';
import { uploadFile } from './uploads';

const STORAGE_KEY = 'outbox';

type NewItem = Pick<OutboxItem, 'kind' | 'method' | 'path' | 'body'> & Partial<OutboxItem>;

/** What a feature may add to the handling of its kind of item. */
export interface KindHandling {
  /** Sends the item some other way than by its method and path. */
  deliver?(item: OutboxItem, body: Record<string, unknown>): Promise<unknown>;
  /** Runs before the item leaves the outbox, so that the screen has no gap. */
  onSent?(item: OutboxItem, reply: unknown): unknown;
}

const handling = new Map<string, KindHandling>();
const busyLanes = new Map<string, Promise<void>>();
const waits = new Map<string, { failures: number; timer: ReturnType<typeof setTimeout> }>();

const items = () => store.getState().outbox;

async function save(next: OutboxItem[]): Promise<void> {
  const studentId = currentSession()?.studentId;
  if (!studentId) throw new Failure('unauthorized');
  store.dispatch(outboxSet(next));
  await studentStorage(studentId).write(STORAGE_KEY, next);
}

const changed = (id: string, change: Partial<OutboxItem>) =>
  items().map((item) => (item.id === id ? { ...item, ...change } : item));
const show = (id: string, change: Partial<OutboxItem>) =>
  store.dispatch(outboxSet(changed(id, change)));

async function uploadFiles({ id, files }: OutboxItem): Promise<string[]> {
  const total = files.reduce((sum, file) => sum + file.sizeBytes, 0) || 1;
  const uploaded = [...files];
  let done = 0;
  for (const [index, file] of files.entries()) {
    if (!file.url) {
      const onProgress = (share: number) =>
        show(id, { progress: (done + share * file.sizeBytes) / total });
      uploaded[index] = { ...file, url: (await uploadFile(file, onProgress)).url };
      await save(changed(id, { files: [...uploaded] }));
    }
    done += file.sizeBytes;
  }
  return uploaded.map(({ url }) => url ?? '');
}

async function send(item: OutboxItem): Promise<void> {
  const { id, method, path } = item;
  const { deliver, onSent } = handling.get(item.kind) ?? {};
  show(id, { state: 'sending' });
  const body = item.files.length > 0 ? { ...item.body, files: await uploadFiles(item) } : item.body;
  if (!items().some((each) => each.id === id)) return;
  const reply = await (deliver?.(item, body) ??
    request({ method, path, body, headers: { [IDEMPOTENCY_HEADER]: id } }, z.unknown()));
  await onSent?.(item, reply);
  await refreshTopics(item.topics);
  await discard(id);
}

/** Returns whether the lane may go on to its next item. */
async function recordFailure(item: OutboxItem, error: unknown): Promise<boolean> {
  const errorCode = codeOf(error);
  if (!(error instanceof Failure) || error.passing) {
    show(item.id, { state: 'failed', errorCode });
    return false;
  }
  // The server drops uploads that nothing has claimed for a week, so a retry sends them again.
  const files = item.files.map((file) => ({ ...file, url: undefined }));
  await (item.minor
    ? discard(item.id)
    : save(changed(item.id, { state: 'refused', errorCode, files })));
  return true;
}

async function sendInOrder(lane: string): Promise<void> {
  const { failures = 0, timer } = waits.get(lane) ?? {};
  clearTimeout(timer);
  waits.delete(lane);
  const next = () => items().find((item) => item.lane === lane && item.state !== 'refused');
  for (let item = next(); item; item = next()) {
    const sending = item;
    const goOn = await send(sending)
      .then(
        () => true,
        (error: unknown) => recordFailure(sending, error),
      )
      .catch(() => false);
    if (goOn) continue;
    const again = setTimeout(() => void drain(lane), backoff(failures));
    waits.set(lane, { failures: failures + 1, timer: again });
    break;
  }
  busyLanes.delete(lane);
}

function drain(lane: string): Promise<void> {
  // Deferred, so that the lane is marked busy before an empty one is freed.
  const draining = busyLanes.get(lane) ?? Promise.resolve(lane).then(sendInOrder);
  busyLanes.set(lane, draining);
  return draining;
}

/** Resolves once every lane is empty or has to wait. */
export const flushOutbox = (): Promise<unknown> =>
  Promise.all(items().map(({ lane }) => drain(lane)));
onFreshChance(flushOutbox);

export async function restoreOutbox(studentId: string): Promise<void> {
  const stored = await studentStorage(studentId).read(STORAGE_KEY, z.array(outboxItemSchema));
  const resumed = (stored ?? []).map((item) =>
    item.state === 'refused' ? item : { ...item, state: 'queued' as const },
  );
  store.dispatch(outboxSet(resumed));
}

/** Resolves with the item's id once it is stored on the phone. It is then sent exactly once. */
export async function enqueue(given: NewItem): Promise<string> {
  const defaults = { id: newId(), lane: given.kind, files: [], topics: [], createdAt: clock.now() };
  const item: OutboxItem = { ...defaults, ...given, state: 'queued', progress: 0 };
  const before = items();
  const stays = (other: OutboxItem) =>
    other.id !== item.id && !(item.slot && other.slot === item.slot);
  try {
    await save([...before.filter(stays), item]);
  } catch (error) {
    store.dispatch(outboxSet(before));
    throw error instanceof Failure ? error : new Failure('phone_full');
  }
  void drain(item.lane);
  return item.id;
}

export async function retry(id: string): Promise<void> {
  await save(changed(id, { state: 'queued', errorCode: undefined }));
  void flushOutbox();
}

/** Removes an item, and its files unless they go back to a draft. */
export async function discard(id: string, { keepFiles = false } = {}): Promise<void> {
  const files = items().find((item) => item.id === id)?.files ?? [];
  await save(items().filter((item) => item.id !== id));
  if (!keepFiles) await Promise.all(files.map((file) => fileShelf.remove(file)));
}

export const handleKinds = (kinds: Record<string, KindHandling>) =>
  Object.entries(kinds).forEach(([kind, how]) => handling.set(kind, how));
