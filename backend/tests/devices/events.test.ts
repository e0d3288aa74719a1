import { describe, expect, it } from 'vitest';
import { createController, createMember, createProperty } from '../../../test/support/factories';
import { Controller, DeviceEvent } from '../../src/models/devices';
import { CameraCapture } from '../../src/models/logs';
import { recordDeviceEvent } from '../../src/services/devices/deviceEvents';
import { createCameraEntrance } from '../support/cameras';
import {
  buildDeviceEvent,
  createInstallation,
  getControllerStatus,
  postClaim,
} from '../support/devices';
import { createAdministeredProperty } from '../support/sites';
import {
  backend,
  connectController,
  connectPhone,
  requestAs,
  setUpBackend,
} from '../support/testBackend';

setUpBackend();

async function listEvents(member, path, query = {}) {
  return (await requestAs(member).get(`${path}/events`).query(query)).body.items;
}

describe('device:event', () => {
  it('is stored once and acknowledged again when it is resent', async () => {
    const { controller, engineer, path } = await createInstallation();
    const event = buildDeviceEvent();
    await controller.sendReport('device:event', event);

    const acknowledgement = await controller.sendReport('device:event', event);

    expect(acknowledgement.ok).toBe(true);
    expect(await listEvents(engineer, path)).toMatchObject([
      { code: 'door_forced', entranceName: 'Front door' },
    ]);
  });

  it('is acknowledged and discarded while the controller is unclaimed', async () => {
    const credentials = await createController({ siteId: null });
    const controller = await connectController(credentials);

    const acknowledgement = await controller.sendReport('device:event', buildDeviceEvent());

    expect(acknowledgement.ok).toBe(true);
    expect(await DeviceEvent.count({ where: { controllerId: credentials.id } })).toBe(0);
  });

  it('is emitted to an engineer in scope', async () => {
    const { controller, credentials, engineer } = await createInstallation();
    const phone = await connectPhone(engineer);

    await controller.sendReport('device:event', buildDeviceEvent());

    expect(await phone.waitForEvent('device:event')).toEqual({ controllerId: credentials.id });
  });

  it.each([
    ['an alarm', {}, ['alarm']],
    ['a cleared alarm', { code: 'door_forced_cleared' }, []],
    ['an I/O change', { kind: 'io', code: 'door_opened' }, []],
    ['an alarm at another relay', { relay: 2 }, []],
    ['an alarm that an outage delayed', { at: '2020-01-01T00:00:00Z' }, []],
  ])('for %s with %j stores the captures %j', async (_description, fields, expectedTriggers) => {
    const { controller, entrance } = await createCameraEntrance();

    await controller.sendReport('device:event', buildDeviceEvent(fields));

    await backend.context.backgroundTasks.waitUntilIdle();
    const captures = await CameraCapture.findAll({ where: { entranceId: entrance.id } });
    expect(captures.map((capture) => capture.trigger)).toEqual(expectedTriggers);
  });
});

describe('GET /devices/:controllerId/events', () => {
  it('filters by kind', async () => {
    const { controller, engineer, path } = await createInstallation();
    await controller.sendReport(
      'device:event',
      buildDeviceEvent({ kind: 'io', code: 'door_opened' }),
    );
    await controller.sendReport('device:event', buildDeviceEvent());

    expect(await listEvents(engineer, path, { kind: 'io' })).toMatchObject([
      { code: 'door_opened' },
    ]);
  });

  it('pages events with the same time in reverse order of arrival', async () => {
    const { controller, engineer, path } = await createInstallation();
    const at = '2026-01-01T00:00:00Z';
    await controller.sendReport('device:event', buildDeviceEvent({ at, detail: 'first' }));
    await controller.sendReport('device:event', buildDeviceEvent({ at, detail: 'second' }));
    await controller.sendReport('device:event', buildDeviceEvent({ at, detail: 'third' }));
    const firstPage = await requestAs(engineer).get(`${path}/events?limit=1`);

    const events = await listEvents(engineer, path, { cursor: firstPage.body.nextCursor });

    expect(events).toMatchObject([{ detail: 'second' }, { detail: 'first' }]);
  });

  it('keeps earlier events with the previous organisation, even one delivered late', async () => {
    const { property, controller, credentials, admin, path } = await createInstallation();
    const otherOrganisation = await createAdministeredProperty();
    const delayedEvent = buildDeviceEvent();
    await controller.sendReport('device:event', buildDeviceEvent());
    await requestAs(admin).delete(path);
    await postClaim(otherOrganisation.admin, credentials, otherOrganisation.property);

    await controller.sendReport('device:event', delayedEvent);

    expect(await listEvents(otherOrganisation.admin, path)).toEqual([]);
    expect(await DeviceEvent.count({ where: { orgId: property.orgId } })).toBe(2);
  });

  it.each([
    ['admin', 1],
    ['engineer', 0],
  ] as const)(
    "shows the %s of a controller's new site %i of its earlier events",
    async (role, expectedCount) => {
      const { property, controller, credentials, admin, path } = await createInstallation();
      const newProperty = await createProperty({ orgId: property.orgId });
      await controller.sendReport('device:event', buildDeviceEvent());
      await requestAs(admin).delete(path);
      await postClaim(admin, credentials, newProperty);

      expect(await listEvents(await createMember(newProperty, role), path)).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('an alarm with alarmUntil', () => {
  async function createLockedKeypad() {
    const installation = await createInstallation();
    const event = buildDeviceEvent({
      code: 'keypad_locked',
      alarmUntil: new Date(Date.now() + 60_000),
    });
    await recordDeviceEvent(backend.context, installation.credentials.id, event);
    return installation;
  }

  it('is not cleared by a heartbeat', async () => {
    const { controller, credentials } = await createLockedKeypad();

    await controller.sendHeartbeat({ hasActiveAlarm: false });

    expect(await getControllerStatus(credentials)).toBe('alarm');
  });

  it('is cleared once alarmUntil has passed', async () => {
    const { credentials } = await createLockedKeypad();

    await Controller.update({ alarmUntil: new Date() }, { where: { id: credentials.id } });

    await expect.poll(() => getControllerStatus(credentials)).toBe('online');
  });
});
