import { randomUUID } from 'node:crypto';
import { parseControllerLabel } from '@foyer/contract/controllerLabel';
import {
  createController,
  createEntrance,
  createMember,
  createOrganisation,
  createProperty,
  createUnit,
} from '../../../../test/support/factories';
import {
  createAccessEvents,
  createCapture,
  createJpeg,
} from '../../../../test/support/logFactories';
import { FakeController } from '../../../../test/support/socketClients';
import { DAY_MS } from '../../../../test/support/time';
import { MediaSession, PushToken } from '../../../src/models/calls';
import { Passkey, Session } from '../../../src/models/credentials';
import { Camera, TestReport } from '../../../src/models/devices';
import { AccessGrant, GuestInvite, Pin, PinEntrance } from '../../../src/models/grants';
import { Building, BuildingGroup, Site } from '../../../src/models/properties';
import { startCall } from '../../support/calls';
import { PORCH_CAMERA } from '../../support/cameras';
import { createUniqueEmail } from '../../support/people';
import { previewFile } from '../../support/peopleImport';
import { createEntranceGroup } from '../../support/sites';
import { backend, requestAs } from '../../support/testBackend';

export const IMPORT_FILE = 'Name,Email\nAnn Lee,ann@example.com';

/** Requests address the records of `target`. `outOfScope` is a second site of its organisation. */
export type SiteKey = 'target' | 'outOfScope' | 'otherOrganisation';

const SITE_NAMES = { target: 'Riverside', outOfScope: 'Old Mill', otherOrganisation: 'Hilltop' };

async function createMembers(property, entranceId) {
  const [admin, operator, engineer, resident, guest] = await Promise.all([
    createMember(property, 'admin'),
    createMember(property, 'operator'),
    createMember(property, 'engineer'),
    createMember(property, 'resident', { entranceIds: [entranceId] }),
    createMember(property, 'guest'),
  ]);
  return { admin, operator, engineer, resident, guest };
}

/** The returned session and passkey are the resident's. */
async function createCredentials(members) {
  const { userId } = members.resident;
  const userIds = Object.values(members).map((member) => member.userId);
  const sessions = await Session.findAll({ where: { userId: userIds } });
  await PushToken.bulkCreate(
    sessions.map(({ id }) => ({ sessionId: id, platform: 'android', token: id })),
  );
  const passkey = await Passkey.create({
    userId,
    credentialId: randomUUID(),
    publicKey: Buffer.from('key'),
    signCount: '0',
    phoneName: 'Test phone',
  });
  return {
    sessionId: sessions.find((session) => session.userId === userId).id,
    passkeyId: passkey.id,
  };
}

async function createPin({ siteId }, { membershipId }, entranceId, visitorLabel) {
  const pin = await Pin.create({
    siteId,
    membershipId,
    visitorLabel,
    codeHash: randomUUID(),
    validFrom: new Date(),
  });
  await PinEntrance.create({ pinId: pin.id, entranceId });
  return pin.id;
}

async function createAcceptedInvite({ orgId }, { membershipId }, entranceId) {
  const validFrom = new Date(Date.now() - DAY_MS);
  const validTo = new Date(Date.now() + DAY_MS);
  const fields = { membershipId, validFrom, validTo };
  const invite = await GuestInvite.create({
    ...fields,
    orgId,
    acceptDeadline: validTo,
    acceptedAt: validFrom,
  });
  await AccessGrant.create({ ...fields, entranceId, inviteId: invite.id });
  return invite.id;
}

async function createUndeliveredReport({ orgId, siteId }, siteName, controllerId) {
  const report = await TestReport.create({
    orgId,
    siteId,
    siteName,
    controllerId,
    timezone: 'Europe/London',
    runByName: 'Sam Taylor',
    passed: true,
    items: [],
    emailedTo: 'reports@example.com',
    deliveryStatus: 'failed',
  });
  return report.id;
}

