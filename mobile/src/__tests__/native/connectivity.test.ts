import './support/nativeModules';
import { createConnectivity } from '../../native/connectivity';
import { flushPromises } from './support/fakeTimers';
import { emitNativeEvent } from './support/nativeEvents';

const listener = jest.fn();
const fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected fetch'));

beforeEach(async () => {
  createConnectivity().onChange(listener.mockClear());
  await flushPromises();
});

it('reports the current state', () => {
  expect(listener).toHaveBeenLastCalledWith({ isConnected: true, networkType: 'wifi' });
});

it.each([
  ['cellular', true, true],
  ['none', false, false],
  ['unknown', null, true],
])('reports type %s with native isConnected %s as %s', (type, isConnected, expectedValue) => {
  emitNativeEvent('netInfo.networkStatusDidChange', { type, isConnected });

  expect(listener).toHaveBeenLastCalledWith({ isConnected: expectedValue, networkType: type });
});

it('sends no reachability probe', async () => {
  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetchMock).not.toHaveBeenCalled();
});
