import {
  conversationSchema,
  teacherListSchema,
  threadListSchema,
  type Conversation,
  type TeacherList,
  type ThreadList,
} from '@portal/contract/chat';
import type { Read } from '../copies';

export const threadPath = (id: string) => `/chat/threads/${encodeURIComponent(id)}`;

export const threadsRead: Read<ThreadList> = {
  path: '/chat/threads',
  schema: threadListSchema,
  topic: 'chat',
};

export const teachersRead: Read<TeacherList> = {
  path: '/chat/teachers',
  schema: teacherListSchema,
  topic: 'timetable',
};

/** A thread with its newest messages. */
export const conversationRead = (threadId: string): Read<Conversation> => ({
  path: `${threadPath(threadId)}/messages`,
  schema: conversationSchema,
  topic: 'chat',
});
