import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '..');

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface BundleOptions {
  platform: (typeof PLATFORMS)[number];
  /** The entry point is the index.js in the same directory. */
  metroConfigPath: string;
  outputDirectory: string;
}

function resolvePackageFile(packageName: string, filePath: string): string {
  const manifestPath = createRequire(import.meta.url).resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), filePath);
}

/** Writes a release bundle and its Hermes bytecode. Returns the absolute path of each source. */
export function buildBundle({
  platform,
  metroConfigPath,
  outputDirectory,
}: BundleOptions): string[] {
  const bundlePath = path.join(outputDirectory, `index.${platform}.bundle`);
  const bytecodePath = path.join(outputDirectory, `index.${platform}.hbc`);
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(outputDirectory, { recursive: true });

  const metroArguments = [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    `--config=${metroConfigPath}`,
    `--entry-file=${path.join(path.dirname(metroConfigPath), 'index.js')}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, platform)}`,
    '--dev=false',
    // As in the Gradle and Xcode builds: bytecode does not benefit from minification.
    '--minify=false',
  ];
  execFileSync(process.execPath, metroArguments, {
    cwd: MOBILE_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const hermesc = resolvePackageFile(
    'hermes-compiler',
    `hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  execFileSync(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`);

  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}
