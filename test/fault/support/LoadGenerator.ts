import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { REQUEST_TIMEOUT_MS } from '@foyer/contract/timing';
import dayjs from 'dayjs';
import type { Cluster } from './Cluster';

const UNLOCKS_PER_CLIENT = 60;
const CALLS_PER_SITE = 12;
const INVITES_PER_SITE = 3;
const RING_WAIT_TIMEOUT_MS = 3_000;
const RETRY_DELAY_MS = 250;
const LOAD_TIMEOUT_MS = 90_000;

/** Sends a fixed number of successful unlocks, calls and invites through the cluster. */
export class LoadGenerator {
  grantedCount = 0;
  readonly completed: Promise<unknown>;
  private readonly signal = AbortSignal.timeout(LOAD_TIMEOUT_MS);

  constructor(private readonly cluster: Cluster) {
    const { sites, nodes } = cluster;
    this.completed = Promise.all(
      sites.flatMap((site) => [
        this.repeatOperation(UNLOCKS_PER_CLIENT, () => this.unlockEntrance(site, nodes)),
        this.repeatOperation(UNLOCKS_PER_CLIENT, () =>
          this.unlockEntrance(site, nodes.toReversed()),
        ),
        this.repeatOperation(CALLS_PER_SITE, (index) => this.runCall(site, index)),
        this.repeatOperation(INVITES_PER_SITE, (index) => this.inviteGuest(site, index)),
      ]),
    );
  }

  private async repeatOperation(
    successCount: number,
    attemptOperation: (index: number) => Promise<boolean>,
  ) {
    for (let index = 0; index < successCount; index++) {
      while (!(await attemptOperation(index))) {
        this.signal.throwIfAborted();
        await setTimeout(RETRY_DELAY_MS);
      }
    }
  }

  /** Returns the HTTP status, or null without a response. */
  private async postJson(node, { token }, path: string, body: object) {
    try {
      const response = await fetch(`${node.url}/api/v1${path}`, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      await response.text();
      return response.status;
    } catch {
      return null;
    }
  }

  /** After a failure, retries the same requestId on the next node. */
  private async unlockEntrance({ admin, entrance }, nodes) {
    const request = { entranceId: entrance.id, requestId: randomUUID() };
    for (const node of nodes) {
      const body = { ...request, sentAt: new Date().toISOString() };
      if ((await this.postJson(node, admin, `/entrances/${entrance.id}/unlock`, body)) === 200) {
        this.grantedCount += 1;
        return true;
      }
    }
    return false;
  }

  /** The phone answers, unlocks or declines in turn, and the visitor then hangs up. */
  private async runCall({ connector, phone }, index: number) {
    const ring = new Promise((resolve) => phone.socket.once('call:ring', resolve));
    connector.child.send('pressCallButton');
    const call = await Promise.race([ring, setTimeout(RING_WAIT_TIMEOUT_MS, null)]);
    if (call) {
      const name = ['call:answer', 'call:unlock', 'call:decline'][index % 3];
      const payload = {
        callId: call.id,
        requestId: randomUUID(),
        sentAt: new Date().toISOString(),
      };
      await Promise.allSettled([
        phone.socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck(name, payload),
      ]);
    }
    connector.child.send('hangUp');
    return call !== null;
  }

  private async inviteGuest({ admin, entrance }, index: number) {
    const status = await this.postJson(this.cluster.nodes[index % 2], admin, '/guest-invites', {
      email: `guest-${randomUUID()}@example.com`,
      entranceIds: [entrance.id],
      validFrom: dayjs().toISOString(),
      validTo: dayjs().add(1, 'day').toISOString(),
    });
    return status === 201;
  }
}
