import { describe, expect, it } from 'vitest';
import { createController, createMember } from '../../../test/support/factories';
import { Camera, Controller } from '../../src/models/devices';
import { markSilentControllersOffline } from '../../src/services/controllers/connections';
import { flushEvents } from '../support/calls';
import {
  createInstallation,
  getControllerStatus,
  listControllerCameras,
  LOBBY_CAMERA,
} from '../support/devices';
import {
  backend,
  connectController,
  connectPhone,
  requestAs,
  setUpBackend,
} from '../support/testBackend';
import { postUnlock } from '../support/unlock';

setUpBackend();

function setHeartbeatAge({ id }, ageMs: number) {
  return Controller.update({ lastSeen: new Date(Date.now() - ageMs) }, { where: { id } });
}

describe('authentication', () => {
  it.each([{ secret: 'incorrect' }, { secret: undefined }, { serial: 'FC-UNKNOWN' }])(
    'rejects %o',
    async (fields) => {
      const credentials = await createController({ siteId: null });

      await expect(connectController({ ...credentials, ...fields })).rejects.toThrow(
        'unauthenticated',
      );
    },
  );

  it("rejects the label's claim code as the secret", async () => {
    const { serial, label } = await createController({ siteId: null });

    await expect(connectController({ serial, secret: label.split(':')[3] })).rejects.toThrow(
      'unauthenticated',
    );
  });
});

describe('a second connection', () => {
  it('receives the commands', async () => {
    const { credentials, controller, resident, entrance } = await createInstallation();
    const newController = await connectController(credentials);

    await postUnlock(resident, entrance);

    expect(controller.pulsedCommandIds.size).toBe(0);
    expect(newController.pulsedCommandIds.size).toBe(1);
  });

  it("keeps its status after the first connection's heartbeat and disconnect", async () => {
    const { credentials, controller } = await createInstallation();
    await connectController(credentials);

    controller.socket.emit('controller:heartbeat', {
      ...controller.heartbeat,
      hasActiveAlarm: true,
    });

    await expect.poll(() => controller.socket.connected).toBe(false);
    await backend.context.backgroundTasks.waitUntilIdle();
    expect(await getControllerStatus(credentials)).toBe('online');
  });
});

describe('status', () => {
  it('is listed with the heartbeat and the entrances', async () => {
    const { property, engineer, controller } = await createInstallation();
    const relays = [{ relay: 1, supportsPulseSeconds: false }];
    await controller.sendHeartbeat({ firmware: '2.1.0', relays });

    const { body } = await requestAs(engineer).get(`/devices?orgId=${property.orgId}`);

    expect(body.items).toMatchObject([
      {
        status: 'online',
        firmware: '2.1.0',
        relays,
        entrances: [{ name: 'Front door', relay: 1 }],
      },
    ]);
  });

  it('is emitted to an engineer in scope at each change', async () => {
    const { engineer, controller } = await createInstallation();
    const phone = await connectPhone(engineer);

    await controller.sendHeartbeat({ hasActiveAlarm: true });
    await controller.sendHeartbeat({ hasActiveAlarm: false });
    controller.close();

    await expect
      .poll(() => phone.listEvents('device:status').map(({ status }) => status))
      .toEqual(['alarm', 'online', 'offline']);
  });

  it('is not emitted to an engineer outside the scope', async () => {
    const { property, controller } = await createInstallation();
    const engineer = await createMember(property, 'engineer', { scopeSiteIds: [] });
    const phone = await connectPhone(engineer);

    await controller.sendHeartbeat({ hasActiveAlarm: true });

    await flushEvents(phone);
    expect(phone.listEvents('device:status')).toEqual([]);
  });

  it('is not emitted for an unchanged heartbeat in the same minute', async () => {
    const { credentials, engineer, controller } = await createInstallation();
    const phone = await connectPhone(engineer);
    // A future lastSeen keeps the test independent of when the minute ends.
    await setHeartbeatAge(credentials, -60_000);

    await controller.sendHeartbeat();

    await flushEvents(phone);
    expect(phone.listEvents('device:status')).toEqual([]);
  });

  it('is emitted for an unchanged heartbeat in a new minute', async () => {
    const { credentials, engineer, controller } = await createInstallation();
    const phone = await connectPhone(engineer);
    await setHeartbeatAge(credentials, 60_000);

    await controller.sendHeartbeat();

    await flushEvents(phone);
    expect(phone.listEvents('device:status').map(({ status }) => status)).toContain('online');
  });

  it('becomes offline after 25 s without a heartbeat on an open connection', async () => {
    const { credentials, engineer, controller } = await createInstallation();
    const phone = await connectPhone(engineer);

    await setHeartbeatAge(credentials, 25_001);

    expect(await phone.waitForEvent('device:status')).toMatchObject({ status: 'offline' });
    expect(controller.socket.connected).toBe(true);
  });

  it('stays online after one missed heartbeat', async () => {
    const { credentials } = await createInstallation();
    await setHeartbeatAge(credentials, 15_000);

    await markSilentControllersOffline(backend.context);

    expect(await getControllerStatus(credentials)).toBe('online');
  });

  it('returns to online when heartbeats resume', async () => {
    const { credentials, controller } = await createInstallation();
    await setHeartbeatAge(credentials, 60_000);
    await markSilentControllersOffline(backend.context);

    await controller.sendHeartbeat();

    expect(await getControllerStatus(credentials)).toBe('online');
  });
});

describe('a reported camera', () => {
  it('is stored once, even if its key is repeated', async () => {
    const { credentials, controller } = await createInstallation();

    await controller.sendHeartbeat({ cameras: [LOBBY_CAMERA, LOBBY_CAMERA] });
    await controller.sendHeartbeat();

    expect(await listControllerCameras(credentials)).toMatchObject([
      { name: 'Lobby', isReachable: true },
    ]);
  });

  it('keeps the name that an admin gave it', async () => {
    const { credentials, controller } = await createInstallation();
    await controller.sendHeartbeat({ cameras: [LOBBY_CAMERA] });
    await Camera.update({ name: 'Reception' }, { where: { controllerId: credentials.id } });

    await controller.sendHeartbeat();

    expect(await listControllerCameras(credentials)).toMatchObject([{ name: 'Reception' }]);
  });

  it.each([
    ['is offline', [{ ...LOBBY_CAMERA, isOnline: false }]],
    ['is no longer reported', []],
  ])('is unreachable once it %s', async (_description, cameras) => {
    const { credentials, controller } = await createInstallation();
    await controller.sendHeartbeat({ cameras: [LOBBY_CAMERA] });

    await controller.sendHeartbeat({ cameras });

    expect(await listControllerCameras(credentials)).toMatchObject([{ isReachable: false }]);
  });
});
