const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** A layer imports only from itself and from later layers. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks', 'theme'],
  ['actions'],
  ['bluetooth', 'sync', 'watch'],
  ['store'],
  ['storage'],
  ['lib'],
  ['types'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((name) => `./src/${name}`),
  from: LAYERS.slice(0, index + 1).flatMap((names) => names.map((name) => `./src/${name}`)),
  message: 'Imports run one way: see docs/architecture.md.',
}));

const ioModules = {
  regex:
    '^(firebase|@react-native-async-storage/|expo-(crypto|file-system|haptics|keep-awake|linking|network|sharing)|react-native-(ble-plx|notify-kit|watch-connectivity|wear-connectivity))',
  message: 'Only src/services imports Firebase or a native I/O module.',
};

const uiModules = {
  regex: '^(react|expo|@expo|@react-native)',
  message: 'Code from src/actions down must run in plain Node.',
};

const TEST_FILES = ['**/__tests__/**', 'tests/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', '**/android', 'functions/lib', 'test-results']),
  expoConfig,
  {
    rules: {
      // TypeScript checks these, and the plugin parses every dependency to repeat the check.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: ['./dev', './tests'], message: 'src ships without dev.' },
            {
              target: ['./src/App.tsx', ...LAYERS.flat().map((name) => `./src/${name}`)],
              from: './src/services',
              message: 'Only entry points import src/services.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: [ioModules] }] },
  },
  {
    files: ['src/{actions,bluetooth,sync,watch,store,storage,lib,types}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [ioModules, uiModules] }] },
  },
]);
