import {
  MAX_PIN_DIGITS,
  MAX_VISITOR_PINS_PER_RESIDENT,
  type CreatedPin,
  type NewVisitorPin,
} from '@foyer/contract/pins';
import type { Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { ForbiddenError, HttpError, NotFoundError, ValidationError } from '../../core/errors';
import { generateNumericCode } from '../../core/secrets';
import { getEntrance } from '../access/entrances';
import type { Auth, AuthMembership } from '../auth/sessions';
import { requireMembership } from '../authorization';
import { parseOptionalDate } from '../people/accessWindows';
import { lockOrganisation } from '../people/memberships';
import { CodeInUseError, insertPin } from './creation';
import { listUnexpiredVisitorPins } from './queries';

async function assertCanIssue(
  context: AppContext,
  { id: membershipId, orgId }: AuthMembership,
  transaction: Transaction,
): Promise<void> {
  const organisation = await lockOrganisation(orgId, transaction);
  if (!organisation.visitorPinsEnabled) {
    throw new ForbiddenError('Visitor PINs are turned off. Ask your administrator.');
  }
  const pins = await listUnexpiredVisitorPins(context, { orgId, membershipId }, transaction);
  if (pins.length >= MAX_VISITOR_PINS_PER_RESIDENT) {
    const message = `You can have up to ${MAX_VISITOR_PINS_PER_RESIDENT} visitor PINs at a time. Revoke one first.`;
    throw new HttpError(409, 'too_many_visitor_pins', message);
  }
}

/** Rejects a PIN that could never open an entrance. The keypad rechecks the issuer's access at each use. */
async function assertIssuerHasAccess(
  context: AppContext,
  issuer: AuthMembership,
  { entranceIds, validFrom, validTo }: NewVisitorPin,
): Promise<void> {
  const entrances = await selectRows<{ hasAccess: boolean | null }>(
    context,
    `SELECT bool_or(next_access_at < $validTo AND (ends_at <= $validFrom) IS NOT TRUE) AS "hasAccess"
     FROM entrance_access WHERE membership_id = $membershipId AND entrance_id = ANY ($entranceIds)
     GROUP BY entrance_id`,
    {
      membershipId: issuer.id,
      entranceIds,
      validFrom: parseOptionalDate(validFrom),
      validTo: new Date(validTo),
    },
  );
  if (entrances.length < entranceIds.length) throw new NotFoundError('Entrance');
  if (entrances.some((entrance) => !entrance.hasAccess)) {
    const message = 'Choose only entrances that you can open at that time';
    throw new ValidationError({ field: 'entranceIds', message });
  }
}

export async function createVisitorPin(
  context: AppContext,
  auth: Auth,
  body: NewVisitorPin,
): Promise<CreatedPin> {
  const { kind, label, ...access } = body;
  const [firstEntranceId = ''] = access.entranceIds;
  const { orgId } = await getEntrance(context, auth, firstEntranceId);
  const issuer = requireMembership(auth, orgId, 'visitorPins:issue');
  await assertIssuerHasAccess(context, issuer, body);
  const fields = {
    ...access,
    code: generateNumericCode(MAX_PIN_DIGITS),
    membershipId: issuer.id,
    visitorLabel: label,
    usesLeft: kind === 'delivery' ? 1 : null,
    schedule: null,
  };
  try {
    return await context.sequelize.transaction(async (transaction) => {
      await assertCanIssue(context, issuer, transaction);
      return insertPin(context, issuer, fields, transaction);
    });
  } catch (error) {
    if (error instanceof CodeInUseError) return createVisitorPin(context, auth, body);
    throw error;
  }
}
