import type { WebSocket } from '@fastify/websocket';
import { HEARTBEAT_MS } from '@portal/contract/live';
import type { Portal } from '../platform/portal';
import type { Changed } from '../platform/signals';

/** Its keys are the ids of students who had a session ended. */
export const SESSIONS_ENDED = 'sessions';

const MAX_SOCKETS_PER_STUDENT = 10;
const HEARTBEAT = JSON.stringify({ type: 'heartbeat' });
const RECONNECT_CODE = 4000;

/** The open sockets of one route on this server, by student. */
export class StudentSockets {
  private readonly byStudent = new Map<string, Set<WebSocket>>();
  private readonly unanswered = new WeakSet<WebSocket>();

  constructor(portal: Portal) {
    const timer = setInterval(() => this.checkPulses(), HEARTBEAT_MS).unref();
    portal.onClose(() => clearInterval(timer));
    // Sessions that still stand connect again, and catch up as they do so.
    portal.signals.on(SESSIONS_ENDED, (studentIds) => {
      this.socketsOf(studentIds).forEach((socket) => socket.close(RECONNECT_CODE));
    });
  }

  add(studentId: string, socket: WebSocket): void {
    const sockets = this.byStudent.get(studentId) ?? new Set();
    const [oldest] = sockets;
    this.byStudent.set(studentId, sockets.add(socket));
    if (sockets.size > MAX_SOCKETS_PER_STUDENT) oldest?.terminate();
    socket.on('pong', () => this.unanswered.delete(socket));
    socket.on('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.byStudent.delete(studentId);
    });
  }

  has(studentId: string): boolean {
    return this.byStudent.has(studentId);
  }

  send(studentIds: Changed, message: object): void {
    const text = JSON.stringify(message);
    this.socketsOf(studentIds).forEach((socket) => socket.send(text));
  }

  private socketsOf(studentIds: Changed): WebSocket[] {
    const ids = studentIds === 'all' ? [...this.byStudent.keys()] : studentIds;
    return ids.flatMap((id) => [...(this.byStudent.get(id) ?? [])]);
  }

  private checkPulses(): void {
    for (const socket of this.socketsOf('all')) {
      if (this.unanswered.has(socket)) {
        socket.terminate();
      } else {
        this.unanswered.add(socket);
        socket.ping();
        // The app cannot see pings.
        socket.send(HEARTBEAT);
      }
    }
  }
}
