import { API_PREFIX } from '@foyer/contract/endpoint';
import type { Logger } from 'pino';
import supertest from 'supertest';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { startTemporaryBackend, type LocalBackend } from '../../../dev/server/localBackend';
import { FakeController, RecordingClient } from '../../../test/support/socketClients';

/** The backend of the current test file, from its first test on. */
export let backend: LocalBackend;

/** Call once at the top of a test file. The file gets its own migrated database. */
export function setUpBackend(settings: Record<string, string> = {}, logger?: Logger) {
  beforeAll(async () => {
    backend = await startTemporaryBackend(settings, logger);
  });
  afterAll(() => backend.stop());
}

/** A supertest agent for paths below `/api/v1`. Pass null to send no token. */
export function requestAs(member: { token: string } | null) {
  const agent = supertest.agent(backend.url + API_PREFIX);
  return member ? agent.auth(member.token, { type: 'bearer' }) : agent;
}

function connectForTest<Client extends RecordingClient>(client: Client) {
  onTestFinished(() => client.close());
  return client.connect();
}

export function connectPhone({ token }: { token: string }) {
  return connectForTest(new RecordingClient(backend.url, { token }));
}

export function connectController(credentials: { serial: string; secret: string }) {
  return connectForTest(new FakeController(backend.url, credentials));
}
