const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const { hermesRules, importRuleConfigs } = require('./eslint.rules');

const TEST_FILES = ['**/__tests__/**', '**/*.test.*', 'test/**', '__integration__/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', '**/android', '**/ios', 'test-results']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map(({ rules }) => rules)),
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // tsc checks these, and faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['index.ts', 'src/**', 'protocol/**'], ignores: TEST_FILES, rules: hermesRules },
  ...importRuleConfigs.map((config) => ({
    ...config,
    ignores: [...TEST_FILES, ...(config.ignores ?? [])],
  })),
]);
