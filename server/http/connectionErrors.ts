import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ErrorBody } from '@domain/wire';

const UNREADABLE: [number, ErrorBody] = [400, { code: 'bad_request', message: 'This is not an HTTP request.' }];
const ANSWERS: Record<string, [number, ErrorBody]> = {
  ERR_HTTP_REQUEST_TIMEOUT: [408, { code: 'no_connection', message: 'The request took too long to arrive.' }],
  HPE_HEADER_OVERFLOW: [431, { code: 'too_large', message: 'The address and headers are too long.' }],
};

/** Answers what Node refuses before any route sees it. */
export function answerConnectionError({ code = '' }: NodeJS.ErrnoException, socket: Socket): void {
  const [status, body] = ANSWERS[code] ?? UNREADABLE;
  const json = JSON.stringify(body);
  const headers = `Connection: close\r\nContent-Type: application/json\r\nContent-Length: ${Buffer.byteLength(json)}`;
  if (socket.writable) socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\n\r\n${json}`);
  socket.destroy();
}
