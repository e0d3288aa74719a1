import { native } from './support/nativeModules';
import { waitUntil } from '../../../../test/support/waitUntil';
import { socketServer } from '../support/testServers';
import { deliverPush, listRingingNames } from './support/phone';
import { moveAppToForeground, registeredComponents } from './support/productionApp';
import { serveCall } from './support/ringingCall';

/** Mounts the component that CallActivity.kt names. */
function startCallActivity() {
  moveAppToForeground();
  const rootElement = require('react').createElement(registeredComponents.get('FoyerCall')());
  return require('@testing-library/react-native/pure').render(rootElement);
}

it('stops the ring on a push alone when another phone answers and the app has no socket', async () => {
  socketServer.server.use((_socket, next) => next(new Error('unavailable')));
  const ringMessage = serveCall();
  await deliverPush(ringMessage);
  expect(listRingingNames()).toEqual(['Front door']);

  serveCall({ id: ringMessage.callId, outcome: 'answered' });
  await deliverPush({ type: 'call:ring-stopped', callId: ringMessage.callId });

  expect(native.NotifeeApiModule.listTitles()).toEqual([]);
});

describe('a call on a locked phone', () => {
  let callId;
  let activity;

  beforeEach(async () => {
    const message = serveCall();
    callId = message.callId;
    await deliverPush(message);
    activity = startCallActivity();
  });

  afterEach(() => activity.unmount());

  it("offers only the call's buttons", () => {
    const labels = activity.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

    expect(labels.sort()).toEqual(['Answer', 'Decline', 'Unlock', 'Zoom in']);
  });

  it('finishes its Activity, with nothing left to press, after the call ends', async () => {
    await socketServer.emitEvent('call:ended', { callId, outcome: 'missed' });

    await waitUntil(() => native.CallSupportAndroid.finishCallActivity.mock.lastCall);

    expect(activity.queryAllByRole('button')).toEqual([]);
  });
});
