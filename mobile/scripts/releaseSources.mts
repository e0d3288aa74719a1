import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');
const RELEASE_DIRECTORIES = ['contract', 'mobile', 'node_modules'];

/** Returns the source map entries that must not ship, relative to the repository root. */
export function listForbiddenSources(sourcePaths: string[]): string[] {
  return (
    sourcePaths
      // Metro's generated modules, such as __prelude__, have no absolute path.
      .filter((sourcePath) => path.isAbsolute(sourcePath))
      .map((sourcePath) => path.relative(REPOSITORY_ROOT, sourcePath))
      .filter((relativePath) => {
        const [topDirectory = '', ...segments] = relativePath.split(path.sep);
        return !RELEASE_DIRECTORIES.includes(topDirectory) || segments.includes('__tests__');
      })
  );
}
