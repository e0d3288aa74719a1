import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export class TemporaryDirectory {
  readonly path = mkdtempSync(join(tmpdir(), 'foyer-'));

  dispose(): void {
    rmSync(this.path, { recursive: true, force: true });
  }
}
