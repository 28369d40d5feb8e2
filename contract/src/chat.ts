import { z } from 'zod';
import { errorSchema, idSchema, instantSchema } from './common';
import { fileUrlSchema } from './uploads';

export const MAX_MESSAGE_CHARACTERS = 4000;
export const MESSAGES_PER_PAGE = 50;

export const messageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  /** Counts 1, 2, 3 within the thread, with no gaps. It alone decides the order. */
  seq: z.number().int(),
  clientId: z.string().nullable(),
  fromStudent: z.boolean(),
  text: z.string(),
  imageUrl: z.string().nullable(),
  sentAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const newMessageSchema = z
  .object({
    /** Chosen by the sender. A thread stores one message for each, however often it is sent. */
    clientId: idSchema.optional(),
    text: z.string().trim().max(MAX_MESSAGE_CHARACTERS).default(''),
    imageUrl: fileUrlSchema.nullish(),
  })
  .refine(({ text, imageUrl }) => text !== '' || Boolean(imageUrl), 'needs text or an image');
export type NewMessage = z.infer<typeof newMessageSchema>;

export const threadSchema = z.object({
  id: idSchema,
  teacherName: z.string(),
  lastMessageAt: instantSchema.nullable(),
  /** The start of the last message; empty for an image alone. */
  preview: z.string(),
  /** The teacher's messages that the student has not seen. */
  unread: z.number().int(),
});
export type ChatThread = z.infer<typeof threadSchema>;

export const threadListSchema = z.object({ threads: z.array(threadSchema) });
export type ThreadList = z.infer<typeof threadListSchema>;

/** The messages are oldest first. */
export const conversationSchema = z.object({
  thread: threadSchema,
  messages: z.array(messageSchema),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const teacherListSchema = z.object({
  teachers: z.array(z.object({ name: z.string(), subjects: z.array(z.string()) })),
});
export type TeacherList = z.infer<typeof teacherListSchema>;

export const sendEventSchema = newMessageSchema.safeExtend({
  type: z.literal('message:send'),
  threadId: idSchema,
  clientId: idSchema,
});

export const chatEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message:new'), message: messageSchema }),
  z.object({ type: z.literal('message:ack'), clientId: idSchema, message: messageSchema }),
  z.object({
    type: z.literal('message:error'),
    clientId: idSchema.nullable(),
    /** What the same request would get over HTTP. */
    status: z.number().int(),
    error: errorSchema,
  }),
]);
export type ChatEvent = z.infer<typeof chatEventSchema>;
