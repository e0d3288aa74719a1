import { MAX_PIN_DIGITS, type CreatedPin, type NewPin } from '@foyer/contract/pins';
import { ExclusionConstraintError, type Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { HttpError, NotFoundError, ValidationError } from '../../core/errors';
import { generateNumericCode, hashCode } from '../../core/secrets';
import { Membership } from '../../models/accounts';
import { Pin, PinEntrance } from '../../models/grants';
import { Entrance } from '../../models/properties';
import type { Auth, AuthMembership } from '../auth/sessions';
import { requireMembership } from '../authorization';
import { assertEndsInFuture, parseOptionalDate } from '../people/accessWindows';
import { lockOrganisation } from '../people/memberships';
import { loadPerson } from '../people/queries';
import { assertRecordsInScope, requireEntranceManager } from '../people/scope';
import { recordPinEvent } from './pinAudit';
import { loadPin, serializePin } from './queries';

interface PinFields extends Omit<NewPin, 'userId'> {
  membershipId: string;
  visitorLabel: string | null;
}

export class CodeInUseError extends HttpError {
  constructor() {
    const message = 'This code is already in use at this site. Choose another.';
    super(409, 'code_in_use', message, [{ field: 'code', message }]);
  }
}

async function getCommonSiteId(entranceIds: string[], transaction: Transaction): Promise<string> {
  const entrances = await Entrance.findAll({ where: { id: entranceIds }, transaction });
  const [siteId, otherSiteId] = new Set(entrances.map((entrance) => entrance.siteId));
  if (!siteId || otherSiteId) {
    throw new ValidationError({ field: 'entranceIds', message: 'Choose entrances at one site' });
  }
  return siteId;
}

/** The caller holds `lockOrganisation`: concurrent inserts deadlock on the exclusion constraint. */
export async function insertPin(
  context: AppContext,
  actor: AuthMembership,
  { code, entranceIds, ...fields }: PinFields,
  transaction: Transaction,
): Promise<CreatedPin> {
  const validFrom = parseOptionalDate(fields.validFrom) ?? new Date();
  const validTo = parseOptionalDate(fields.validTo);
  assertEndsInFuture(validTo);
  const siteId = await getCommonSiteId(entranceIds, transaction);
  const codeHash = hashCode(context.config.PIN_SECRET, siteId, code);

  const { id: pinId } = await Pin.create(
    { ...fields, siteId, codeHash, validFrom, validTo },
    { transaction },
  ).catch((error: unknown) => {
    throw error instanceof ExclusionConstraintError ? new CodeInUseError() : error;
  });
  const pinEntrances = entranceIds.map((entranceId) => ({ pinId, entranceId }));
  await PinEntrance.bulkCreate(pinEntrances, { transaction });

  const pin = await loadPin(context, pinId, transaction);
  await recordPinEvent(actor, 'created', pin, transaction);
  return { ...serializePin(pin), code };
}

export async function createPin(
  context: AppContext,
  auth: Auth,
  { userId, ...body }: NewPin,
): Promise<CreatedPin> {
  const actor = await requireEntranceManager(auth, body.entranceIds, 'pins:manage');
  return context.sequelize.transaction(async (transaction) => {
    const { id: orgId } = await lockOrganisation(actor.orgId, transaction);
    await assertRecordsInScope(context, actor, 'Entrance', body.entranceIds, transaction);
    const membership = await Membership.findOne({ where: { orgId, userId }, transaction });
    if (!membership) throw new NotFoundError('Person');
    const person = await loadPerson(context, actor, membership.id, transaction);
    const fields = { ...body, membershipId: person.id, visitorLabel: null };
    return insertPin(context, actor, fields, transaction);
  });
}

export function suggestPinCode(auth: Auth, orgId: string): { code: string } {
  requireMembership(auth, orgId, 'pins:manage');
  return { code: generateNumericCode(MAX_PIN_DIGITS) };
}
