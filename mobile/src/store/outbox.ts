import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { TOPICS } from '@portal/contract/live';
import { localFileSchema } from '@/storage/localFile';
import { studentLeft } from './account';

export const outboxItemSchema = z.object({
  /** Also the request's Idempotency-Key. */
  id: z.string(),
  kind: z.string(),
  /** The items of one lane are sent in order; lanes do not wait for each other. */
  lane: z.string(),
  /** A newer item with the same slot takes the place of an older one. */
  slot: z.string().optional(),
  method: z.enum(['POST', 'PUT', 'PATCH', 'DELETE']),
  path: z.string(),
  body: z.record(z.string(), z.unknown()),
  /** Uploaded first; their addresses are then sent as the body's `files`. */
  files: z.array(localFileSchema.extend({ url: z.string().optional() })),
  /** Read again once the item has been sent. */
  topics: z.array(z.enum(TOPICS)),
  /** Nothing that the student would miss: dropped if refused, and no reason to warn at sign-out. */
  minor: z.boolean().optional(),
  createdAt: z.number(),
  /** `failed` is tried again by itself; `refused` waits for the student to retry or discard it. */
  state: z.enum(['queued', 'sending', 'failed', 'refused']),
  errorCode: z.string().optional(),
  /** The share of its files that has been uploaded. */
  progress: z.number(),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: (): OutboxItem[] => [],
  reducers: {
    outboxSet: (_items, { payload }: PayloadAction<OutboxItem[]>) => payload,
  },
  extraReducers: (builder) => builder.addCase(studentLeft, () => []),
});
export const { outboxSet } = outboxSlice.actions;
