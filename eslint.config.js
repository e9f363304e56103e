import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Imports run one way: pages → components → utils → core, and server → core. */
const forbid = (files, folders) => ({
  files,
  ignores: tests,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^\\.{1,2}/(.*/)?(${folders.join('|')})/`,
            message: `This folder may not import from: ${folders.join(', ')}.`,
          },
        ],
      },
    ],
  },
});

/** A folder of the server imports only from those after it. */
const SERVER_ORDER = [
  'cli',
  'demo',
  'app',
  'reembed',
  'saved',
  'scans',
  'outside',
  'links',
  'billing',
  'accounts',
  'catalogue',
  'vision',
  'http',
  'outbound',
  'storage',
  'db',
];

export default defineConfig(
  globalIgnores(['dist', 'out', '.tools', 'test-results', 'ios', 'android']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    rules: { eqeqeq: 'error', '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**', 'web/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  forbid(['core/**'], ['src', 'server', 'web']),
  forbid(['src/**'], ['server', 'web', 'testing']),
  forbid(['src/components/**'], ['pages', 'server', 'web', 'testing']),
  forbid(['src/utils/**'], ['pages', 'components', 'server', 'web', 'testing']),
  forbid(['server/*.ts'], ['src', 'web', 'testing', 'cli', 'demo', 'app']),
  SERVER_ORDER.map((folder, place) =>
    forbid([`server/${folder}/**`], ['src', 'web', 'testing', ...SERVER_ORDER.slice(0, place)]),
  ),
);
