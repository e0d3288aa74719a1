import request from 'supertest';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { DeviceEvent } from '../../backend/src/models/devices';
import { startTemporaryBackend, type LocalBackend } from '../../dev/server/localBackend';
import { createMember } from '../support/factories';
import { findFreePort } from '../support/findFreePort';
import { waitUntil } from '../support/waitUntil';
import { startBaresip } from './support/baresip';
import { PULSE_REQUEST, startSite } from './support/site';
import { TcpProxy } from './support/TcpProxy';

let backend: LocalBackend;
beforeAll(async () => {
  backend = await startTemporaryBackend();
});
afterAll(() => backend.stop());

describe('a PIN from baresip as DTMF', () => {
  it.each([
    ['udp', '482291#', [PULSE_REQUEST]],
    ['tls', '482291#', [PULSE_REQUEST]],
    ['tcp', '482290#', []],
  ] as const)('over %s, %s causes the relay requests %j', async (transport, keys, expected) => {
    const { property, entrance, resident, relayDevice, sip } = await startSite(backend.url);
    await request(backend.url)
      .post('/api/v1/pins')
      .auth((await createMember(property, 'admin')).token, { type: 'bearer' })
      .send({ code: '482291', userId: resident.userId, entranceIds: [entrance.id] })
      .expect(201);
    const panel = await startBaresip(sip, { transport });
    panel.dialNumber('9999');
    await panel.program.waitForOutput(/Call established/);

    panel.sendKeys(`/sndcode ${keys}\n`);
    await panel.program.waitForOutput(/session closed/);

    expect(relayDevice.requests).toEqual(expected);
  });
});

describe('an internet outage', () => {
  it('delivers each action URL event once afterwards', async () => {
    const proxy = new TcpProxy(backend.port);
    onTestFinished(() => proxy.stop());
    const input = {
      key: 'case',
      name: 'Case',
      type: 'tamper',
      relay: 1,
      token: '0123456789abcdef',
    };
    const port = await findFreePort();
    const { controller } = await startSite(await proxy.start(), {
      actionUrls: { port, inputs: [input] },
    });
    const reportState = (state: string) =>
      fetch(`http://127.0.0.1:${port}/inputs/case/${state}?token=${input.token}`);
    const listCodes = async () =>
      (await DeviceEvent.findAll({ where: { controllerId: controller.id } })).map(
        ({ code }) => code,
      );
    proxy.setOnline(false);
    await reportState('on');
    await reportState('off');
    await waitUntil(() => proxy.rejectedConnectionCount);

    proxy.setOnline(true);
    await waitUntil(async () => (await listCodes()).includes('tamper_cleared'));

    const inputCodes = (await listCodes()).filter((code) => /^(input|tamper)/.test(code));
    expect(inputCodes.sort()).toEqual(['input_off', 'input_on', 'tamper', 'tamper_cleared']);
  });
});
