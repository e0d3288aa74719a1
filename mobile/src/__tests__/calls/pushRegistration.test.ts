import { pushEndpoints } from '@foyer/contract/push';
import { waitUntil } from '../../../../test/support/waitUntil';
import { clearSession, restoreSession, startSession } from '../../store/sessionStore';
import { launchHeadless, services } from '../support/testApp';
import {
  blockSocketHandshakes,
  emitRing,
  enableFakeTimers,
  launchConnected,
  launchInBackground,
} from '../support/testCalls';
import { api } from '../support/testServers';

function waitForPushToken() {
  return waitUntil(() => services.pushGateway.pushToken);
}

it('registers at a signed-in launch', async () => {
  await launchInBackground();

  expect(await waitForPushToken()).toBe('fixture-push-token');
});

it('registers once, at sign-in, after a signed-out launch', async () => {
  launchHeadless();
  await restoreSession();

  await startSession('fixture-token');

  await waitForPushToken();
  expect(api.listRequests(pushEndpoints.issuePushToken)).toHaveLength(1);
});

it('retries a failed registration after 15 s', async () => {
  enableFakeTimers();
  blockSocketHandshakes();
  const register = jest
    .spyOn(services.pushGateway, 'register')
    .mockRejectedValueOnce(new Error('timeout'));
  await launchInBackground();
  await restoreSession();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(register).toHaveBeenCalledTimes(2);
});

it('retries a failed registration when the socket connects', async () => {
  const register = jest
    .spyOn(services.pushGateway, 'register')
    .mockRejectedValueOnce(new Error('offline'));

  await launchConnected();

  expect(register).toHaveBeenCalledTimes(2);
});

it('unregisters at sign-out', async () => {
  await launchInBackground();
  await waitForPushToken();

  await clearSession();

  expect(services.pushGateway.pushToken).toBeNull();
});

it('stops a ring and removes missed-call notifications at sign-out', async () => {
  await launchConnected();
  const call = await emitRing();
  services.systemCallUi.missedCalls = [{ callId: 'earlier-call', entranceName: 'Side gate' }];

  await clearSession();

  await waitUntil(() => services.systemCallUi.missedCalls.length === 0);
  expect(services.systemCallUi.endReasons.get(call.id)).toBe('local');
});
