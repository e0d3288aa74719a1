import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { waitUntil } from './waitUntil';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

/** An SMTP server on loopback that stores what it receives. */
export class SmtpCatcher {
  readonly messages: CaughtMail[] = [];
  /** Mail to these addresses is refused with a permanent error. */
  readonly refusedRecipients = new Set<string>();
  private server: SMTPServer | undefined;
  private port = 0;

  /** Returns the `SMTP_URL`. A restart listens on the same port. */
  async start(): Promise<string> {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onRcptTo: ({ address }, _session, callback) =>
        callback(this.refusedRecipients.has(address) ? new Error('Mailbox unavailable') : null),
      onData: (stream, { envelope }, callback) => {
        simpleParser(stream).then(({ subject = '', text = '', html }) => {
          const to = envelope.rcptTo.map((recipient) => recipient.address).join(', ');
          this.messages.push({
            to,
            subject,
            text,
            html: html || '',
            receivedAt: new Date().toISOString(),
          });
          callback();
        }, callback);
      },
    });
    this.server.on('error', (error) => console.warn(`SMTP catcher: ${error.message}`));
    const listener = this.server.listen(this.port, '127.0.0.1');
    await once(listener, 'listening');
    this.port = (listener.address() as AddressInfo).port;
    return `smtp://127.0.0.1:${this.port}`;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.server?.close(resolve));
  }

  listMail(recipient: string): CaughtMail[] {
    return this.messages.filter((message) => message.to === recipient);
  }

  /** Waits for the recipient's message at `index`, in order of arrival. */
  waitForMail(recipient: string, index = 0): Promise<CaughtMail> {
    return waitUntil(() => this.listMail(recipient)[index]);
  }
}
