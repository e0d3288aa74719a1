import type { ReportPayload, ReportResponse } from '@foyer/contract/controllerProtocol';
import { getPinStatus, type PinValidity } from '@foyer/contract/pinStatus';
import type { Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { hashCode } from '../../core/secrets';
import { AccessEvent } from '../../models/logs';
import { Entrance } from '../../models/properties';
import { emitToUsers } from '../../realtime/phoneEvents';
import { unlockEntrance } from '../access/unlock';
import { assertRequestIsRecent, UnlockError } from '../access/unlockChecks';
import { recordDeviceEvent } from '../devices/deviceEvents';
import { isCodeBlocked, loadKeypadForUpdate, recordKeypadFailure } from './keypadLockout';
import { PIN_TABLES_SQL, PIN_VALIDITY_COLUMNS } from './queries';

type KeypadReport = ReportPayload<'keypad:code'>;
type KeypadResult = ReportResponse<'keypad:code'>['result'];

interface CandidatePin extends PinValidity {
  id: string;
  userId: string;
  isVisitorPin: boolean;
  /** Whether its entrances, its schedule and, for a visitor PIN, its issuer's access allow it now. */
  isAllowed: boolean;
}

interface CodeMatch {
  /** The user of a PIN with this code, even an invalid one, so that the log can name them. */
  userId: string | null;
  validPin: CandidatePin | undefined;
}

const CANDIDATE_PINS_SQL = `
  SELECT p.id, m.user_id AS "userId", p.visitor_label IS NOT NULL AS "isVisitorPin", ${PIN_VALIDITY_COLUMNS},
    EXISTS (SELECT FROM pin_entrances WHERE pin_id = p.id AND entrance_id = $entranceId)
      AND get_next_access_time(now(), NULL, p.schedule, s.timezone) = now()
      AND (p.visitor_label IS NULL OR can_unlock(m.id, $entranceId)) AS "isAllowed"
  FROM ${PIN_TABLES_SQL}
  WHERE p.code_hash = $codeHash ORDER BY p.created_at DESC`;

async function matchCode(
  context: AppContext,
  entrance: Entrance,
  code: string,
  transaction: Transaction,
): Promise<CodeMatch> {
  const codeHash = hashCode(context.config.PIN_SECRET, entrance.siteId, code);
  const bind = { entranceId: entrance.id, codeHash };
  const pins = await selectRows<CandidatePin>(context, CANDIDATE_PINS_SQL, bind, transaction);
  const validPin = pins.find((pin) => pin.isAllowed && getPinStatus(pin, new Date()) === 'active');
  return { userId: (validPin ?? pins[0])?.userId ?? null, validPin };
}

/** Returns null, without looking the code up, if the keypad's lockout state blocks it. */
function checkCode(
  context: AppContext,
  entrance: Entrance,
  { id: requestId, code }: KeypadReport,
): Promise<(CodeMatch & { lockedUntil: Date | null }) | null> {
  return context.sequelize.transaction(async (transaction) => {
    const keypad = await loadKeypadForUpdate(entrance.id, transaction);
    if (isCodeBlocked(keypad, code)) return null;
    const match = await matchCode(context, entrance, code, transaction);
    if (match.validPin) return { ...match, lockedUntil: null };
    const failure = { keypad, entrance, requestId };
    return { ...match, lockedUntil: await recordKeypadFailure(context, failure, transaction) };
  });
}

async function unlockWithCode(
  context: AppContext,
  entranceId: string,
  { id: requestId, sentAt }: KeypadReport,
  { userId, validPin }: CodeMatch,
): Promise<KeypadResult> {
  try {
    await unlockEntrance(context, {
      entranceId,
      requestId,
      sentAt,
      method: 'pin',
      userId,
      pinId: validPin?.id,
    });
  } catch (error) {
    if (error instanceof UnlockError) return error.result;
    throw error;
  }
  if (validPin?.isVisitorPin) emitToUsers(context, [validPin.userId], 'access:changed', {});
  return 'granted';
}

/** A resent report returns the stored result, and neither consumes a use nor counts as a failure. */
export async function handleKeypadCode(
  context: AppContext,
  controllerId: string,
  report: KeypadReport,
): Promise<KeypadResult> {
  assertRequestIsRecent(report.sentAt);
  const entrance = await Entrance.findOne({ where: { controllerId, relay: report.relay } });
  if (!entrance) return 'denied_scope';
  const storedEvent = await AccessEvent.findOne({
    where: { entranceId: entrance.id, requestId: report.id, method: 'pin' },
  });
  if (storedEvent) return storedEvent.result;

  const check = await checkCode(context, entrance, report);
  if (!check) return 'locked';
  if (check.lockedUntil) {
    await recordDeviceEvent(context, controllerId, {
      id: report.id,
      kind: 'alarm',
      code: 'keypad_locked',
      detail: `Too many wrong PINs at ${entrance.name}`,
      relay: report.relay,
      at: new Date().toISOString(),
      alarmUntil: check.lockedUntil,
    });
  }
  return unlockWithCode(context, entrance.id, report, check);
}
