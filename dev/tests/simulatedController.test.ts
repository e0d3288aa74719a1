import { pino } from 'pino';
import { describe, expect, it, onTestFinished } from 'vitest';
import type { RtpPacket } from 'werift';
import { isKeyframeStart } from '../../connector/src/media/keyframes';
import { startFakeBackend } from '../../connector/tests/support/connectorContext';
import { connectPhone } from '../../connector/tests/support/FakePhone';
import { waitUntil } from '../../test/support/waitUntil';
import { readClipFrames } from '../hardware/assets';
import { ClipVideoSource } from '../hardware/ClipVideoSource';
import { SimulatedController } from '../hardware/SimulatedController';
import { SimulatedSpeaker } from '../hardware/SimulatedSpeaker';

async function startController() {
  const backend = await startFakeBackend();
  const controller = new SimulatedController({
    backendUrl: backend.url,
    serial: 'FY-1001',
    secret: 'controller-secret',
    relays: [1],
    cameras: [{ key: 'gate', name: 'Gate' }],
    logger: pino({ level: 'silent' }),
  });
  onTestFinished(() => controller.dispose());
  await controller.start();
  return { backend, controller };
}

describe('SimulatedController', () => {
  it('recognises the door-open announcement from the received audio', async () => {
    const { backend, controller } = await startController();
    controller.pressCallButton(1, '12');
    const { sessionId } = await backend.waitForReport('call:start');

    await backend.sendCommand('call:door-open', { sessionId });
    await backend.sendCommand('call:ended', { sessionId });
    await waitUntil(() => controller.getRelayState(1).callState === 'idle');

    expect(controller.getRelayState(1).announcements).toEqual(['The door is open']);
  });

  it('reports a door that was forced while it was stopped', async () => {
    const { backend, controller } = await startController();
    await controller.stop();

    controller.setDoorOpen(1, true);
    await controller.start();

    expect(await backend.waitForEvent('door_forced')).toMatchObject({ relay: 1 });
  });

  it('ends the sessions of a camera that goes offline', async () => {
    const { backend, controller } = await startController();
    const phone = await connectPhone(backend, { type: 'camera', cameraKey: 'gate' });
    await phone.waitForPacket('video');

    controller.setCameraOnline('gate', false);

    expect(await phone.isSessionOpen()).toBe(false);
  });
});

describe('SimulatedSpeaker', () => {
  it('counts silent and non-silent packets, and recognises neither as an announcement', () => {
    const speaker = new SimulatedSpeaker();

    speaker.playPayload(Buffer.alloc(160, 0xff));
    speaker.playPayload(Buffer.alloc(160, 0x90));

    expect(speaker.getState()).toEqual({
      audioPacketCount: 2,
      nonSilentPacketCount: 1,
      announcements: [],
    });
  });
});

describe('ClipVideoSource', () => {
  it('sends a keyframe synchronously on request', () => {
    const source = new ClipVideoSource(readClipFrames('visitor-1.ivf'));
    const packets: RtpPacket[] = [];
    onTestFinished(source.onPacket((packet) => packets.push(packet)));

    source.requestKeyframe();

    expect(isKeyframeStart(source.codec, packets[0])).toBe(true);
  });
});
