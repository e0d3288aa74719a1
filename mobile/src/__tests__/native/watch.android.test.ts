import { native } from './support/nativeModules';
import { createWatch } from '../../native/android/watch';
import { flushPromises } from './support/fakeTimers';
import { runHeadlessTask } from './support/nativeEvents';

const payload = JSON.stringify({ requestId: 'request-7', requestJson: '{"type":"ping"}' });

it('stores the state in the data item as JSON', async () => {
  await createWatch().publishState({ isSignedIn: false, favourites: [], ringingCalls: [] });

  expect(native.WatchAndroid.putState.mock.calls).toEqual([
    ['{"isSignedIn":false,"favourites":[],"ringingCalls":[]}'],
  ]);
});

it("completes the service's request with the handler's response", async () => {
  const handleRequest = jest.fn().mockResolvedValue({ isSuccess: true, message: '', phoneTime: 5 });
  createWatch().onRequest(handleRequest);

  await runHeadlessTask('WatchRequest', { payload });

  expect(handleRequest.mock.calls).toEqual([['{"type":"ping"}']]);
  expect(native.WatchAndroid.sendResponse.mock.calls).toEqual([
    ['request-7', '{"isSuccess":true,"message":"","phoneTime":5}'],
  ]);
});

it('does not finish the task while the handler is pending', async () => {
  createWatch().onRequest(() => new Promise(jest.fn()));

  void runHeadlessTask('WatchRequest', { payload });
  await flushPromises();

  expect(native.HeadlessJsTaskSupport.notifyTaskFinished).not.toHaveBeenCalled();
});
