import { native } from './support/nativeModules';
import { CallEvents } from '../../native/CallEvents';
import { createPushGateway } from '../../native/ios/pushGateway';
import { ringMessage } from './support/ringFixtures';
import { flushPromises } from './support/fakeTimers';

const pushKit = native.RNVoipPushNotificationManager;
const registry = {
  issuePushToken: jest.fn(),
  savePushToken: jest.fn().mockResolvedValue(undefined),
};
const handleMessage = jest.fn();

async function createGateway() {
  registry.savePushToken.mockClear();
  const gateway = createPushGateway(new CallEvents());
  gateway.onMessage(handleMessage.mockClear());
  await flushPromises();
  return gateway;
}

describe('with a token that PushKit supplied before JavaScript loaded', () => {
  let gateway;

  beforeEach(async () => {
    pushKit.deliverToken('first-token');
    gateway = await createGateway();
    await gateway.register(registry);
  });

  it('saves the token on register', () => {
    expect(registry.savePushToken.mock.calls).toEqual([['first-token']]);
  });

  it('saves a rotated token', () => {
    pushKit.deliverToken('second-token');

    expect(registry.savePushToken).toHaveBeenLastCalledWith('second-token');
  });

  it('does not save a token that rotates after unregister', async () => {
    await gateway.unregister();

    pushKit.deliverToken('second-token');

    expect(registry.savePushToken).not.toHaveBeenCalledWith('second-token');
  });
});

describe('before PushKit has supplied a token', () => {
  it('waits for the token and saves it once', async () => {
    const registration = (await createGateway()).register(registry);

    pushKit.deliverToken('first-token');

    expect(await registration).toBe('first-token');
    expect(registry.savePushToken).toHaveBeenCalledTimes(1);
  });

  it('rejects after 15 seconds', async () => {
    const registration = (await createGateway()).register(registry);

    jest.advanceTimersByTime(15_000);

    await expect(registration).rejects.toThrow('PushKit supplied no token within 15000 ms');
  });
});

describe('messages', () => {
  it('delivers the push that launched the app', async () => {
    pushKit.deliverPayload({ aps: {}, ...ringMessage });

    await createGateway();

    expect(handleMessage.mock.calls).toEqual([[ringMessage]]);
  });

  it('delivers a push that arrives while the app is running', async () => {
    await createGateway();

    pushKit.deliverPayload({ aps: {}, ...ringMessage });

    expect(handleMessage.mock.calls).toEqual([[ringMessage]]);
  });

  it('discards a malformed push', async () => {
    await createGateway();

    pushKit.deliverPayload({ aps: {}, type: 'call:ring' });

    expect(handleMessage).not.toHaveBeenCalled();
  });
});
