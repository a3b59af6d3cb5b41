import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];

const backend = {regex: '(^|/)backend/', message: 'Only the server runs it.'};
const frontend = {regex: '(^|/)frontend/', message: 'Only the app runs it.'};
const tools = {regex: '(^|/)(tools|e2e)/', message: 'It is not shipped.'};
const node = {regex: '^node:', message: 'Phones have no Node modules.'};
const ui = {
  regex: '^(react|expo|@react|@rnmapbox|@notifee|@tanstack|zustand$)',
  message: 'This folder is plain TypeScript, run by Node too.',
};
const io = {
  regex: '^(axios|fastify|@fastify|kysely|pg$|ws$|better-sqlite3)',
  message: 'Common code does no I/O.',
};
const uiFolders = {
  regex: '/(screens|components|contexts|hooks|navigation|platform)/',
  message: 'Take what is needed as an argument.',
};

const forbid = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

export default defineConfig(
  globalIgnores([
    'dist',
    '.cache',
    '.expo',
    'public',
    'android',
    'ios',
    'test-results',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['src/frontend/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [reactHooks.configs.flat.recommended],
  },
  forbid(['src/common/**'], [backend, frontend, tools, node, ui, io]),
  forbid(['src/backend/**'], [frontend, tools, ui]),
  forbid(['src/frontend/**'], [backend, tools, node]),
  forbid(
    ['src/frontend/{sync,tracking,map/scene}/**'],
    [backend, tools, node, ui, uiFolders],
  ),
);
