import { accountEndpoints } from '@foyer/contract/account';
import { callEndpoints } from '@foyer/contract/calls';
import { entranceEndpoints } from '@foyer/contract/entrances';
import { mediaEndpoints } from '@foyer/contract/media';
import { pushEndpoints } from '@foyer/contract/push';
import { FakeSocketServer } from '../../../../test/support/FakeSocketServer';
import { FixtureApiServer } from '../../../../test/support/FixtureApiServer';
import { buildAccount, buildMembership, buildPage } from './fixtures';

// Importing this module gives each test of the file new servers.

export let api: FixtureApiServer;
export let socketServer: FakeSocketServer;
export let serverUrl: string;

beforeEach(async () => {
  api = new FixtureApiServer();
  socketServer = new FakeSocketServer(api.httpServer);
  serverUrl = await api.start();
  api.setResponse(accountEndpoints.getAccount, buildAccount(buildMembership()));
  api.setResponse(entranceEndpoints.listEntrances, buildPage([]));
  api.setResponse(entranceEndpoints.listFavourites, buildPage([]));
  api.setResponse(callEndpoints.listCalls, buildPage([]));
  api.setResponse(callEndpoints.listLiveCalls, buildPage([]));
  api.setResponse(pushEndpoints.issuePushToken, { pushToken: 'fixture-push-token' });
  api.setResponse(mediaEndpoints.listIceServers, { iceServers: [] });
  api.setResponse(mediaEndpoints.closeMediaSession);
});

afterEach(async () => {
  api.httpServer.closeAllConnections();
  await socketServer.server.close();
  expect(api.contractViolations).toEqual([]);
});
