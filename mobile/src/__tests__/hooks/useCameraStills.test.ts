import { randomUUID } from 'node:crypto';
import { act, renderHook } from '@testing-library/react-native';
import { FakeServices } from '../../../../dev/fakes/FakeServices';
import { useCameraStills } from '../../hooks/useCameraStills';
import { setServices } from '../../services';

const CAMERA_ID = randomUUID();

function renderStills() {
  const services = new FakeServices('http://127.0.0.1');
  const { urisByUrl } = services.imageCache;
  const loadImage = jest
    .spyOn(services.imageCache, 'loadImage')
    .mockImplementation(async ({ url }) => {
      const uri = `still-${loadImage.mock.calls.length}`;
      urisByUrl.set(url, uri);
      return uri;
    });
  setServices(services);
  const hook = renderHook((isRefreshing) => useCameraStills(CAMERA_ID, isRefreshing), {
    initialProps: true,
  });
  return { ...hook, loadImage, urisByUrl };
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps the previous still beneath the newest', async () => {
  const { result } = renderStills();

  await advanceTime(7_000);

  expect(result.current).toMatchObject([{ uri: 'still-2' }, { uri: 'still-3' }]);
});

it('leaves two stills in the cache after a minute', async () => {
  const { urisByUrl } = renderStills();

  await advanceTime(61_000);

  expect([...urisByUrl.values()]).toEqual(['still-20', 'still-21']);
});

it('stops requesting stills when isRefreshing becomes false', async () => {
  const { rerender, loadImage } = renderStills();
  await advanceTime(1_000);

  rerender(false);
  await advanceTime(60_000);

  expect(loadImage).toHaveBeenCalledTimes(1);
});

it('drops an outdated still after a failure', async () => {
  const { result, loadImage } = renderStills();
  loadImage.mockRejectedValue(new Error('GET returned status 409'));

  await advanceTime(4_000);

  expect(result.current).toEqual([]);
});
