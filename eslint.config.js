import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { importOrder } from './scripts/import-order.js';

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/dist-native/',
    '**/.expo/',
    'backend/prisma/client/',
    'data/',
    'demo-data/',
    'test-results/',
  ]),
  js.configs.recommended,
  {
    ignores: ['mobile/**'],
    languageOptions: {
      globals: globals.node,
      parser: babelParser,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: {
          plugins: [
            ['@babel/plugin-proposal-decorators', { version: 'legacy' }],
          ],
        },
      },
    },
  },
  {
    files: ['mobile/**/*.js'],
    extends: [expo],
    rules: {
      'import/named': 'error',
      'import/no-named-as-default-member': 'off',
    },
  },
  importOrder,
  { files: ['e2e/**'], languageOptions: { globals: globals.browser } },
  { files: ['*/test/**'], languageOptions: { globals: globals.jest } },
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_$' },
      ],
    },
  },
]);
