import { Socket } from 'node:dgram';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createIceConfig } from '../src/media/iceConfig';
import { startRingingCall, startTestConnector } from './support/connectorContext';
import { connectPhone, createPhone } from './support/FakePhone';
import { startStunServer } from './support/stunServer';

const MDNS_CANDIDATE = 'candidate:1 1 udp 2113937151 4f2a9c1e.local 50000 typ host';

/** Records UDP destinations and multicast groups. Only datagrams to loopback are really sent. */
function interceptUdp() {
  const hosts = new Set<string>();
  const { send } = Socket.prototype;
  vi.spyOn(Socket.prototype, 'addMembership').mockImplementation((group) => void hosts.add(group));
  vi.spyOn(Socket.prototype, 'send').mockImplementation(function (this: Socket, ...args) {
    const host = String(args.findLast((argument) => typeof argument === 'string'));
    hosts.add(host);
    if (host === '127.0.0.1') send.apply(this, args);
  });
  onTestFinished(() => void vi.restoreAllMocks());
  return hosts;
}

describe('ICE traffic', () => {
  it('contacts no STUN server when iceServers is empty', async () => {
    const hosts = interceptUdp();
    const { backend, source } = await startRingingCall();

    await connectPhone(backend, source);

    expect([...hosts]).toEqual(['127.0.0.1']);
  });

  it('contacts only the STUN server that media:open names', async () => {
    const hosts = interceptUdp();
    const { backend, source } = await startRingingCall();
    const phone = await createPhone(backend);
    const iceServers = [{ urls: [`stun:${await startStunServer()}`] }];

    const response = await phone.sendOffer(source, { iceServers });
    await phone.applyAnswer(response.data.sdp);

    expect(response.data.sdp).toContain('typ srflx');
    expect([...hosts]).toEqual(['127.0.0.1']);
  });

  it('starts no mDNS lookup for a .local candidate, offered or trickled', async () => {
    const hosts = interceptUdp();
    const { backend, source } = await startRingingCall();
    const phone = await createPhone(backend);
    const sdp = phone.peer.localDescription!.sdp.replaceAll(/candidate:.*/g, MDNS_CANDIDATE);

    const response = await phone.sendOffer(source, { sdp });
    await phone.sendCandidate(MDNS_CANDIDATE);
    await phone.applyAnswer(response.data.sdp);

    expect([...hosts]).toEqual(['127.0.0.1']);
  });

  it('connects through a trickled candidate when neither description has one', async () => {
    const { backend, source } = await startRingingCall();
    const phone = await createPhone(backend);
    const candidateLines = /a=(candidate:.*|end-of-candidates)\r\n/g;
    const offer = phone.peer.localDescription!.sdp;
    const iceServers = [{ urls: [`stun:${await startStunServer()}`] }];

    const response = await phone.sendOffer(source, {
      iceServers,
      sdp: offer.replace(candidateLines, ''),
    });
    await phone.sendCandidate(/candidate:.*/.exec(offer)![0]);
    await phone.applyAnswer(response.data.sdp.replace(candidateLines, ''));

    expect(phone.peer.connectionState).toBe('connected');
  });

  it('refuses to start with a mediaAddress that is not a local IP address', async () => {
    await expect(startTestConnector({ mediaAddress: 'eth0' })).rejects.toThrow(
      'mediaAddress must be a local IP address, received eth0',
    );
  });
});

describe('createIceConfig', () => {
  it.each([
    ['turn:turn.example', 'stun:turn.example:3478', 'all'],
    ['turn:[::1]:3479?transport=udp', 'stun:[::1]:3479', 'all'],
    ['turn:turn.example:3478?transport=tcp', 'stun:turn.example:3478', 'relay'],
    ['turns:turn.example:443', 'stun:turn.example:443', 'relay'],
  ])('pairs %s with %s and policy %s', (turnUrl, stunUrl, iceTransportPolicy) => {
    const turnServer = { urls: [turnUrl], username: 'user', credential: 'password' };

    expect(createIceConfig([turnServer])).toEqual({
      iceServers: [{ urls: stunUrl }, turnServer],
      iceTransportPolicy,
    });
  });
});
