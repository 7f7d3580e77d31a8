/** Leeway's own rules: what Hermes lacks, and the import rules of docs/architecture.md. */
const { readdirSync } = require('node:fs');
const path = require('node:path');

const message = 'Hermes does not provide this built-in.';

const MISSING_METHODS = ['toSorted', 'toReversed', 'toSpliced', 'isWellFormed', 'toWellFormed'];
const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Object: ['groupBy'],
  Map: ['groupBy'],
  Promise: ['try'],
  Intl: ['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'DurationFormat'],
};
const MISSING_GLOBALS = ['crypto', 'Buffer', 'Iterator', 'Temporal', 'document', 'localStorage'];

const hermesRules = {
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map((property) => ({ property, message })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
  ],
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map((name) => ({ name, message })),
    { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
    { name: 'fetch', message: 'Use platform.fetch.' },
  ],
};

/** A layer may import the layers after it, never those before it. */
const LAYERS = [
  ['screens'],
  ['features'],
  ['components'],
  ['hooks'],
  ['services'],
  ['stores'],
  ['database'],
  ['i18n', 'theme'],
  ['domain'],
];

const toSourcePath = (directory) => `./src/${directory}`;

const featureNames = readdirSync(path.join(__dirname, 'src/features'));

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer.map(toSourcePath),
    from: LAYERS.slice(0, index + 1)
      .flat()
      .map(toSourcePath),
    message:
      'Imports point down: screens, features, components, hooks, services, database, domain.',
  })),
  ...featureNames.map((name) => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`],
    message: 'Features do not import each other.',
  })),
  { target: './src/domain', from: './src/platform', message: 'The domain has no I/O.' },
  { target: './src', from: ['./dev', './test', './server', './e2e', './bench'] },
  { target: './server', from: ['./src', './dev', './test'], message: 'Import only protocol/.' },
  { target: './protocol', from: ['./src', './server', './dev'] },
];

const NATIVE_LIBRARIES = {
  regex:
    '^(expo(?!-status-bar$)(-.*|/.*)?|react-native-(ble-plx|wifi-reborn|maps)|@react-native-(async-storage|community)/.*)$',
  message: 'Only src/adapters imports native I/O libraries.',
};
const ADAPTERS = { regex: '/adapters(/|$)', message: 'Only entry points import src/adapters.' };
const NODE = { regex: '^node:', message: 'Node modules do not exist on a phone.' };
const REACT = {
  regex: '^(react|@react-|@expo/|expo|@tanstack/|zustand$)',
  message: 'This layer has no React and no Expo.',
};
const INPUT_OUTPUT = {
  regex: '/(services|database)/|/useServices$',
  allowTypeImports: true,
  message: 'UI reaches I/O only through hooks.',
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [NATIVE_LIBRARIES, ADAPTERS, NODE, ...patterns] },
    ],
  };
}

const importRuleConfigs = [
  { files: ['**/*.{ts,tsx}'], rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  { files: ['src/**/*.{ts,tsx}'], ignores: ['src/adapters/**'], rules: restrictImports() },
  { files: ['src/{domain,services,stores,database,lib}/**/*.ts'], rules: restrictImports(REACT) },
  {
    files: ['src/{screens,features,components}/**/*.{ts,tsx}'],
    rules: restrictImports(INPUT_OUTPUT),
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'The domain has no clock; pass the instant as a parameter.',
        },
      ],
    },
  },
];

module.exports = { hermesRules, importRuleConfigs };
