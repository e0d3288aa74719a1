import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { SimulatedController } from '../../../dev/hardware/SimulatedController';
import { createMember, createWiredEntrance } from '../../../test/support/factories';
import { getRelativeTime } from '../../../test/support/time';
import { AccessGrant } from '../../src/models/grants';
import { AccessEvent } from '../../src/models/logs';
import { backend, setUpBackend } from '../support/testBackend';
import { createOnlineEntrance, listEventResults, postUnlock } from '../support/unlock';

setUpBackend();

async function createEntranceWithConnector() {
  const { property, controller, entrance } = await createWiredEntrance();
  const connector = new SimulatedController({
    ...controller,
    backendUrl: backend.url,
    relays: [1],
    cameras: [],
    logger: backend.context.logger,
  });
  onTestFinished(() => connector.dispose());
  await connector.start();
  return { entrance, connector, admin: await createMember(property, 'admin') };
}

async function createUnconfirmedUnlock() {
  const fixtures = await createOnlineEntrance();
  const requestId = randomUUID();
  fixtures.controller.commandHandlers['relay:pulse'] = () => ({ status: 'unknown' });
  await postUnlock(fixtures.resident, fixtures.entrance, { requestId });
  const { commandId } = await fixtures.controller.waitForEvent('relay:pulse');
  return { ...fixtures, requestId, commandId };
}

describe('a repeated requestId', () => {
  it('gives one pulse and one AccessEvent for fifty simultaneous copies', async () => {
    const { admin, entrance, connector } = await createEntranceWithConnector();
    const requestId = randomUUID();

    await Promise.all(
      Array.from({ length: 50 }, () => postUnlock(admin, entrance, { requestId }).expect(200)),
    );

    expect(connector.getRelayState(1).pulseCount).toBe(1);
    expect(await listEventResults(entrance)).toEqual(['granted']);
  });

  it('gives one pulse and one AccessEvent when Retry follows a dropped response after 16 s', async () => {
    const { admin, entrance, connector } = await createEntranceWithConnector();
    const requestId = randomUUID();
    await postUnlock(admin, entrance, { requestId });
    await AccessEvent.update({ at: new Date(Date.now() - 16_000) }, { where: { requestId } });

    await postUnlock(admin, entrance, { requestId }).expect(200);

    expect(connector.getRelayState(1).pulseCount).toBe(1);
    expect(await listEventResults(entrance)).toEqual(['granted']);
  });

  it('gives no second pulse after the controller restarts with its acknowledgement lost', async () => {
    const { admin, entrance, connector } = await createEntranceWithConnector();
    const requestId = randomUUID();
    await postUnlock(admin, entrance, { requestId });
    await connector.stop();
    await connector.start();
    await AccessEvent.update({ result: 'unconfirmed' }, { where: { requestId } });

    await postUnlock(admin, entrance, { requestId }).expect(200);

    expect(connector.getRelayState(1).pulseCount).toBe(1);
  });

  it('resends the same commandId while the result is unconfirmed', async () => {
    const { resident, entrance, controller, requestId, commandId } =
      await createUnconfirmedUnlock();

    await postUnlock(resident, entrance, { requestId });

    expect(controller.listEvents('relay:pulse')).toMatchObject([{ commandId }, { commandId }]);
  });

  it('neither resends nor overwrites an unconfirmed event once access has ended', async () => {
    const { resident, entrance, controller, requestId } = await createUnconfirmedUnlock();
    await AccessGrant.destroy({ where: { entranceId: entrance.id } });

    await postUnlock(resident, entrance, { requestId }).expect(403);

    expect(controller.listEvents('relay:pulse')).toHaveLength(1);
    expect(await listEventResults(entrance)).toEqual(['unconfirmed']);
  });
});

describe('a missing acknowledgement', () => {
  it('returns and logs unconfirmed', async () => {
    const { resident, entrance, controller } = await createOnlineEntrance();
    controller.commandHandlers['relay:pulse'] = () => new Promise(() => {});

    const response = await postUnlock(resident, entrance);

    expect(response.body.error.code).toBe('unconfirmed');
    expect(await listEventResults(entrance)).toEqual(['unconfirmed']);
  });

  it('becomes granted when the acknowledgement arrives after the response', async () => {
    const { resident, entrance, controller } = await createOnlineEntrance();
    const relay = new EventEmitter();
    controller.commandHandlers['relay:pulse'] = () =>
      once(relay, 'pulsed').then(() => ({ status: 'pulsed' }));
    await postUnlock(resident, entrance).expect(504);

    relay.emit('pulsed');

    await expect.poll(() => listEventResults(entrance)).toEqual(['granted']);
  });

  it('becomes granted when the controller reports relay:result', async () => {
    const { entrance, controller, commandId } = await createUnconfirmedUnlock();

    await controller.sendReport('relay:result', { commandId, status: 'pulsed' });

    expect(await listEventResults(entrance)).toEqual(['granted']);
  });

  it("stays unconfirmed after another controller's relay:result", async () => {
    const { entrance, commandId } = await createUnconfirmedUnlock();
    const { controller: otherController } = await createOnlineEntrance();

    await otherController.sendReport('relay:result', { commandId, status: 'pulsed' });

    expect(await listEventResults(entrance)).toEqual(['unconfirmed']);
  });
});

it('sends no relay command for a request whose sentAt is five minutes old', async () => {
  const { resident, entrance, controller } = await createOnlineEntrance();

  const response = await postUnlock(resident, entrance, {
    sentAt: getRelativeTime(-300_000),
  });

  expect(response.body.error.code).toBe('request_expired');
  expect(controller.listEvents('relay:pulse')).toEqual([]);
});
