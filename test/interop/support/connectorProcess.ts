import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { stringify } from 'yaml';
import { createTestDirectory } from '../../support/createTestDirectory';
import { Program, runProgram } from './Program';

const CONNECTOR_DIRECTORY = join(import.meta.dirname, '../../../connector');

let build: Promise<unknown> | undefined;

/** Runs the production build of the connector, on loopback, with a configuration file. */
export async function spawnConnector(config: object) {
  await (build ??= runProgram('npm', ['run', 'build'], { cwd: CONNECTOR_DIRECTORY }));
  const stateDirectory = createTestDirectory();
  const configPath = join(stateDirectory, 'connector.yaml');
  const defaults = {
    serial: 'FY-1',
    secret: 'secret',
    lanAddress: '127.0.0.1',
    mediaAddress: '127.0.0.1',
  };
  await writeFile(configPath, stringify({ ...defaults, stateDirectory, ...config }));
  const program = new Program(process.execPath, ['dist/index.js', '--config', configPath], {
    cwd: CONNECTOR_DIRECTORY,
  });
  onTestFinished(() => program.stop());
  return program;
}

export async function startConnectorProcess(config: object) {
  const program = await spawnConnector(config);
  await program.waitForOutput(/connector started/);
  return program;
}
