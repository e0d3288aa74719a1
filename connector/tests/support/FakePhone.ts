import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { RTCPeerConnection, useH264, useOPUS, usePCMU, useVP8, type RtpPacket } from 'werift';
import { createIceConfig } from '../../src/media/iceConfig';
import type { MediaRequest } from '../../src/media/MediaSessionRegistry';
import type { FakeBackend } from './FakeBackend';
import { createPacket } from './fakeDrivers';
import { startStunServer } from './stunServer';
import { waitUntil } from '../../../test/support/waitUntil';

type Source = MediaRequest['source'];

/** A werift peer on loopback that offers what the app offers. */
class FakePhone {
  readonly mediaSessionId = randomUUID();
  readonly packets: Record<string, RtpPacket[]> = { audio: [], video: [] };
  readonly peer: RTCPeerConnection;
  private readonly audioSender;
  private sequenceNumber = 0;

  constructor(
    private readonly backend: FakeBackend,
    readonly viewerId: string,
    stunUrl: string,
  ) {
    this.peer = new RTCPeerConnection({
      // An offerer cannot be ICE-lite, so it needs a local STUN server in place of werift's default.
      ...createIceConfig([{ urls: [stunUrl] }], '127.0.0.1'),
      bundlePolicy: 'max-bundle',
      codecs: {
        audio: [useOPUS(), usePCMU(), usePCMU({ mimeType: 'audio/PCMA', payloadType: 8 })],
        video: [useVP8({ payloadType: 100 }), useH264({ payloadType: 102 })],
      },
    });
    this.peer.addTransceiver('video', { direction: 'recvonly' });
    this.audioSender = this.peer.addTransceiver('audio', { direction: 'sendrecv' }).sender;
    this.peer.onTrack.subscribe((track) => {
      track.onReceiveRtp.subscribe((packet) => this.packets[track.kind].push(packet));
    });
  }

  /** Sends `media:open`, and returns its acknowledgement. */
  async sendOffer(source: Source, overrides: Partial<MediaRequest> = {}) {
    const { mediaSessionId, viewerId } = this;
    const sdp = this.peer.localDescription!.sdp;
    const request = { mediaSessionId, viewerId, source, sdp, iceServers: [], ...overrides };
    return this.backend.sendCommand('media:open', request);
  }

  async connect(source: Source) {
    const response = await this.sendOffer(source);
    await this.applyAnswer(response.data.sdp);
  }

  async applyAnswer(sdp: string) {
    await this.peer.setRemoteDescription({ type: 'answer', sdp });
    await waitUntil(() => this.peer.connectionState === 'connected');
    await this.backend.flushReports();
  }

  sendCandidate(candidate: string) {
    const candidates = [{ candidate, sdpMid: '0', sdpMLineIndex: 0 }];
    const { mediaSessionId } = this;
    return this.backend.sendCommand('media:candidates', { mediaSessionId, candidates });
  }

  async sendAudio(payload: string) {
    const sequenceNumber = ++this.sequenceNumber;
    const packet = createPacket(payload, { sequenceNumber, timestamp: sequenceNumber * 160 });
    await this.audioSender.sendRtp(packet);
    await this.backend.flushReports();
  }

  closeSession() {
    return this.backend.sendCommand('media:close', { mediaSessionId: this.mediaSessionId });
  }

  async isSessionOpen() {
    const response = await this.sendCandidate('');
    return response.ok;
  }

  waitForPacket(kind: 'audio' | 'video') {
    return waitUntil(() => this.packets[kind][0]);
  }
}

export async function createPhone(backend: FakeBackend, viewerId: string = randomUUID()) {
  const phone = new FakePhone(backend, viewerId, `stun:${await startStunServer()}`);
  onTestFinished(() => phone.peer.close());
  await phone.peer.setLocalDescription(await phone.peer.createOffer());
  return phone;
}

export async function connectPhone(backend: FakeBackend, source: Source, viewerId?: string) {
  const phone = await createPhone(backend, viewerId);
  await phone.connect(source);
  return phone;
}

/** Opens `count` sessions that stay unconnected, and returns the last acknowledgement. */
export async function openSessions(backend: FakeBackend, source: Source, count: number) {
  const phones = await Promise.all(Array.from({ length: count }, () => createPhone(backend)));
  const responses = await Promise.all(phones.map((phone) => phone.sendOffer(source)));
  return responses.at(-1);
}
