import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { pino } from 'pino';
import { loadConfig } from './config';
import { startConnector } from './connector';
import { createDrivers } from './createDrivers';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      config: { type: 'string', default: '/etc/foyer/connector.yaml' },
      check: { type: 'boolean' },
    },
  });
  const config = await loadConfig(values.config);
  if (values.check) {
    console.log(`${values.config} is valid`);
    return;
  }

  const logger = pino();
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const { backendUrl, serial, secret, stateDirectory, mediaAddress } = config;
  const connector = await startConnector({
    backendUrl,
    serial,
    secret,
    stateDirectory,
    mediaAddress,
    heldOpenTimeoutMs: config.heldOpenSeconds * 1000,
    drivers: createDrivers(config, logger),
    logger,
  });
  logger.info({ serial }, 'connector started');

  await stopSignal;
  await connector.stop();
  logger.info('connector stopped');
}

try {
  await main();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
