import { describe, expect, it, onTestFinished } from 'vitest';
import { isKeyframeStart } from '../../connector/src/media/keyframes';
import { startFakeBackend } from '../../connector/tests/support/connectorContext';
import { connectPhone, createPhone } from '../../connector/tests/support/FakePhone';
import { waitUntil } from '../support/waitUntil';
import { startConnectorProcess } from './support/connectorProcess';
import { findMediaMtxPorts, startMediaMtx, startRtspCamera } from './support/mediaMtx';

const SOURCE = { type: 'camera', cameraKey: 'car-park' } as const;

async function startCameraSite(cameraOverrides = {}) {
  const ports = await findMediaMtxPorts();
  const [camera, mediaMtx, backend] = await Promise.all([
    startRtspCamera(),
    startMediaMtx(ports),
    startFakeBackend(),
  ]);
  onTestFinished(camera.stop);
  onTestFinished(mediaMtx.stop);
  const cameras = [{ ...camera.config, ...cameraOverrides }];
  const connector = await startConnectorProcess({
    backendUrl: backend.url,
    mediaMtx: ports,
    cameras,
  });

  async function startViewer() {
    const phone = await connectPhone(backend, SOURCE);
    await waitUntil(() =>
      phone.packets.video.some((packet) => isKeyframeStart({ name: 'H264' }, packet)),
    );
    return phone;
  }
  return { ports, camera, mediaMtx, backend, connector, startViewer };
}

async function requestStreamAndSnapshot(backend) {
  const phone = await createPhone(backend);
  return [
    await phone.sendOffer(SOURCE),
    await backend.sendCommand('camera:snapshot', { cameraKey: 'car-park' }),
  ];
}

describe('camera driver with MediaMTX', () => {
  it('ends its MediaMTX session when the last viewer leaves', async () => {
    const { ports, startViewer } = await startCameraSite();
    const phone = await startViewer();

    await phone.closeSession();

    const listSessions = async () =>
      (await fetch(`http://127.0.0.1:${ports.apiPort}/v3/webrtcsessions/list`)).json();
    await expect.poll(listSessions, { timeout: 10_000 }).toMatchObject({ itemCount: 0 });
  });

  it('reports media:closed when the camera stops', async () => {
    const { camera, backend, startViewer } = await startCameraSite();
    const { mediaSessionId } = await startViewer();

    await camera.encoder.stop();

    expect(await backend.waitForReport('media:closed')).toEqual({ mediaSessionId });
  });

  it('streams after MediaMTX has restarted', async () => {
    const { ports, mediaMtx, startViewer } = await startCameraSite();
    await mediaMtx.stop();
    onTestFinished((await startMediaMtx(ports)).stop);

    const phone = await startViewer();

    expect(await phone.isSessionOpen()).toBe(true);
  });

  it('reports a rejected password as camera_offline', async () => {
    const { backend } = await startCameraSite({ password: 'hunter2' });

    const responses = await requestStreamAndSnapshot(backend);

    expect(responses.map(({ error }) => error.code)).toEqual(['camera_offline', 'camera_offline']);
  });

  it('neither sends nor logs a rejected password', async () => {
    const { backend, connector, mediaMtx } = await startCameraSite({ password: 'hunter2' });

    const outputs = [
      await requestStreamAndSnapshot(backend),
      await backend.sendCommand('test:run', {}),
      backend.listReports('device:event'),
      backend.listReports('controller:heartbeat'),
      connector.output,
      mediaMtx.program.output,
    ];

    expect(JSON.stringify(outputs)).not.toContain('hunter2');
  });
});
