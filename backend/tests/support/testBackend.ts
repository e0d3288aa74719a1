import { API_PREFIX } from '@foyer/contract/endpoint';
import { PUSH_SOCKET_PATH } from '@foyer/contract/push';
import type { Logger } from 'pino';
import supertest from 'supertest';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { startTemporaryBackend, type LocalBackend } from '../../../dev/server/localBackend';
import { FakeController, RecordingClient } from '../../../test/support/socketClients';

interface BackendNode {
  url: string;
}

/** The backend of the current test file, from its first test on. */
export let backend: LocalBackend;

/** For a program that uses the test support without Vitest's hooks. */
export function setBackend(startedBackend: LocalBackend) {
  backend = startedBackend;
}

/** Call once at the top of a test file. The file gets its own migrated database. */
export function setUpBackend(settings: Record<string, string> = {}, logger?: Logger) {
  beforeAll(async () => {
    backend = await startTemporaryBackend(settings, logger);
  });
  afterAll(() => backend.stop());
}

/** A supertest agent for paths below `/api/v1`. Pass null to send no token. */
export function requestAs(member: { token: string } | null, node: BackendNode = backend) {
  const agent = supertest.agent(node.url + API_PREFIX);
  return member ? agent.auth(member.token, { type: 'bearer' }) : agent;
}

function connectForTest<Client extends RecordingClient>(client: Client) {
  onTestFinished(() => client.close());
  return client.connect();
}

export function connectPhone({ token }: { token: string }, node: BackendNode = backend) {
  return connectForTest(new RecordingClient(node.url, { token }));
}

export function connectController(
  credentials: { serial: string; secret: string },
  node: BackendNode = backend,
) {
  return connectForTest(new FakeController(node.url, credentials));
}

export function connectPushSocket(pushToken: string, node: BackendNode = backend) {
  return connectForTest(new RecordingClient(node.url, { pushToken }, PUSH_SOCKET_PATH));
}
