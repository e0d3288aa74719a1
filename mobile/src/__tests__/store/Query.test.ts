import { z } from 'zod';
import { FakeServices } from '../../../../dev/fakes/FakeServices';
import { ApiError } from '../../api/ApiError';
import { getServices, setServices } from '../../services';
import { Query } from '../../store/query/Query';

let query;
beforeEach(() => {
  setServices(new FakeServices('http://localhost'));
  query = new Query({
    key: 'example',
    schema: z.string(),
    isPersisted: true,
    fetchData: async () => 'current',
  });
});

function startPendingLoad() {
  let resolveFetch;
  const load = query.loadData(() => new Promise((resolve) => (resolveFetch = resolve)));
  return (data) => {
    resolveFetch(data);
    return load;
  };
}

it('ignores a response that a later load has superseded', async () => {
  const completeLoad = startPendingLoad();
  await query.loadData();

  await completeLoad('stale');

  expect(query.store.getState().data).toBe('current');
});

it('does not cache a response that arrives after dispose', async () => {
  const completeLoad = startPendingLoad();
  query.dispose();

  await completeLoad('private');

  expect(await getServices().storage.listKeys()).toEqual([]);
});

it.each([
  ['no_connection', 'current'],
  ['forbidden', undefined],
  ['not_found', undefined],
])('after the error %s, data is %s', async (code, expectedData) => {
  await query.loadData();

  await query.loadData(() => Promise.reject(new ApiError(code, 'Failed')));

  expect(query.store.getState().data).toBe(expectedData);
});
