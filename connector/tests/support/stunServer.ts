import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { classes, Message, methods, parseMessage } from 'werift';

/** Answers binding requests on loopback until the test ends. Returns `host:port`. */
export async function startStunServer() {
  const socket = createSocket('udp4', (data, { address, port }) => {
    const response = new Message(
      methods.BINDING,
      classes.RESPONSE,
      parseMessage(data)!.transactionId,
    );
    response.setAttribute('XOR-MAPPED-ADDRESS', [address, port]);
    socket.send(response.bytes, port, address);
  });
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void socket.close());
  return `127.0.0.1:${socket.address().port}`;
}
