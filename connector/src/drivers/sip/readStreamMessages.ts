import type { Socket } from 'node:net';
import { HEADER_TERMINATOR, MAX_MESSAGE_LENGTH } from './message';

const CONTENT_LENGTH_PATTERN = /\r\n(?:content-length|l)[ \t]*:[ \t]*(\d+)/i;

/** Returns the length of the first message in `text`, or Infinity if its headers are incomplete. */
function getMessageLength(text: string): number {
  const headerEndIndex = text.indexOf(HEADER_TERMINATOR);
  if (headerEndIndex < 0) return Infinity;
  const contentLength = CONTENT_LENGTH_PATTERN.exec(text.slice(0, headerEndIndex))?.[1] ?? 0;
  return headerEndIndex + HEADER_TERMINATOR.length + Number(contentLength);
}

/** Splits a TCP or TLS stream into messages, and closes it if one exceeds the length limit. */
export function readStreamMessages(socket: Socket, listener: (text: string) => void): void {
  let buffer = '';
  socket.setEncoding('latin1').on('data', (chunk: string) => {
    buffer += chunk;
    while (getMessageLength(buffer) <= buffer.length) {
      const text = buffer.slice(0, getMessageLength(buffer));
      buffer = buffer.slice(text.length);
      // A keep-alive ping is answered with a pong (RFC 5626, 3.5.1).
      if (text === HEADER_TERMINATOR) socket.write('\r\n');
      else listener(text);
    }
    if (buffer.length > MAX_MESSAGE_LENGTH) socket.destroy();
    // A peer that does not read its responses must not fill the write buffer.
    else if (socket.writableNeedDrain) socket.pause().once('drain', () => socket.resume());
  });
}
