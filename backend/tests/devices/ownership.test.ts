import { describe, expect, it, onTestFinished } from 'vitest';
import { createController, createMember, createProperty } from '../../../test/support/factories';
import { waitUntil } from '../../../test/support/waitUntil';
import { selectRows } from '../../src/core/database';
import { Camera } from '../../src/models/devices';
import { listAuditEventsOfSubject } from '../support/audit';
import {
  createInstallation,
  listControllerCameras,
  LOBBY_CAMERA,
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
import { postUnlock } from '../support/unlock';

setUpBackend();

async function createUnclaimedController() {
  const property = await createProperty();
  return {
    property,
    engineer: await createMember(property, 'engineer'),
    credentials: await createController({ siteId: null }),
  };
}

async function isQueryWaitingForLock() {
  const sql =
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  return (await selectRows(backend.context, sql, {})).length > 0;
}

describe('POST /devices/claim', () => {
  it('assigns the controller to the site', async () => {
    const { property, engineer, credentials } = await createUnclaimedController();

    const response = await postClaim(engineer, credentials, property);

    expect(response).toMatchObject({
      status: 201,
      body: { siteName: 'Riverside', status: 'offline', lastSeen: null },
    });
  });

  it("stores a connected controller's cameras without another heartbeat", async () => {
    const { property, engineer, credentials } = await createUnclaimedController();
    await (await connectController(credentials)).sendHeartbeat({ cameras: [LOBBY_CAMERA] });

    await postClaim(engineer, credentials, property);

    expect(await listControllerCameras(credentials)).toMatchObject([{ siteId: property.siteId }]);
  });

  it('is idempotent for the same site', async () => {
    const { property, engineer, credentials } = await createUnclaimedController();
    await postClaim(engineer, credentials, property);

    const response = await postClaim(engineer, credentials, property);

    expect(response.status).toBe(201);
    expect(await listAuditEventsOfSubject(credentials.id)).toMatchObject([{ action: 'claimed' }]);
  });

  it.each([{ claimCode: 'AAAAAAAAAAAA' }, { serial: 'FC-UNKNOWN' }])(
    'rejects %j',
    async (fields) => {
      const { property, engineer, credentials } = await createUnclaimedController();

      const { body } = await postClaim(engineer, credentials, property, fields);

      expect(body.error.message).toBe('That serial and claim code do not match a controller.');
    },
  );

  it("rejects another organisation's serial", async () => {
    const { property, admin } = await createAdministeredProperty();

    const { body } = await postClaim(
      admin,
      await createController(await createProperty()),
      property,
    );

    expect(body.error.message).toBe(
      'This controller belongs to another organisation. Their admin must release it first.',
    );
  });

  it('does not move a controller between sites', async () => {
    const { property, admin } = await createAdministeredProperty();
    const credentials = await createController(await createProperty({ orgId: property.orgId }));

    const { body } = await postClaim(admin, credentials, property);

    expect(body.error.message).toContain('already at another of your sites');
  });

  it('succeeds for one of two concurrent organisations', async () => {
    const { property, engineer, credentials } = await createUnclaimedController();
    const otherOrganisation = await createAdministeredProperty();

    const responses = await Promise.all([
      postClaim(engineer, credentials, property),
      postClaim(otherOrganisation.admin, credentials, otherOrganisation.property),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('returns 429 for the correct code after 20 attempts', async () => {
    const { property, engineer, credentials } = await createUnclaimedController();
    await Promise.all(
      Array.from({ length: 20 }, () =>
        postClaim(engineer, credentials, property, { claimCode: 'A' }),
      ),
    );

    const response = await postClaim(engineer, credentials, property);

    expect(response.status).toBe(429);
  });
});

describe('DELETE /devices/:controllerId', () => {
  it('returns 403 to an engineer', async () => {
    const { engineer, path } = await createInstallation();

    expect((await requestAs(engineer).delete(path)).status).toBe(403);
  });

  it('makes its entrance offline', async () => {
    const { admin, resident, entrance, path } = await createInstallation();

    await requestAs(admin).delete(path);

    expect((await postUnlock(resident, entrance)).body.error.code).toBe('denied_offline');
  });

  it('sends access:changed to the residents', async () => {
    const { admin, resident, path } = await createInstallation();
    const phone = await connectPhone(resident);

    await requestAs(admin).delete(path);

    expect(await phone.waitForEvent('access:changed')).toEqual({});
  });

  it('audits the entrances that it unlinks', async () => {
    const { admin, credentials, path } = await createInstallation();

    await requestAs(admin).delete(path);

    expect(await listAuditEventsOfSubject(credentials.id)).toMatchObject([
      {
        action: 'released',
        changes: [{ oldValue: 'Riverside' }, { oldValue: 'Front door (relay 1)' }],
      },
    ]);
  });

  it('lets another organisation claim the controller', async () => {
    const { admin, credentials, path } = await createInstallation();
    const otherOrganisation = await createAdministeredProperty();
    await requestAs(admin).delete(path);

    const { body } = await postClaim(
      otherOrganisation.admin,
      credentials,
      otherOrganisation.property,
    );

    expect(body).toMatchObject({
      orgId: otherOrganisation.property.orgId,
      status: 'online',
      entrances: [],
    });
  });

  it('deletes the camera of a heartbeat that is in progress', async () => {
    const { admin, credentials, controller, path } = await createInstallation();
    let release;
    Camera.addHook('beforeBulkCreate', 'startRelease', async () => {
      release = Promise.resolve(requestAs(admin).delete(path));
      await waitUntil(isQueryWaitingForLock);
    });
    onTestFinished(() => void Camera.removeHook('beforeBulkCreate', 'startRelease'));

    const acknowledgement = await controller.sendHeartbeat({ cameras: [LOBBY_CAMERA] });
    await release;

    expect(acknowledgement.ok).toBe(true);
    expect(await listControllerCameras(credentials)).toEqual([]);
  });
});
