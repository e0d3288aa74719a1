import { accountEndpoints } from '@foyer/contract/account';
import { SERVER_TIME_HEADER } from '@foyer/contract/endpoint';
import { callApi } from '../../api/client';
import { setServices } from '../../services';
import { getServerTime } from '../../utils/serverClock';
import { services } from '../support/testApp';
import { api } from '../support/testServers';

const { getAccount, revokeOtherPhones } = accountEndpoints;

beforeEach(() => setServices(services));

it('fails with the code timeout when no response arrives', async () => {
  api.setResponder(getAccount, () => {});

  await expect(callApi(getAccount, {}, 50)).rejects.toMatchObject({ code: 'timeout' });
});

it("does not show a proxy's error page to the user", async () => {
  api.setResponder(getAccount, (_request, response) =>
    response.status(502).send('<h1>Bad Gateway</h1>'),
  );

  await expect(callApi(getAccount, {})).rejects.toThrow(
    'Foyer is unavailable right now. Try again shortly.',
  );
});

it('rejects a response that does not match the contract', async () => {
  api.setResponder(getAccount, (_request, response) => response.json({ user: null }));

  await expect(callApi(getAccount, {})).rejects.toMatchObject({ name: 'ZodError' });
});

it("reads the backend's clock from a response", async () => {
  api.setResponder(revokeOtherPhones, (_request, response) =>
    response.setHeader(SERVER_TIME_HEADER, Date.UTC(2040, 5)).end(),
  );

  await callApi(revokeOtherPhones, {});

  expect(new Date(getServerTime()).getUTCFullYear()).toBe(2040);
});
