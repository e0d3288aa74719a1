import { ESLint } from 'eslint';
import { describe, expect, it } from 'vitest';
import { REPOSITORY_ROOT } from './support/projectFiles';

const eslint = new ESLint({ cwd: REPOSITORY_ROOT });

async function listViolatedRules(expression: string, filePath: string) {
  const [result] = await eslint.lintText(`export const value = ${expression};`, { filePath });
  return result.messages.map(({ ruleId }) => ruleId);
}

describe.each([
  'contract/src/example.ts',
  'mobile/src/store/example.ts',
  'mobile/src/native/example.ts',
])('in %s', (filePath) => {
  it.each([
    '[2, 1].toSorted()',
    'Object.groupBy([], String)',
    'structuredClone({})',
    'new TextDecoder()',
    'crypto.randomUUID()',
    'globalThis.crypto.getRandomValues(new Uint8Array(1))',
    'Intl.supportedValuesOf("timeZone")',
    'new Intl.RelativeTimeFormat()',
    'new Intl.PluralRules()',
    'new Intl.ListFormat()',
  ])('ESLint rejects %s', async (expression) => {
    expect(await listViolatedRules(expression, filePath)).toContainEqual(
      expect.stringMatching(/^no-restricted-/),
    );
  });
});

it('ESLint allows toSorted in the backend', async () => {
  expect(await listViolatedRules('[2, 1].toSorted()', 'backend/src/example.ts')).toEqual([]);
});