/** These records have no children, so they can be deleted. */
async function createEmptyRecords(property) {
  const { orgId, siteId } = property;
  const name = 'Empty';
  return {
    emptyBuildingGroupId: (await BuildingGroup.create({ orgId, name })).id,
    emptySiteId: (await Site.create({ orgId, name, timezone: 'Europe/London' })).id,
    emptyBuildingId: (await Building.create({ siteId, name })).id,
    emptyEntranceId: (await createEntrance(property, { name })).id,
    emptyUnitId: (await createUnit(property, '2')).id,
  };
}

/** Creates each site on first use, with one record of every kind. */
export class Fixtures {
  readonly controllers: FakeController[] = [];
  private readonly sites = new Map<SiteKey, ReturnType<Fixtures['createSite']>>();

  /** Without `sharedOrgId`, the sites `target` and `outOfScope` belong to a new organisation. */
  constructor(private sharedOrgId?: string | Promise<string>) {}

  getSite(key: SiteKey) {
    if (!this.sites.has(key)) this.sites.set(key, this.createSite(key));
    return this.sites.get(key);
  }

  async createAllSites() {
    await Promise.all(Object.keys(SITE_NAMES).map((key: SiteKey) => this.getSite(key)));
    await backend.context.backgroundTasks.waitUntilIdle();
  }

  closeControllers() {
    for (const controller of this.controllers) controller.close();
  }

  private async createOrgId() {
    const organisation = await createOrganisation();
    await organisation.update({ visitorPinsEnabled: true });
    return organisation.id;
  }

  /** Connects the controller, reports a camera, and starts a call that rings the resident. */
  private async connectHardware(credentials, snapshotId, sessionId) {
    const controllerId = credentials.id;
    const controller = new FakeController(backend.url, credentials);
    this.controllers.push(controller);
    controller.heartbeat.cameras = [PORCH_CAMERA];
    controller.commandHandlers['test:run'] = () => ({ items: [] });
    controller.commandHandlers['camera:snapshot'] = async () => ({
      jpegBase64: (await createJpeg()).toString('base64'),
    });
    const call = await startCall(await controller.connect(), { dialCode: '1' });
    await call.update({ snapshotId, ringDeadline: new Date(Date.now() + DAY_MS) });
    return {
      controllerId,
      callId: call.id,
      cameraId: (await Camera.findOne({ where: { controllerId } })).id,
      mediaSessionId: (await MediaSession.create({ controllerId, sessionId, callId: call.id })).id,
    };
  }

  private async createSite(key: SiteKey) {
    const siteName = SITE_NAMES[key];
    const orgId = await (key === 'otherOrganisation'
      ? this.createOrgId()
      : (this.sharedOrgId ??= this.createOrgId()));
    const buildingGroup = await BuildingGroup.create({ orgId, name: `${siteName} group` });
    const property = await createProperty({ orgId, name: siteName, groupId: buildingGroup.id });
    const controller = await createController(property);
    const entrance = await createEntrance(property, { controllerId: controller.id, relay: 1 });
    const members = await createMembers(property, entrance.id);
    const { resident, guest } = members;
    const unit = await createUnit(property, '1', [resident]);
    const credentials = await createCredentials(members);
    const capture = await createCapture(entrance);
    await createAccessEvents(entrance, [{}]);
    const values = {
      ...property,
      ...credentials,
      ...(await createEmptyRecords(property)),
      ...(await this.connectHardware(controller, capture.imageId, credentials.sessionId)),
      ...parseControllerLabel((await createController({ siteId: null })).label),
      siteName,
      buildingGroupId: buildingGroup.id,
      entranceId: entrance.id,
      entranceGroupId: (await createEntranceGroup(property, [entrance.id])).id,
      unitId: unit.id,
      personId: resident.membershipId,
      userId: resident.userId,
      email: resident.email,
      unusedEmail: createUniqueEmail(),
      pinId: await createPin(property, resident, entrance.id, null),
      visitorPinId: await createPin(property, resident, entrance.id, 'Groceries'),
      inviteId: await createAcceptedInvite(property, guest, entrance.id),
      reportId: await createUndeliveredReport(property, siteName, controller.id),
      captureId: capture.id,
      planHash: (await previewFile({ orgId, agent: requestAs(members.admin) }, IMPORT_FILE))
        .planHash,
    };
    return { members, values };
  }
}
