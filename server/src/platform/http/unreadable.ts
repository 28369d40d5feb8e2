import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { SERVER_TIME_HEADER } from '@portal/contract/common';
import type { Clock } from '../clock';
import { invalid, PortalError } from '../errors';

const REFUSALS: Record<string, PortalError> = {
  HPE_HEADER_OVERFLOW: new PortalError(431, 'too_large', 'The address and headers are over 16 kB.'),
  ERR_HTTP_REQUEST_TIMEOUT: new PortalError(408, 'timeout', 'The request took too long to arrive.'),
};

/** Answers what never became a request in the same form as any other refusal. */
export const refuseUnreadable = (clock: Clock) => (error: { code: string }, socket: Socket) => {
  if (socket.writable) {
    const { status, code, message } = REFUSALS[error.code] ?? invalid('This is not valid HTTP.');
    const body = JSON.stringify({ code, message });
    const head = [
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
      `${SERVER_TIME_HEADER}: ${clock.iso()}`,
      'content-type: application/json',
      `content-length: ${body.length}`,
      'connection: close',
    ];
    socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  }
  socket.destroy();
};
