import type { ReactNode } from 'react';
import type { CaughtMail } from '../../../test/support/SmtpCatcher';

export function Mailbox({ mail }: { mail: CaughtMail[] }): ReactNode {
  return (
    <section className="card mail" aria-label="Mailbox">
      <h2>Mailbox</h2>
      {mail.length === 0 && <small>Sign-in codes, invites and test reports arrive here.</small>}
      {mail.map(({ to, subject, html, receivedAt }, index) => (
        <details key={receivedAt + to} open={index === 0}>
          <summary>
            <b>{subject}</b> <small>to {to}</small>
          </summary>
          <iframe title={subject} sandbox="" srcDoc={html} />
        </details>
      ))}
    </section>
  );
}
