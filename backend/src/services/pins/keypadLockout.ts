import { MAX_PIN_DIGITS } from '@foyer/contract/pins';
import type { Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { enqueueJob } from '../../core/jobs';
import { Keypad } from '../../models/grants';
import { Site, type Entrance } from '../../models/properties';
import { listAdminUserIds } from '../people/memberships';
import { keypadAlertJob } from './keypadMail';

// `failureCount` incorrect codes within `durationMs` start a state that also lasts `durationMs`.
const LOCKOUT = { failureCount: 5, durationMs: 60_000 };
const RESTRICTION = { failureCount: 20, durationMs: 3_600_000 };

/** The row lock makes concurrent codes, on any node, count one after another. */
export async function loadKeypadForUpdate(
  entranceId: string,
  transaction: Transaction,
): Promise<Keypad> {
  await Keypad.bulkCreate([{ entranceId }], {
    fields: ['entranceId'],
    ignoreDuplicates: true,
    transaction,
  });
  return Keypad.findByPk(entranceId, { lock: true, transaction, rejectOnEmpty: true });
}

function isInFuture(deadline: Date | null): boolean {
  return deadline !== null && deadline > new Date();
}

export function isCodeBlocked(keypad: Keypad, code: string): boolean {
  const isTooShort = isInFuture(keypad.restrictedUntil) && code.length < MAX_PIN_DIGITS;
  return isInFuture(keypad.lockedUntil) || isTooShort;
}

async function enqueueAdminAlerts(
  context: AppContext,
  entrance: Entrance,
  failureCount: number,
  transaction: Transaction,
): Promise<void> {
  const site = await Site.findByPk(entrance.siteId, { transaction, rejectOnEmpty: true });
  const alert = { entranceName: entrance.name, siteName: site.name, failureCount };
  for (const userId of await listAdminUserIds(site.orgId, transaction)) {
    await enqueueJob(context, keypadAlertJob, { ...alert, userId }, transaction);
  }
}

/** Counts an incorrect code once for each `requestId`, and returns `lockedUntil` if it starts a lockout. */
export async function recordKeypadFailure(
  context: AppContext,
  failure: { keypad: Keypad; entrance: Entrance; requestId: string },
  transaction: Transaction,
): Promise<Date | null> {
  const { keypad, entrance, requestId } = failure;
  const now = Date.now();
  const failures = keypad.failures
    .filter((other) => other.requestId !== requestId && now - other.at < RESTRICTION.durationMs)
    .concat({ requestId, at: now });
  keypad.failures = failures;

  const recentFailures = failures.filter(({ at }) => now - at < LOCKOUT.durationMs);
  const isLocked = recentFailures.length >= LOCKOUT.failureCount;
  if (isLocked) keypad.lockedUntil = new Date(now + LOCKOUT.durationMs);

  if (failures.length >= RESTRICTION.failureCount && !isInFuture(keypad.restrictedUntil)) {
    keypad.restrictedUntil = new Date(now + RESTRICTION.durationMs);
    await enqueueAdminAlerts(context, entrance, failures.length, transaction);
  }
  await keypad.save({ transaction });
  return isLocked ? keypad.lockedUntil : null;
}
