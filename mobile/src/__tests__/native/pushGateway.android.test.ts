import { native } from './support/nativeModules';
import { createPushGateway } from '../../native/android/pushGateway';
import { CallEvents } from '../../native/CallEvents';
import { setAppState } from '../support/appState';
import { ringMessage } from './support/ringFixtures';
import { flushPromises } from './support/fakeTimers';
import { runHeadlessTask } from './support/nativeEvents';

const API_URL = 'https://foyer.example.com';
const pushService = native.PushServiceAndroid;
let gateway;
let registry;

beforeEach(() => {
  gateway = createPushGateway(new CallEvents(), API_URL);
  registry = { issuePushToken: jest.fn().mockResolvedValue('issued-token') };
});

describe('register', () => {
  it('starts the service with a token that the backend issues', async () => {
    expect(await gateway.register(registry)).toBe('issued-token');
    expect(pushService.startService.mock.calls).toEqual([[API_URL, 'issued-token']]);
  });

  it('rotates a stored token in the foreground', async () => {
    pushService.getPushToken.mockResolvedValue('stored-token');

    await gateway.register(registry);

    expect(pushService.startService).toHaveBeenLastCalledWith(API_URL, 'issued-token');
  });

  it('does not rotate a stored token in the background', async () => {
    pushService.getPushToken.mockResolvedValue('stored-token');
    setAppState('background');

    expect(await gateway.register(registry)).toBe('stored-token');
    expect(registry.issuePushToken).not.toHaveBeenCalled();
  });

  it('starts the service with the stored token if the backend is unreachable', async () => {
    pushService.getPushToken.mockResolvedValue('stored-token');
    registry.issuePushToken.mockRejectedValue(new Error('Network Error'));

    await expect(gateway.register(registry)).rejects.toThrow('Network Error');
    expect(pushService.startService.mock.calls).toEqual([[API_URL, 'stored-token']]);
  });
});

it('stops the service on unregister', async () => {
  await gateway.unregister();

  expect(pushService.stopService).toHaveBeenCalledTimes(1);
});

describe('the PushMessage task', () => {
  it('passes the parsed message to the handler', async () => {
    const handleMessage = jest.fn();
    gateway.onMessage(handleMessage);

    await runHeadlessTask('PushMessage', { payload: JSON.stringify(ringMessage) });

    expect(handleMessage.mock.calls).toEqual([[ringMessage]]);
  });

  it('does not finish while the handler is pending', async () => {
    gateway.onMessage(() => new Promise(jest.fn()));

    void runHeadlessTask('PushMessage', { payload: JSON.stringify(ringMessage) });
    await flushPromises();

    expect(native.HeadlessJsTaskSupport.notifyTaskFinished).not.toHaveBeenCalled();
  });

  it.each(['not JSON', '{"type":"call:ring"}'])(
    'finishes without calling the handler for payload %s',
    async (payload) => {
      const handleMessage = jest.fn();
      gateway.onMessage(handleMessage);

      await runHeadlessTask('PushMessage', { payload });

      expect(handleMessage).not.toHaveBeenCalled();
    },
  );
});
