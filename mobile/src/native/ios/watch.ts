import type { WatchCall, WatchState } from '@foyer/contract/watch';
import { AppState } from 'react-native';
import {
  getIsWatchAppInstalled,
  getReachability,
  sendMessage,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';
import type { Watch } from '../../services/watch';
import { logError } from '../../utils/errors';
import { cancelIncomingCall, displayWatchAlert } from '../notifications';

/** The dictionary in which PhoneConnection.swift sends and expects every message. */
type Envelope = { json: string };

async function sendState(state: WatchState): Promise<void> {
  if (!(await getIsWatchAppInstalled())) return;
  const envelope: Envelope = { json: JSON.stringify(state) };
  updateApplicationContext(envelope);
  // iOS chooses when to deliver the context, so an open watch app is also sent a live message.
  if (await getReachability()) sendMessage(envelope, undefined, logError);
}

/** An iPhone cannot launch its watch app, but while locked it forwards its notifications. */
async function displayAlert({ id, entranceName }: WatchCall): Promise<void> {
  if (AppState.currentState !== 'active' && (await getIsWatchAppInstalled())) {
    await displayWatchAlert({ callId: id, entranceName });
  }
}

export function createWatch(): Watch {
  const alertDisplays = new Map<string, Promise<void>>();
  let latestState: WatchState | null = null;

  function updateAlerts(ringingCalls: WatchCall[]): void {
    for (const [callId, alertDisplay] of alertDisplays) {
      if (ringingCalls.some(({ id }) => id === callId)) continue;
      alertDisplays.delete(callId);
      alertDisplay.then(() => cancelIncomingCall(callId)).catch(logError);
    }
    for (const call of ringingCalls) {
      if (!alertDisplays.has(call.id)) {
        alertDisplays.set(call.id, displayAlert(call).catch(logError));
      }
    }
  }

  watchEvents.addListener('installed', () => {
    if (latestState) sendState(latestState).catch(logError);
  });

  return {
    publishState(state) {
      latestState = state;
      updateAlerts(state.ringingCalls);
      return sendState(state);
    },

    onRequest: (handler) =>
      watchEvents.addListener<Envelope, Envelope>('message', async ({ json }, sendResponse) => {
        const response = await handler(json);
        sendResponse?.({ json: JSON.stringify(response) });
      }),
  };
}
