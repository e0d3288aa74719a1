import { randomInt } from 'node:crypto';
import type { Socket } from 'node:dgram';
import type { Logger } from 'pino';
import { bindUdpSocket } from './bindUdpSocket';
import type { SipConfig } from './config';

export interface RtpSockets {
  rtp: Socket;
  rtcp: Socket;
}

/** Binds an even RTP port and the next port for RTCP, since panels may ignore `a=rtcp`. */
export class RtpPortPool {
  private readonly firstPort: number;
  private readonly pairCount: number;
  private pairIndex: number;

  constructor(
    { minRtpPort, maxRtpPort }: SipConfig,
    readonly address: string,
    private readonly logger: Logger,
  ) {
    this.firstPort = minRtpPort + (minRtpPort % 2);
    this.pairCount = Math.floor((maxRtpPort - this.firstPort + 1) / 2);
    this.pairIndex = randomInt(this.pairCount);
  }

  /** Rotates through the range, so that a call does not receive the previous call's packets. */
  async bindSockets(): Promise<RtpSockets> {
    for (let attemptCount = 0; attemptCount < this.pairCount; attemptCount++) {
      this.pairIndex = (this.pairIndex + 1) % this.pairCount;
      const port = this.firstPort + 2 * this.pairIndex;
      let rtp: Socket | undefined;
      try {
        rtp = await bindUdpSocket(this.address, port, this.logger);
        return { rtp, rtcp: await bindUdpSocket(this.address, port + 1, this.logger) };
      } catch (error) {
        rtp?.close();
        if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
      }
    }
    throw new Error('every port from minRtpPort to maxRtpPort is in use');
  }
}
