import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { BackendProcess } from '../../../test/support/BackendProcess';
import { FakeController, RecordingClient } from '../../../test/support/socketClients';
import { backend } from './testBackend';

/** Starts another node on the database of the test file's backend. */
export function startNode() {
  const { DATABASE_URL, SMTP_URL } = backend.context.config;
  return new BackendProcess({ DATABASE_URL, SMTP_URL }).start();
}

export function connectPhoneTo(node, { token }) {
  const phone = new RecordingClient(node.url, { token });
  onTestFinished(() => phone.close());
  return phone.connect();
}

export function connectControllerTo(node, credentials) {
  const controller = new FakeController(node.url, credentials);
  onTestFinished(() => controller.close());
  return controller.connect();
}

export function postTo(node, member, path, body) {
  return supertest(node.url)
    .post(`/api/v1${path}`)
    .auth(member.token, { type: 'bearer' })
    .send(body);
}

export function postUnlockTo(node, member, entrance) {
  return postTo(node, member, `/entrances/${entrance.id}/unlock`, {
    entranceId: entrance.id,
    requestId: randomUUID(),
  });
}
