import type { RelayResult } from '@foyer/contract/controllerProtocol';
import { RELAY_COMMAND_TTL_MS } from '@foyer/contract/timing';
import type { AccessResult } from '@foyer/contract/unlock';
import type { AppContext } from '../../context';
import type { UnlockTarget } from './unlockChecks';

// Exceeds Socket.IO's ping timeout. After that, the controller reconnects and sends relay:result.
const ACKNOWLEDGEMENT_TIMEOUT_MS = 60_000;

const GRANT_SQL = `
  UPDATE access_events SET result = 'granted'
  WHERE id = $commandId AND controller_id = $controllerId AND result IN ('unconfirmed', 'denied_offline')`;

// The door definitely did not open, so the use is returned to the PIN, unless its code was reissued.
const DENY_SQL = `
  WITH denied AS (
    UPDATE access_events SET result = 'denied_offline'
    WHERE id = $commandId AND controller_id = $controllerId AND result = 'unconfirmed'
    RETURNING pin_id, at
  )
  UPDATE pins SET uses_left = uses_left + 1 FROM denied WHERE pins.id = denied.pin_id AND NOT EXISTS (
    SELECT FROM pins reissued
    WHERE pins.uses_left = 0 AND reissued.code_hash = pins.code_hash AND reissued.created_at >= denied.at
  )`;

export async function recordRelayResult(
  context: AppContext,
  controllerId: string,
  commandId: string,
  status: RelayResult['status'],
): Promise<AccessResult> {
  if (status === 'unknown') return 'unconfirmed';
  const isPulsed = status === 'pulsed';
  await context.sequelize.query(isPulsed ? GRANT_SQL : DENY_SQL, {
    bind: { commandId, controllerId },
  });
  return isPulsed ? 'granted' : 'denied_offline';
}

/** Resolves `unconfirmed` once the command expires. A later acknowledgement is still recorded. */
export function sendRelayCommand(
  context: AppContext,
  address: NonNullable<UnlockTarget['relayAddress']>,
  commandId: string,
): Promise<AccessResult> {
  const { controllerId, connectionId, relay, pulseSeconds } = address;
  const expiresAt = new Date(Date.now() + RELAY_COMMAND_TTL_MS).toISOString();
  const recordedResult = context.realtime.controllers
    .sendCommand(
      connectionId,
      'relay:pulse',
      { commandId, relay, pulseSeconds, expiresAt },
      ACKNOWLEDGEMENT_TIMEOUT_MS,
    )
    .then((response) =>
      recordRelayResult(
        context,
        controllerId,
        commandId,
        response.ok ? response.data.status : 'unknown',
      ),
    );
  context.backgroundTasks.trackTask('recordRelayResult', recordedResult);

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve('unconfirmed'), RELAY_COMMAND_TTL_MS);
    recordedResult.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
