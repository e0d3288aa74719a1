import { loadConfig } from '../../backend/src/config';
import { createLogger } from '../../backend/src/core/logger';
import { startBackend, type Backend } from '../../backend/src/server';
import { SmtpCatcher } from '../../test/support/SmtpCatcher';
import { createTemporaryDatabase } from './database';
import { DEV_SETTINGS } from './settings';

export interface LocalBackend extends Backend {
  url: string;
  mailbox: SmtpCatcher;
}

/** Starts the production backend on loopback, with its mail sent to an SMTP catcher. */
export async function startLocalBackend(
  settings: Record<string, string>,
  logger = createLogger('error'),
): Promise<LocalBackend> {
  const mailbox = new SmtpCatcher();
  const backend = await startBackend(
    loadConfig({ ...DEV_SETTINGS, SMTP_URL: await mailbox.start(), ...settings }),
    logger,
  );
  return {
    ...backend,
    url: `http://127.0.0.1:${backend.port}`,
    mailbox,
    async stop() {
      await backend.stop();
      await mailbox.stop();
    },
  };
}

/** Like `startLocalBackend`, on a new database that `stop` drops. */
export async function startTemporaryBackend(
  settings: Record<string, string> = {},
  logger = createLogger('error'),
): Promise<LocalBackend> {
  const database = await createTemporaryDatabase();
  const backend = await startLocalBackend(
    { ...settings, DATABASE_URL: database.url },
    logger,
  ).catch(async (error: unknown) => {
    await database.dropDatabase();
    throw error;
  });
  return { ...backend, stop: () => backend.stop().finally(database.dropDatabase) };
}
