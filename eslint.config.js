import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { ICON_NAMES } from './scripts/icons.js';
import { importOrder } from './scripts/import-order.js';

const ICON_PLACES = [
  'JSXAttribute[name.name=icon]',
  'Property[key.name=icon]',
  'JSXOpeningElement[name.name=Icon] > JSXAttribute[name.name=name]',
];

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
  {
    files: ['mobile/src/**'],
    rules: {
      // The icon font is built with the web app.
      'import/no-unresolved': ['error', { ignore: ['/assets/built/'] }],
      'no-restricted-syntax': [
        'error',
        ...ICON_PLACES.flatMap((place) => [
          `${place} >`,
          `${place} ConditionalExpression >`,
        ]).map((parent) => ({
          selector: `${parent} Literal[value=/./]:not([value=/^(${ICON_NAMES.join('|')})$/])`,
          message: 'Add this icon to mobile/icons.json.',
        })),
      ],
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
