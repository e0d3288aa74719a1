import { Socket as UdpSocket } from 'node:dgram';
import dns from 'node:dns';
import { Socket as TcpSocket } from 'node:net';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { parseMessage } from '../../src/drivers/sip/message';
import { createRequest, FakePanel, getStatus } from './support/FakePanel';
import { createPacket, openPanelMedia } from './support/panelMedia';
import { startConnectedCall, startSipDriver } from './support/sipContext';

// `sip` captures these functions when it is imported.
const resolveHost = await vi.hoisted(async () => {
  const resolver = vi.fn();
  const { default: dnsModule } = await import('node:dns');
  Object.assign(dnsModule, { resolve4: resolver, resolve6: resolver, resolveSrv: resolver });
  return resolver;
});

const SEED = 5060;

const insertionArbitrary = fc.oneof(
  fc.constantFrom(
    '',
    '\r\n',
    '\r\n\r\n',
    ' ',
    ':',
    ';',
    ',',
    '<',
    '>',
    '"',
    '=',
    '*',
    '%',
    '\0',
    '-1',
    '0',
    '99999999999',
    '__proto__',
    'constructor',
    '\r\nm=',
    '\r\nm=video 0',
    '\r\na=crypto:',
    '\r\na=fmtp:96 1',
    '\r\nContact: *',
    '\r\nRecord-Route: <sip:proxy.invalid;lr>',
    '\r\nAuthorization: Digest realm="foyer"',
  ),
  fc.string({ unit: 'binary', maxLength: 12 }),
);
const editsArbitrary = fc.array(fc.tuple(fc.noBias(fc.nat(999)), fc.nat(20), insertionArbitrary), {
  minLength: 1,
  maxLength: 4,
});

function applyEdits(
  text: string,
  edits: [permille: number, deleteCount: number, insertion: string][],
) {
  return edits.reduce((result, [permille, deleteCount, insertion]) => {
    const index = Math.floor((result.length * permille) / 1000);
    return result.slice(0, index) + insertion + result.slice(index + deleteCount);
  }, text);
}

/** Blocks every connection, host lookup and datagram, except datagrams to `ports` on loopback. */
function isolateNetwork(ports: number[]) {
  const blockedAttempts: unknown[] = [];
  const { send } = UdpSocket.prototype;
  const { lookup } = dns;
  vi.spyOn(UdpSocket.prototype, 'send').mockImplementation(function (
    this: UdpSocket,
    ...args: unknown[]
  ) {
    if (ports.includes(args[1] as number) && args[2] === '127.0.0.1') {
      Reflect.apply(send, this, args);
    } else blockedAttempts.push(args.slice(1));
  });
  vi.spyOn(dns, 'lookup').mockImplementation((...args: unknown[]) => {
    if (args[0] === '127.0.0.1') Reflect.apply(lookup, dns, args);
    else blockedAttempts.push(args[0]);
  });
  const connect = vi.spyOn(TcpSocket.prototype, 'connect').mockReturnThis();
  onTestFinished(() => void vi.restoreAllMocks());
  return () => [...blockedAttempts, ...connect.mock.calls, ...resolveHost.mock.calls];
}

function hangUpCalls(calls) {
  for (const call of calls.splice(0)) call.hangUp();
}

function listErrorLines(logLines: string[]) {
  return logLines.filter((line) => JSON.parse(line).level >= 50);
}

describe('malformed input', { timeout: 120_000 }, () => {
  it.each([
    ['UDP', 'REGISTER'],
    ['UDP', 'INVITE'],
    ['TCP', 'INVITE'],
  ] as const)('still responds after 1,000 corrupted %s %s requests', async (protocol, method) => {
    const { config, panel, connectPanel, calls, logLines } = await startSipDriver();
    const sender = await connectPanel(protocol);
    const { offer } = await openPanelMedia(true);
    const listBlockedAttempts = isolateNetwork([config.port, panel.localPort, sender.localPort]);

    const batchArbitrary = fc.array(editsArbitrary, { minLength: 10, maxLength: 10 });
    const property = fc.asyncProperty(batchArbitrary, async (batch) => {
      const sendCorruptedRequest = async (edits: (typeof batch)[0]) => {
        const request = await panel.signRequest(createRequest(method, { body: offer }));
        sender.sendText(applyEdits(sender.formatRequest(request), edits));
      };
      await Promise.all(batch.map(sendCorruptedRequest));
      expect(await panel.fetchStatus(createRequest('OPTIONS'))).toBe(200);
      hangUpCalls(calls);
    });
    await fc.assert(property, { seed: SEED, numRuns: 100, endOnFailure: true });

    // Shows that some corrupted requests passed authentication and reached the later stages.
    expect(sender.messages.filter((message) => getStatus(message) <= 200).length).toBeGreaterThan(
      20,
    );
    expect(listErrorLines(logLines)).toEqual([]);
    expect(listBlockedAttempts()).toEqual([]);
  });

  it('accepts or rejects each of 300 corrupted offers within a call', async () => {
    const { config, panel, createDialogRequest, logLines } = await startConnectedCall();
    const { offer } = await openPanelMedia(true);
    const listBlockedAttempts = isolateNetwork([config.port, panel.localPort]);

    const property = fc.asyncProperty(editsArbitrary, async (edits) => {
      const response = await panel.fetchResponse(
        createDialogRequest('INVITE', { body: applyEdits(offer, edits) }),
      );
      panel.sendRequest(createDialogRequest('ACK'));
      expect(getStatus(response)).toBeOneOf([200, 488]);
    });
    await fc.assert(property, { seed: SEED, numRuns: 300, endOnFailure: true });

    expect(listErrorLines(logLines)).toEqual([]);
    expect(listBlockedAttempts()).toEqual([]);
  });

  it.each([
    ['audio', ''],
    ['video', '806000010000000100000001'],
  ] as const)(
    'still receives audio after 100 random datagrams on the %s port',
    async (kind, headerHex) => {
      const { panel, media, answer, audioPayloads } = await startConnectedCall();
      const datagrams = fc
        .sample(fc.uint8Array({ maxLength: 40, size: 'max' }), { seed: SEED, numRuns: 100 })
        .map((bytes) => Buffer.concat([Buffer.from(headerHex, 'hex'), bytes]));

      await Promise.all(
        datagrams.map((datagram) => media.audio.sendDatagram(answer, kind, datagram)),
      );
      await panel.flushMessages();
      await media.audio.sendDatagram(answer, 'audio', createPacket('0102030405').serialize());

      await expect.poll(() => audioPayloads).toContain('0102030405');
    },
  );

  it('collapses a whitespace run before the header patterns see it', () => {
    const request = createRequest('OPTIONS', { headers: { Require: `a${' '.repeat(10_000)}b` } });

    expect(parseMessage(new FakePanel('UDP').formatRequest(request))?.headers.require).toBe('a b');
  });
});
