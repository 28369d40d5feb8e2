import { TOPICS, type LiveEvent, type Topic } from '@portal/contract/live';
import type { Tx } from '../platform/database/types';
import type { Feature } from '../platform/http/types';
import type { Portal } from '../platform/portal';
import type { Changed } from '../platform/signals';
import { SESSIONS_ENDED, StudentSockets } from './studentSockets';

export { SESSIONS_ENDED, StudentSockets };

const signalOf = (topic: Topic) => `live ${topic}`;

/** Once the transaction commits, tells these students' open apps to read the topics again. */
export async function tellStudents(
  portal: Portal,
  tx: Tx,
  studentIds: Changed,
  ...topics: Topic[]
): Promise<void> {
  for (const topic of topics) await portal.signals.send(tx, signalOf(topic), studentIds);
}

export const liveFeature: Feature = ({ student }, portal) => {
  const sockets = new StudentSockets(portal);
  for (const topic of TOPICS) {
    const event: LiveEvent = { type: 'changed', topics: [topic] };
    portal.signals.on(signalOf(topic), (studentIds) => sockets.send(studentIds, event));
  }
  student.get(
    '/events',
    { websocket: true, schema: { summary: 'WebSocket: names the data that has changed' } },
    (socket, request) => sockets.add(request.studentId, socket),
  );
};
