import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { listenOnLoopback } from '../../../test/support/listenOnLoopback';

/** Gorush's `POST /api/push` with `core.sync` on, and with its default limit and token masking. */
export class FakePushRelay {
  /** By token: an APNs reason, an HTTP status, or a promise that delays the response. */
  readonly behaviours = new Map<
    string,
    { reason?: string; status?: number; delay?: Promise<unknown> }
  >();
  readonly authorizationHeaders = new Set<string | undefined>();
  private readonly notifications: { tokens: string[]; data: { type: string } }[] = [];
  private readonly server = createServer((request, response) =>
    this.handleRequest(request, response),
  );

  /** Returns the `PUSH_RELAY_URL`. */
  async start() {
    return `${await listenOnLoopback(this.server)}/api/push`;
  }

  stop() {
    this.server.close();
  }

  listNotifications(token: string) {
    return this.notifications.filter((notification) => notification.tokens.includes(token));
  }

  private async handleRequest(request, response) {
    const { notifications } = await json(request);
    if (notifications.length > 100) return response.writeHead(400).end();
    this.authorizationHeaders.add(request.headers.authorization);
    this.notifications.push(...notifications);
    const logs = [];
    for (const { notif_id, tokens } of notifications) {
      const { reason, status, delay } = this.behaviours.get(tokens[0]) ?? {};
      await delay;
      if (status) return response.writeHead(status).end();
      if (reason) {
        logs.push({
          notif_id,
          type: 'failed-push',
          platform: 'ios',
          token: '**********',
          message: '',
          error: reason,
        });
      }
    }
    response.end(JSON.stringify({ success: 'ok', counts: notifications.length, logs }));
  }
}
