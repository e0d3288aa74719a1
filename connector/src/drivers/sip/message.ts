import sip from 'sip';
import { z } from 'zod';

export const MAX_MESSAGE_LENGTH = 16_384;
const MAX_HEADER_LENGTH = 1_024;
export const HEADER_TERMINATOR = '\r\n\r\n';

const paramsSchema = z.record(z.string(), z.string().nullable());
const addressSchema = z.object({
  name: z.string().optional(),
  uri: z.string().trim().regex(/^\S+$/),
  params: paramsSchema,
});

const headersSchema = z.object({
  via: z.array(z.looseObject({ params: paramsSchema })).min(1),
  from: addressSchema,
  to: addressSchema,
  'call-id': z.string().trim().min(1),
  cseq: z.object({ seq: z.int(), method: z.string() }),
  // `sip` parses the wildcard contact as an address whose URI is `*`.
  contact: z.array(addressSchema).default([]),
  'record-route': z.array(z.object({ uri: z.looseObject({}), params: paramsSchema })).default([]),
  authorization: z.array(z.record(z.string(), z.string())).default([]),
  'content-type': z.string().toLowerCase().default(''),
  expires: z.string().optional(),
  require: z.string().optional(),
});

const requestSchema = z
  .object({ method: z.string(), uri: z.string(), headers: headersSchema, content: z.string() })
  .refine(({ method, headers }) => method === headers.cseq.method);
export type SipRequest = z.output<typeof requestSchema>;

const responseSchema = z.object({ status: z.int(), headers: headersSchema });

const messageSchema = z.union([requestSchema, responseSchema]);
type SipMessage = z.output<typeof messageSchema>;

/** Returns null for anything but a well-formed message. `text` is Latin-1, as `sip` expects. */
export function parseMessage(text: string): SipMessage | null {
  const headerEndIndex = text.indexOf(HEADER_TERMINATOR);
  if (headerEndIndex < 0 || text.length > MAX_MESSAGE_LENGTH) return null;
  // The patterns in `sip` take cubic time on a run of whitespace, and quadratic time on a long
  // header. A run is equivalent to one space (RFC 3261, 7.3.1).
  const lines = text
    .slice(0, headerEndIndex)
    .trimStart()
    .split(/\r\n(?![ \t])/)
    .map((line) => line.replace(/\s{2,}|[\r\n]/g, ' '));
  if (lines.some((line) => line.length > MAX_HEADER_LENGTH)) return null;
  const message = sip.parse(lines.join('\r\n') + text.slice(headerEndIndex));
  return messageSchema.safeParse(message).data ?? null;
}
