import escapeHtml from 'escape-html';
import { createTransport } from 'nodemailer';
import type { AppContext } from '../context';

export type MailBlock =
  { type: 'paragraph' | 'code'; text: string } | { type: 'list'; items: string[] };

export interface Mail {
  to: string;
  subject: string;
  blocks: MailBlock[];
}

/** With graphile-worker's exponential backoff, the last attempt starts after about 30 s. */
export const MAIL_MAX_ATTEMPTS = 4;
const SMTP_TIMEOUT_MS = 20_000;

function renderTextBlock(block: MailBlock): string {
  return block.type === 'list' ? block.items.map((item) => `- ${item}`).join('\n') : block.text;
}

function renderHtmlBlock(block: MailBlock): string {
  switch (block.type) {
    case 'paragraph':
      return `<p>${escapeHtml(block.text)}</p>`;
    case 'code':
      return `<p style="font-size:28px;font-weight:700;letter-spacing:4px">${escapeHtml(block.text)}</p>`;
    case 'list':
      return `<ul>${block.items.map((item) => `<li>${escapeHtml(item)}</li>`).join('')}</ul>`;
  }
}

function renderHtml(mail: Mail): string {
  return `<!doctype html>
<html lang="en">
<body style="margin:0;padding:24px;background:#F5F0FF;color:#0F172A;font:16px/24px system-ui,sans-serif">
<div style="max-width:520px;margin:auto;padding:24px;border-radius:20px;background:#FFFFFF">
<p style="margin:0;color:#6D28D9;font-weight:700">Foyer</p>
<h1 style="font-size:22px;line-height:30px">${escapeHtml(mail.subject)}</h1>
${mail.blocks.map(renderHtmlBlock).join('\n')}
</div>
</body>
</html>`;
}

async function sendMail({ config }: AppContext, mail: Mail): Promise<void> {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    from: config.MAIL_FROM,
    to: { name: '', address: mail.to },
    subject: mail.subject,
    text: mail.blocks.map(renderTextBlock).join('\n\n'),
    html: renderHtml(mail),
  });
}

function isPermanentSmtpError(error: unknown): boolean {
  return error instanceof Error && 'responseCode' in error && Number(error.responseCode) >= 500;
}

/**
 * Call it from a job, so that a slow SMTP server delays no request. Returns the final
 * `deliveryStatus`, and throws after a transient error so that the job retries.
 */
export async function attemptDelivery(
  context: AppContext,
  mail: Mail,
  attempt: { isLast: boolean },
): Promise<'sent' | 'failed'> {
  try {
    await sendMail(context, mail);
    return 'sent';
  } catch (error) {
    if (!attempt.isLast && !isPermanentSmtpError(error)) throw error;
    context.logger.warn({ err: error }, 'Mail delivery failed');
    return 'failed';
  }
}
