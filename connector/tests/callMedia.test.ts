import { describe, expect, it, vi } from 'vitest';
import { startRingingCall, useSkippableTimeouts } from './support/connectorContext';
import { FakeVideoStream, VP8_KEYFRAME, type FakePanelCall } from './support/fakeDrivers';
import { connectPhone, createPhone, openSessions } from './support/FakePhone';
import { waitUntil } from '../../test/support/waitUntil';

async function startViewedCall(overrides: Partial<FakePanelCall> = {}) {
  const call = await startRingingCall(overrides);
  return { ...call, phone: await connectPhone(call.backend, call.source) };
}

async function startAnsweredCall(overrides: Partial<FakePanelCall> = {}) {
  const call = await startViewedCall(overrides);
  await call.answerCall(call.phone.viewerId);
  return call;
}

describe('a ringing call', () => {
  it.each([
    ['VP8', 100],
    ['H264', 102],
  ] as const)('forwards %s unchanged as payload type %i', async (name, expectedPayloadType) => {
    const video = new FakeVideoStream({ name });
    const { phone } = await startViewedCall({ video });

    video.emitPayload('frame');

    const { header, payload } = await phone.waitForPacket('video');
    expect([header.payloadType, String(payload)]).toEqual([expectedPayloadType, 'frame']);
  });

  it('requests a keyframe for each new viewer', async () => {
    const { backend, source, panelCall } = await startViewedCall();

    await connectPhone(backend, source);

    expect(panelCall.video?.requestKeyframe).toHaveBeenCalledTimes(2);
  });

  it('sends a new viewer the keyframe that preceded it', async () => {
    const { backend, source, panelCall } = await startRingingCall();
    panelCall.video?.emitPayload(VP8_KEYFRAME);

    const phone = await connectPhone(backend, source);

    expect(await phone.waitForPacket('video')).toMatchObject({ payload: VP8_KEYFRAME });
  });

  it("drops the phone's audio until call:answered", async () => {
    const { panelCall, phone, answerCall } = await startViewedCall();

    await phone.sendAudio('before');
    await answerCall(phone.viewerId);
    await phone.sendAudio('after');

    expect(await waitUntil(() => String(panelCall.receivedAudio))).toBe('after');
  });

  it("drops the panel's audio until call:answered", async () => {
    const { panelCall, phone, answerCall } = await startViewedCall();

    panelCall.microphone.emitPayload('before');
    await answerCall(phone.viewerId);
    panelCall.microphone.emitPayload('after');

    expect(await phone.waitForPacket('audio')).toMatchObject({ payload: Buffer.from('after') });
  });

  it.each([
    [4, { ok: true }],
    [5, { error: { code: 'viewer_limit' } }],
  ])('acknowledges viewer %i with %j', async (viewerCount, expectedResponse) => {
    const { backend, source } = await startRingingCall();

    expect(await openSessions(backend, source, viewerCount)).toMatchObject(expectedResponse);
  });

  it('reports media:closed for a phone that has not connected after 15 s', async () => {
    useSkippableTimeouts();
    const { backend, source } = await startRingingCall();
    const phone = await createPhone(backend);
    await phone.sendOffer(source);

    vi.advanceTimersByTime(15_000);
    await backend.flushReports();

    expect(backend.listReports('media:closed')).toEqual([{ mediaSessionId: phone.mediaSessionId }]);
  });
});

describe('an answered call', () => {
  it.each([
    ['a PCMU panel', { audioCodec: 'PCMU' }, 0],
    ['a PCMA panel', { audioCodec: 'PCMA' }, 8],
    ['a panel without video', { video: null }, 0],
  ] as const)('carries audio both ways for %s', async (_title, overrides, payloadType) => {
    const { panelCall, phone } = await startAnsweredCall(overrides);

    panelCall.microphone.emitPayload('visitor');
    await phone.sendAudio('resident');

    expect(await phone.waitForPacket('audio')).toMatchObject({ header: { payloadType } });
    expect(await waitUntil(() => String(panelCall.receivedAudio))).toBe('resident');
  });

  it("closes every session but the answerer's", async () => {
    const { backend, source, phone, answerCall } = await startViewedCall();
    const otherPhone = await connectPhone(backend, source);

    await answerCall(phone.viewerId);

    expect([await phone.isSessionOpen(), await otherPhone.isSessionOpen()]).toEqual([true, false]);
  });

  it('opens a session for an answerer after four other viewers', async () => {
    const { backend, source, answerCall } = await startRingingCall();
    await openSessions(backend, source, 4);
    const phone = await createPhone(backend);

    await answerCall(phone.viewerId);

    expect(await phone.sendOffer(source)).toMatchObject({ ok: true });
  });

  it('rejects a session for any other viewer', async () => {
    const { backend, source } = await startAnsweredCall();

    const response = await openSessions(backend, source, 1);

    expect(response.error.code).toBe('answered_elsewhere');
  });

  it("moves the audio to the answerer's new session", async () => {
    const { backend, source, panelCall, phone } = await startAnsweredCall();

    const reconnectedPhone = await connectPhone(backend, source, phone.viewerId);
    panelCall.microphone.emitPayload('visitor');

    const { payload } = await reconnectedPhone.waitForPacket('audio');
    expect(String(payload)).toBe('visitor');
  });

  it("closes the answerer's previous session when they open a new one", async () => {
    const { backend, source, phone } = await startAnsweredCall();

    await connectPhone(backend, source, phone.viewerId);

    expect(await phone.isSessionOpen()).toBe(false);
  });

  it('retains the session when its replacement has an invalid offer', async () => {
    const { source, phone } = await startAnsweredCall();

    const response = await phone.sendOffer(source, {
      mediaSessionId: crypto.randomUUID(),
      sdp: 'v=0',
    });

    expect(response.error.code).toBe('invalid_offer');
    expect(await phone.isSessionOpen()).toBe(true);
  });

  it("continues past 15 s while the answerer's media arrives", async () => {
    useSkippableTimeouts();
    const { panelCall, phone } = await startAnsweredCall();

    await vi.advanceTimersByTimeAsync(8_000);
    await phone.sendAudio('resident');
    await waitUntil(() => panelCall.receivedPackets[0]);
    await vi.advanceTimersByTimeAsync(8_000);

    expect(panelCall.state).toBe('connected');
  });

  it("numbers an announcement and the phone's audio around it as one sequence", async () => {
    const { backend, sessionId, panelCall, phone } = await startAnsweredCall();
    await phone.sendAudio('before');

    await backend.sendCommand('call:door-open', { sessionId });
    await waitUntil(async () => {
      await phone.sendAudio('after');
      return panelCall.receivedAudio.includes('after');
    });

    const offsets = panelCall.receivedPackets.map(
      ({ header }, index) => header.sequenceNumber - index,
    );
    expect(new Set(offsets).size).toBe(1);
  });
});
