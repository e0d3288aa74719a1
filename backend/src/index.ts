import { ConfigError, loadConfig } from './config';
import { createLogger } from './core/logger';
import { startBackend } from './server';

const logger = createLogger();

try {
  const backend = await startBackend(loadConfig(process.env), logger);
  // The listeners stay registered, because npm forwards a second copy of a terminal's signal.
  const signalReceived = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  logger.info({ port: backend.port, metricsPort: backend.metricsPort }, 'Backend listening');
  await signalReceived;
  logger.info('Backend stopping');
  await backend.stop();
} catch (error) {
  if (error instanceof ConfigError) console.error(error.message);
  else logger.fatal({ err: error }, 'Backend failed');
  process.exit(1);
}
