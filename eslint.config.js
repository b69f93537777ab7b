import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { ownTables } from './scripts/ownTables.js';

const SOURCE = ['contract/src/**/*.ts', 'server/src/**/*.ts', 'mobile/{app,src}/**/*.{ts,tsx}'];
const TESTS = ['**/*.test.{ts,tsx}'];

export default tseslint.config(
  {
    ignores: ['**/dist', '**/.expo', '**/.wireit', '.cache', '.data', 'test-results', 'mobile/{ios,android}'],
  },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-call': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: ['server/src/platform/clock.ts'],
    plugins: { marketplace: { rules: { 'own-tables': ownTables } } },
    rules: {
      'marketplace/own-tables': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Time comes from ctx.clock.',
        },
      ],
    },
  },
  {
    files: ['mobile/**/*.{js,ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { globals: globals.jest },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Metro and Jest take assets and mocks through require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
