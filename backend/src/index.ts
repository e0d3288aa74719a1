import { ConfigError, loadConfig } from './config';
import { createLogger } from './core/logger';
import { startBackend } from './server';

const logger = createLogger();

try {
  const backend = await startBackend(loadConfig(process.env), logger);
  logger.info({ port: backend.port }, 'Backend listening');
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => backend.stop());
} catch (error) {
  if (error instanceof ConfigError) console.error(error.message);
  else logger.fatal({ err: error }, 'Backend failed to start');
  process.exit(1);
}
