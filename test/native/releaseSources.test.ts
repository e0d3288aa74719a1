import { expect, it } from 'vitest';
import { listForbiddenSources } from '../../mobile/scripts/releaseSources.mjs';
import { REPOSITORY_ROOT } from './support/projectFiles';

it.each([
  'dev/fakes/passkeys.ts',
  'test/support/waitUntil.ts',
  'mobile/src/__tests__/support/fixtures.ts',
  'backend/src/config.ts',
])('forbids %s in a release bundle', (sourcePath) => {
  expect(listForbiddenSources([`${REPOSITORY_ROOT}/${sourcePath}`])).toEqual([sourcePath]);
});

it.each(['mobile/index.js', 'contract/src/push.ts', 'node_modules/example/dev/index.js'])(
  'allows %s in a release bundle',
  (sourcePath) => {
    expect(listForbiddenSources([`${REPOSITORY_ROOT}/${sourcePath}`])).toEqual([]);
  },
);
