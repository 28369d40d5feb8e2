import { studentSchema } from '@portal/contract/accounts';
import { HEARTBEAT_MS, SOCKET_PROTOCOL } from '@portal/contract/live';
import { backoff } from '@/utils/backoff';
import { foreground, isInFront, network } from './presence';
import { currentSession, request } from './session';
import { API_URL } from './transport';

const SILENCE_LIMIT = HEARTBEAT_MS * 1.5;

interface SocketHandlers {
  /** Called on every connection: the time to fetch what was missed. */
  onOpen(): void;
  onMessage(message: unknown): void;
}

export interface Socket {
  /** False when there is no connection just now. */
  send(message: object): boolean;
  close(): void;
}

/** A socket that reconnects with backoff while the app is in front, and rests while it is not. */
export function openSocket(path: string, { onOpen, onMessage }: SocketHandlers): Socket {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function hangUp() {
    clearTimeout(timer);
    if (socket) socket.onopen = socket.onmessage = socket.onclose = null;
    socket?.close();
    socket = undefined;
  }

  function retryLater() {
    hangUp();
    // A socket cannot say why it failed. This renews an expired token, or finds the server away.
    request({ path: '/me' }, studentSchema).catch(() => {});
    timer = setTimeout(connect, backoff(failures++));
  }

  function expectSignOfLife() {
    clearTimeout(timer);
    timer = setTimeout(retryLater, SILENCE_LIMIT);
  }

  function connect() {
    hangUp();
    const token = currentSession()?.accessToken;
    if (!token || !isInFront()) return;
    socket = new WebSocket(`${API_URL.replace(/^http/, 'ws')}${path}`, [SOCKET_PROTOCOL, token]);
    socket.onclose = retryLater;
    socket.onopen = () => {
      failures = 0;
      onOpen();
    };
    socket.onmessage = ({ data }) => {
      expectSignOfLife();
      onMessage(JSON.parse(String(data)));
    };
    expectSignOfLife();
  }

  // After a long time away the first try often meets an expired token, so the second must be quick.
  function startAfresh() {
    failures = 0;
    connect();
  }

  connect();
  const stops = [foreground.subscribe(startAfresh), network.subscribe(startAfresh)];
  return {
    send(message) {
      if (socket?.readyState !== WebSocket.OPEN) return false;
      socket.send(JSON.stringify(message));
      return true;
    },
    close() {
      stops.forEach((stop) => stop());
      hangUp();
    },
  };
}
