import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Listens on an ephemeral port of 127.0.0.1, and returns the server's origin. */
export async function listenOnLoopback(server: Server, scheme = 'http'): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `${scheme}://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
