import './support/nativeModules';
import { buildCommand, listUnlockBodies, serveFavourites } from '../support/testWatch';
import { sendWatchRequest } from './support/phone';

// These tests run the production index.js with no screen mounted.

it("launches a closed app with the watch's ping, then unlocks", async () => {
  const [{ id }] = serveFavourites({});

  const { phoneTime } = await sendWatchRequest({ type: 'ping' });
  const response = await sendWatchRequest({
    type: 'unlockEntrance',
    targetId: id,
    tapTime: phoneTime,
  });

  expect(response).toMatchObject({ isSuccess: true, message: 'Door open' });
  expect(listUnlockBodies()).toMatchObject([{ entranceId: id, method: 'watch' }]);
});

it('does not unlock for a command that launches the app 60 seconds late', async () => {
  const [entrance] = serveFavourites({});

  const response = await sendWatchRequest(buildCommand('unlockEntrance', entrance, 60_000));

  expect(response.message).toBe('That took too long to reach the door. Try again.');
  expect(listUnlockBodies()).toEqual([]);
});
