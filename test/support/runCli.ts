import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const CLI_PATH = fileURLToPath(new URL('../../backend/src/cli/index.ts', import.meta.url));

/** Runs the backend's CLI in a child process. */
export function runCli(databaseUrl: string, args: string[]) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return new Promise<{ exitCode: number | null; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', CLI_PATH, ...args],
      { env },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}
