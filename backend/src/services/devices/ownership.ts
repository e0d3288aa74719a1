import type { Controller as ControllerBody, ControllerClaim } from '@foyer/contract/devices';
import type { AppContext } from '../../context';
import { HttpError, NotFoundError, ValidationError } from '../../core/errors';
import { consumeRateLimit, type RateLimit } from '../../core/rateLimit';
import { hashToken } from '../../core/secrets';
import { Camera, Controller, ControllerRelease } from '../../models/devices';
import { Entrance, Site } from '../../models/properties';
import type { AuditEntry } from '../audit';
import type { Auth } from '../auth/sessions';
import { requireSite } from '../authorization';
import { syncCameras } from '../controllers/cameraSync';
import { recordStructureChange } from '../sites/structureChanges';
import { getController, requireController } from './controllers';

const CLAIM_RATE_LIMIT: RateLimit = {
  name: 'claimController',
  maxAttempts: 20,
  windowSeconds: 600,
};

function createAlreadyClaimedError(isSameOrganisation: boolean): HttpError {
  const message = isSameOrganisation
    ? 'This controller is already at another of your sites. An admin must release it first.'
    : 'This controller belongs to another organisation. Their admin must release it first.';
  return new HttpError(409, 'already_claimed', message);
}

function getAuditSubject({
  id,
  serial,
}: Controller): Pick<AuditEntry, 'subjectType' | 'subjectId' | 'subjectName'> {
  return { subjectType: 'device', subjectId: id, subjectName: serial };
}

/** A repeated claim for the same site succeeds, so that a retry after a timeout is harmless. */
export async function claimController(
  context: AppContext,
  auth: Auth,
  { serial, claimCode, siteId }: ControllerClaim,
): Promise<ControllerBody> {
  const { site, membership } = await requireSite(auth, siteId, 'devices:manage');
  await consumeRateLimit(context, CLAIM_RATE_LIMIT, auth.userId);
  // An unknown serial and an incorrect claimCode fail alike, so that serials cannot be enumerated.
  const controller = await Controller.findOne({
    where: { serial, claimCodeHash: hashToken(claimCode) },
  });
  if (!controller) {
    throw new ValidationError({
      field: 'claimCode',
      message: 'That serial and claim code do not match a controller.',
    });
  }

  await context.sequelize.transaction(async (transaction) => {
    await controller.reload({ lock: transaction.LOCK.NO_KEY_UPDATE, transaction });
    if (controller.siteId === siteId) return;
    if (controller.siteId) {
      const currentSite = await Site.findByPk(controller.siteId, { transaction });
      throw createAlreadyClaimedError(currentSite?.orgId === site.orgId);
    }
    await controller.update({ siteId }, { transaction });
    await syncCameras(controller, transaction);
    const entry: AuditEntry = {
      ...getAuditSubject(controller),
      action: 'claimed',
      newValues: { Site: site.name },
    };
    await recordStructureChange(context, membership, entry, transaction);
  });
  return getController(context, auth, controller.id);
}

export async function releaseController(
  context: AppContext,
  auth: Auth,
  controllerId: string,
): Promise<void> {
  const {
    row: controller,
    site,
    membership,
  } = await requireController(auth, controllerId, 'devices:release');
  await context.sequelize.transaction(async (transaction) => {
    const [updatedRowCount] = await Controller.update(
      { siteId: null, alarmUntil: null },
      { where: { id: controllerId, siteId: site.id }, transaction },
    );
    if (updatedRowCount === 0) throw new NotFoundError('Controller');

    const linkedRowOptions = { where: { controllerId }, transaction };
    const entrances = await Entrance.findAll({ ...linkedRowOptions, order: ['relay'] });
    const cameras = await Camera.findAll({ ...linkedRowOptions, order: ['name'] });
    const oldValues = {
      Site: site.name,
      Entrances: entrances.map(({ name, relay }) => `${name} (relay ${relay})`).join(', ') || null,
      Cameras: cameras.map(({ name }) => name).join(', ') || null,
    };
    const entry: AuditEntry = { ...getAuditSubject(controller), action: 'released', oldValues };
    await recordStructureChange(context, membership, entry, transaction);

    await Entrance.update({ controllerId: null, relay: null }, linkedRowOptions);
    await Camera.destroy(linkedRowOptions);
    await ControllerRelease.create(
      { controllerId, orgId: site.orgId, siteId: site.id, releasedAt: new Date() },
      { transaction },
    );
  });
}
