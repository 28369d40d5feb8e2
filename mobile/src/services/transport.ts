import { SERVER_TIME_HEADER, UTC_OFFSET_HEADER } from '@portal/contract/common';
import { SECOND } from '@portal/contract/time';
import { createEmitter } from '@/utils/emitter';
import { Failure } from '@/utils/failure';
import { clock, readDeviceClocks } from './clock';

/** The web build talks to the server that served it. */
export const API_URL = (
  process.env.EXPO_PUBLIC_API_URL ??
  globalThis.location?.origin ??
  ''
).replace(/\/+$/, '');

/** A request is given up when no byte has moved for this long. */
const PATIENCE = 20 * SECOND;

export interface Call {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: unknown;
  headers?: Record<string, string>;
  patienceMs?: number;
  /** From 0 to 1, as the body is sent. */
  onProgress?: (share: number) => void;
}

export interface Reply {
  status: number;
  text: string;
  etag: string | null;
}

/** Tells, after each request, whether our server answered. */
export const reachability = createEmitter<[boolean]>();

/** One HTTP exchange. It uses XHR because native `fetch` cannot send files or report progress. */
export function exchange(call: Call): Promise<Reply> {
  const { method = 'GET', path, body, headers = {}, patienceMs = PATIENCE, onProgress } = call;
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const sent = readDeviceClocks();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const keepWaiting = () => {
      clearTimeout(timer);
      timer = setTimeout(() => request.abort(), patienceMs);
    };

    request.onprogress = keepWaiting;
    request.upload.onprogress = ({ loaded, total }) => {
      keepWaiting();
      if (total > 0) onProgress?.(loaded / total);
    };
    request.onloadend = () => {
      clearTimeout(timer);
      // A reply without our header came from something in between, such as a Wi-Fi sign-in page.
      const serverTime = request.status > 0 ? request.getResponseHeader(SERVER_TIME_HEADER) : null;
      reachability.emit(Boolean(serverTime));
      if (!serverTime) return reject(new Failure('no_connection'));
      clock.sync(serverTime, request.getResponseHeader(UTC_OFFSET_HEADER), sent);
      const etag = request.getResponseHeader('etag');
      resolve({ status: request.status, text: request.responseText, etag });
    };

    request.open(method, `${API_URL}${path}`);
    const isJson = body !== undefined && !(body instanceof FormData);
    if (isJson) request.setRequestHeader('content-type', 'application/json');
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    keepWaiting();
    request.send(isJson ? JSON.stringify(body) : (body as FormData | undefined));
  });
}
