import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';

const issuedPorts = new Set<number>();

/** Returns an even port that is free for TCP and UDP, and that the kernel never assigns itself. */
export async function findFreePort(): Promise<number> {
  const port = 22_000 + 4 * randomInt(2_500);
  if (issuedPorts.has(port)) return findFreePort();
  issuedPorts.add(port);
  const listeners = [
    createServer().listen(port, '127.0.0.1'),
    createSocket('udp4').bind(port, '127.0.0.1'),
  ];
  const results = await Promise.allSettled(
    listeners.map((listener) => once(listener, 'listening')),
  );
  await Promise.all(listeners.map((listener) => once(listener.close(), 'close')));
  return results.every(({ status }) => status === 'fulfilled') ? port : findFreePort();
}
