import { seedDatabase } from './seed';
import { DatabaseUnreachableError, DEV_DATABASE_URL, ensureDevDatabase } from './server/database';
import { createHardwareRouter } from './server/hardwareRouter';
import { startLocalBackend } from './server/localBackend';
import { startLivePreview } from './server/previewServer';
import { SampleHardware } from './server/sampleHardware';
import { DEV_BACKEND_PORT, DEV_PAGE_PORT } from './server/settings';
import { createStateRouter } from './server/stateRouter';

try {
  await ensureDevDatabase();
} catch (error) {
  if (!(error instanceof DatabaseUnreachableError)) throw error;
  console.error(error.message);
  process.exit(1);
}

const backend = await startLocalBackend({
  DATABASE_URL: DEV_DATABASE_URL,
  PORT: process.env.PORT ?? String(DEV_BACKEND_PORT),
});
await seedDatabase(backend.context);

const hardware = new SampleHardware(backend.url, backend.context.logger);
await hardware.start();

const preview = await startLivePreview({
  backendUrl: backend.url,
  port: Number(process.env.DEV_PAGE_PORT ?? DEV_PAGE_PORT),
  routers: [createHardwareRouter(hardware), createStateRouter(hardware, backend.mailbox)],
});
console.log(`Foyer is running. Open ${preview.url}`);

process.once('SIGINT', async () => {
  await hardware.dispose();
  process.exit(0);
});
