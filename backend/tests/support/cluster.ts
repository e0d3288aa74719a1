import { BackendProcess } from '../../../test/support/BackendProcess';
import { backend } from './testBackend';

/** Starts another node on the database of the test file's backend. */
export function startNode() {
  const { DATABASE_URL, SMTP_URL } = backend.context.config;
  return new BackendProcess({ DATABASE_URL, SMTP_URL }).start();
}
