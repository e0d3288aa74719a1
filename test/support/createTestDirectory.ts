import { onTestFinished } from 'vitest';
import { TemporaryDirectory } from './TemporaryDirectory';

/** Returns the path of an empty directory that is deleted when the current Vitest test ends. */
export function createTestDirectory() {
  const directory = new TemporaryDirectory();
  onTestFinished(() => directory.dispose());
  return directory.path;
}
