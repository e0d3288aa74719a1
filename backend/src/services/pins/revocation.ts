import type { Pin as PinBody } from '@foyer/contract/pins';
import type { Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { NotFoundError } from '../../core/errors';
import { Pin } from '../../models/grants';
import { emitToUsers } from '../../realtime/phoneEvents';
import type { Auth, AuthMembership } from '../auth/sessions';
import { requireMembership, requireSite } from '../authorization';
import { recordPinEvent } from './pinAudit';
import { listUnexpiredVisitorPins, loadPin, serializePin, type PinRecord } from './queries';

/** Idempotent: a second revocation records no audit event. */
async function markPinRevoked(
  actor: AuthMembership,
  pin: PinRecord,
  transaction: Transaction,
): Promise<void> {
  const [updatedCount] = await Pin.update(
    { revoked: true },
    { where: { id: pin.id, revoked: false }, transaction },
  );
  if (updatedCount > 0) await recordPinEvent(actor, 'revoked', pin, transaction);
}

async function revokeAuthorizedPin(
  context: AppContext,
  actor: AuthMembership,
  pin: PinRecord,
): Promise<PinBody> {
  await context.sequelize.transaction((transaction) => markPinRevoked(actor, pin, transaction));
  emitToUsers(context, [pin.userId], 'access:changed', {});
  return serializePin({ ...pin, revoked: true });
}

export async function revokePin(context: AppContext, auth: Auth, pinId: string): Promise<PinBody> {
  const pin = await loadPin(context, pinId);
  const { membership } = await requireSite(auth, pin.siteId, 'pins:manage', 'PIN');
  return revokeAuthorizedPin(context, membership, pin);
}

export async function revokeVisitorPin(
  context: AppContext,
  auth: Auth,
  pinId: string,
): Promise<PinBody> {
  const pin = await loadPin(context, pinId);
  const issuer = requireMembership(auth, pin.orgId, 'visitorPins:issue', 'PIN');
  if (pin.userId !== issuer.userId || pin.label === null) throw new NotFoundError('PIN');
  return revokeAuthorizedPin(context, issuer, pin);
}

/** Revokes one member's visitor PINs, or with a null `membershipId` all in the actor's organisation. */
export async function revokeVisitorPins(
  context: AppContext,
  actor: AuthMembership,
  membershipId: string | null,
  transaction: Transaction,
): Promise<void> {
  const filter = { orgId: actor.orgId, membershipId };
  for (const pin of await listUnexpiredVisitorPins(context, filter, transaction)) {
    await markPinRevoked(actor, pin, transaction);
  }
}
