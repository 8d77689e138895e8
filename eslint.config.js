import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**', 'e2e/**'];

const SERVER = {
  regex: '(^@running-routes|\\.\\.)/server(/|$)',
  message: 'Share it through core.',
};
const MOBILE = {
  regex: '(^@running-routes|\\.\\.)/mobile(/|$)',
  message: 'Share it through core.',
};
const CORE_INTERNALS = { regex: '/core/src/', message: 'Import @running-routes/core/<domain>.' };
const NODE = { regex: '^node:', message: 'This code also runs on a phone.' };
const REACT = { regex: '^(react|expo)($|[-/])', message: 'This code also runs in Node.' };
const HTTP = {
  regex: '^axios$|/api/(http|services)',
  message: 'Screens and components reach the server through a query hook.',
};
const DOMAINS = {
  regex: '^@running-routes/|\\.\\./(\\.\\./)?(api|hooks|stores|screens|runs|discover|map)(/|$)',
  message: 'The UI kit knows no domain.',
};

/** @type {(files: string[], ...patterns: object[]) => import('eslint').Linter.Config} */
const forbidImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'mobile/{ios,android,public}/',
    'test-results/',
    'data/',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  { rules: { eqeqeq: 'error' } },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['mobile/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['mobile/src/**'], ignores: TESTS, extends: [reactHooks.configs.flat.recommended] },
  forbidImports(['core/**'], SERVER, MOBILE, NODE, REACT),
  forbidImports(['server/**'], MOBILE, CORE_INTERNALS, REACT),
  forbidImports(['mobile/src/**'], SERVER, CORE_INTERNALS, NODE),
  forbidImports(['mobile/src/{screens,components}/**'], SERVER, CORE_INTERNALS, NODE, HTTP),
  forbidImports(['mobile/src/components/ui/**'], NODE, HTTP, DOMAINS),
);
