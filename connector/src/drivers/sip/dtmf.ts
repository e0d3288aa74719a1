import { uint32Gt } from 'werift';
import type { Dialog } from './Dialog';
import type { SipRequest } from './message';
import type { RtpStream } from './RtpStream';

/** Indexed by event code (RFC 4733, 3.2). */
const DTMF_KEYS = '0123456789*#';

const INFO_PATTERNS = new Map([
  ['application/dtmf-relay', /Signal *= *(\d+|[*#])/i],
  ['application/dtmf', /^(\d+|[*#])/],
]);

function parseInfoKey({ headers, content }: SipRequest): string | undefined {
  const [mediaType = ''] = headers['content-type'].split(/[; ]/);
  const signal = INFO_PATTERNS.get(mediaType)?.exec(content)?.[1];
  // Some panels send the event codes 10 and 11 for `*` and `#`.
  return signal === '*' || signal === '#' ? signal : DTMF_KEYS[Number(signal)];
}

/** Reports each key once. A panel may send every key by both methods, so only its first is used. */
export function subscribeToDtmf(
  dialog: Dialog,
  audio: RtpStream,
  listener: (key: string) => void,
): void {
  let selectedMethod: 'rtp' | 'info' | undefined;
  let lastEventTimestamp: number | undefined;

  function reportKey(method: 'rtp' | 'info', key: string | undefined): void {
    if (key === undefined) return;
    selectedMethod ??= method;
    if (method === selectedMethod) listener(key);
  }

  dialog.on('info', (request) => reportKey('info', parseInfoKey(request)));
  audio.on('dtmfPacket', ({ header: { timestamp }, payload: [eventCode] }) => {
    // Every packet of one event has the event's start timestamp.
    const isNewEvent = lastEventTimestamp === undefined || uint32Gt(timestamp, lastEventTimestamp);
    if (!isNewEvent || eventCode === undefined) return;
    lastEventTimestamp = timestamp;
    reportKey('rtp', DTMF_KEYS[eventCode]);
  });
}
