const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const typescript = require('typescript-eslint');

const UNSHIPPED = ['**/dev/**', '**/test/**', '@test/*', '@arba/dev', '@arba/dev/*'];
const APP_LAYERS = ['@/features/*', '@/infrastructure/*'];

/** Node and browsers have these, so no test would fail, but a phone would throw. */
const MISSING_ON_PHONES = [
  { property: 'toSorted' },
  { object: 'crypto' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((api) => ({ ...api, message: 'Hermes, the JavaScript engine on phones, may not have it.' }));

/** Forbids the `patterns` imports in `files`, in addition to anything from dev/ or test/. */
function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: [...UNSHIPPED, ...patterns],
              message: 'This import crosses a layer boundary; see docs/architecture.md.',
            },
          ],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.build/', '**/.expo/', 'reports/']),
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // The compiler and the bundlers check these.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/__tests__/**', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['app/**', 'src/**', 'packages/domain/**'],
    ignores: ['**/__tests__/**', '**/*.web.*'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_ON_PHONES] },
  },
  {
    files: ['test/browser/**'],
    // Playwright requires `{}` as the parameter of a fixture that depends on no other.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  restrictImports(['index.ts', 'index.web.ts', 'webApp.ts'], []),
  restrictImports(['server/src/**'], ['../../*']),
  restrictImports(['app/**', 'src/**'], ['@/infrastructure/*', '../../*']),
  restrictImports(['src/{components,hooks,store,theme,i18n}/**'], [...APP_LAYERS, '../../*']),
  restrictImports(['src/core/**'], [...APP_LAYERS, '@/components/*', '@/hooks/*', '@/store/*']),
  restrictImports(['src/infrastructure/**'], ['@/features/*', '@/components/*', '@/hooks/*']),
  restrictImports(['packages/domain/**'], ['react*', 'expo*', '@nestjs/*', 'typeorm', 'node:*']),
  prettier,
]);
