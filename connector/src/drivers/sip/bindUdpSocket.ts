import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import type { Logger } from 'pino';

export async function bindUdpSocket(
  address: string,
  port: number,
  logger: Logger,
): Promise<Socket> {
  const socket = createSocket('udp4');
  try {
    await once(socket.bind(port, address), 'listening');
  } catch (error) {
    socket.close();
    throw error;
  }
  return socket.on('error', (error) => logger.warn({ err: error, port }, 'UDP socket error'));
}
