import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../../..');
const MOBILE_DIRECTORY = path.join(REPOSITORY_ROOT, 'mobile');
const GENERATED_DIRECTORIES = ['build', 'Pods', 'DerivedData', '.gradle', '.cxx'];

// Relative paths in this directory's modules are relative to mobile/.

export function resolvePath(filePath: string) {
  return path.resolve(MOBILE_DIRECTORY, filePath);
}

export function readText(filePath: string) {
  return readFileSync(resolvePath(filePath), 'utf8');
}

/** Lists the files beneath `directory` whose names end with `suffix`, except build output. */
export function listFiles(directory: string, suffix = ''): string[] {
  return readdirSync(resolvePath(directory), { withFileTypes: true }).flatMap((entry) => {
    const entryPath = `${directory}/${entry.name}`;
    if (!entry.isDirectory()) return entry.name.endsWith(suffix) ? [entryPath] : [];
    return GENERATED_DIRECTORIES.includes(entry.name) ? [] : listFiles(entryPath, suffix);
  });
}

export function readSources(directory: string, suffix: string) {
  return listFiles(directory, suffix).map(readText).join('\n');
}

/** Returns the distinct values of the first capture group, sorted. */
export function listMatches(text: string, pattern: RegExp) {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();
}

export function runReactNativeCli(...cliArguments: string[]) {
  const cliPath = path.join(REPOSITORY_ROOT, 'node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...cliArguments], {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
  });
}
