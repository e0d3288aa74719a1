import { describe, expect, it, vi } from 'vitest';
import { startTestConnector, useSkippableTimeouts } from './support/connectorContext';
import { connectPhone, createPhone, openSessions } from './support/FakePhone';

const source = { type: 'camera', cameraKey: 'gate' } as const;

async function startViewedCamera() {
  const context = await startTestConnector();
  const phone = await connectPhone(context.backend, source);
  return { ...context, phone, mediaSessionId: phone.mediaSessionId };
}

describe('camera sessions', () => {
  it('shares one source stream between viewers', async () => {
    const { backend, camera, cameraStream, phone } = await startViewedCamera();
    const secondPhone = await connectPhone(backend, source);

    cameraStream.emitPayload('frame');

    const packets = [await phone.waitForPacket('video'), await secondPhone.waitForPacket('video')];
    expect(packets.map(({ payload }) => String(payload))).toEqual(['frame', 'frame']);
    expect(camera.openStream).toHaveBeenCalledTimes(1);
  });

  it('leaves the source stream open while a viewer remains', async () => {
    const { backend, cameraStream, phone } = await startViewedCamera();
    await connectPhone(backend, source);

    await phone.closeSession();

    expect(cameraStream.close).not.toHaveBeenCalled();
  });

  it('closes the source stream with the last viewer', async () => {
    const { backend, cameraStream, phone } = await startViewedCamera();
    const secondPhone = await connectPhone(backend, source);

    await phone.closeSession();
    await secondPhone.closeSession();

    expect(cameraStream.close).toHaveBeenCalledTimes(1);
  });

  it('closes a source stream whose viewer left while it was opening', async () => {
    const { backend, camera, cameraStream } = await startTestConnector();
    const phone = await createPhone(backend);
    camera.openStream.mockImplementation(() => phone.closeSession().then(() => cameraStream));

    const response = await phone.sendOffer(source);

    expect(response.error.code).toBe('media_session_closed');
    expect(cameraStream.close).toHaveBeenCalledTimes(1);
  });

  it('rejects a ninth viewer', async () => {
    const { backend } = await startTestConnector();

    expect(await openSessions(backend, source, 8)).toMatchObject({ ok: true });
    expect(await openSessions(backend, source, 1)).toMatchObject({
      error: { code: 'viewer_limit' },
    });
  });

  it('opens the stream for the next viewer after a failure', async () => {
    const { backend, camera } = await startTestConnector();
    camera.openStream.mockRejectedValueOnce(new Error('ECONNREFUSED'));

    expect(await openSessions(backend, source, 1)).toMatchObject({
      error: { code: 'camera_offline' },
    });
    expect(await openSessions(backend, source, 1)).toMatchObject({ ok: true });
  });

  it('reports media:closed when the camera ends the stream', async () => {
    const { backend, cameraStream, mediaSessionId } = await startViewedCamera();

    cameraStream.endStream();

    expect(await backend.waitForReport('media:closed')).toEqual({ mediaSessionId });
  });

  it('reports media:closed after 15 s without a response from the phone', async () => {
    useSkippableTimeouts();
    const { backend, cameraStream, phone, mediaSessionId } = await startViewedCamera();
    cameraStream.emitPayload('frame');
    await phone.peer.close();
    await backend.flushReports();

    vi.advanceTimersByTime(15_000);

    expect(await backend.waitForReport('media:closed')).toEqual({ mediaSessionId });
  });

  it('stops streaming while the backend cannot revoke access', async () => {
    const { backend, cameraStream } = await startViewedCamera();

    await backend.startOutage();

    expect(cameraStream.close).toHaveBeenCalledTimes(1);
  });
});

describe('camera:snapshot', () => {
  it.each([
    ['gate', { data: { jpegBase64: btoa('gate') } }],
    ['roof', { error: { code: 'camera_not_found' } }],
  ])('acknowledges cameraKey %s with %j', async (cameraKey, expectedResponse) => {
    const { backend } = await startTestConnector();

    expect(await backend.sendCommand('camera:snapshot', { cameraKey })).toMatchObject(
      expectedResponse,
    );
  });

  it('never returns an earlier image when the camera fails', async () => {
    const { backend, camera } = await startTestConnector();
    await backend.sendCommand('camera:snapshot', { cameraKey: 'gate' });
    camera.captureSnapshot.mockRejectedValue(new Error('ECONNREFUSED'));

    const response = await backend.sendCommand('camera:snapshot', { cameraKey: 'gate' });

    expect(response.error).toEqual({ code: 'camera_offline', message: 'Camera offline' });
  });
});

describe('camera monitoring', () => {
  it('reports an outage and the recovery in heartbeats', async () => {
    const { backend, camera } = await startTestConnector({ cameraCheckIntervalMs: 10 });

    camera.checkConnection.mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await backend.waitForEvent('camera_online');
    await backend.flushReports();

    const heartbeats = backend.listReports('controller:heartbeat');
    expect(heartbeats.map(({ cameras }) => cameras[0].isOnline)).toEqual([true, false, true]);
  });
});
