import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/tests/**', '**/__tests__/**', 'test/**'];

const NATIVE_LIBRARIES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-*',
  '!react-native-safe-area-context',
  '!react-native-screens',
  '!react-native-svg',
];

function restrictImports(otherWorkspaces, ...extraPatterns) {
  const directories = [...otherWorkspaces, 'dev', 'test', 'bench'].join('|');
  const workspacePattern = {
    regex: `^(@foyer/|(\\.\\./)+)(${directories})(/|$)`,
    message: 'Production code imports only its own workspace and @foyer/contract.',
  };
  return { 'no-restricted-imports': ['error', { patterns: [workspacePattern, ...extraPatterns] }] };
}

const message = 'Hermes does not implement this API.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder', 'crypto', 'Buffer', 'document', 'window'].map((name) => ({
      name,
      message,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'groupBy', 'randomUUID', 'getRandomValues'].map((property) => ({
      property,
      message,
    })),
    ...[
      'supportedValuesOf',
      'RelativeTimeFormat',
      'PluralRules',
      'ListFormat',
      'Segmenter',
      'DisplayNames',
    ].map((property) => ({ object: 'Intl', property, message })),
    { property: 'tz', message: "dayjs's timezone plugin returns incorrect times on Hermes." },
  ],
};

export default defineConfig(
  globalIgnores(['**/dist', '**/build', 'test-results', 'mobile/android', 'mobile/ios']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['mobile/*.js', 'mobile/src/__tests__/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{mobile,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['contract/src/**'],
    rules: { ...restrictImports(['backend', 'connector', 'mobile']), ...HERMES_RULES },
  },
  { files: ['backend/src/**'], rules: restrictImports(['connector', 'mobile']) },
  { files: ['connector/src/**'], rules: restrictImports(['backend', 'mobile']) },
  {
    files: ['mobile/src/**', 'mobile/App.tsx', 'mobile/index.js'],
    ignores: TEST_FILES,
    rules: {
      ...HERMES_RULES,
      ...restrictImports(['backend', 'connector'], {
        group: NATIVE_LIBRARIES,
        message: 'Only mobile/src/native imports libraries that access the hardware or the OS.',
      }),
    },
  },
  { files: ['mobile/src/native/**'], rules: restrictImports(['backend', 'connector']) },
);
