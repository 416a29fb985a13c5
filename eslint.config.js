const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}'];
const LAYERS = ['core', 'engine', 'platform', 'data', 'state', 'ui', 'features'];

const standIns = {
  regex: '^(\\.\\.?/)+(dev|test|scripts|bench)/',
  message: 'Nothing that ships imports dev tooling or tests.',
};
const nativeAdapters = {
  regex: '(@platform|\\.)/native(/|$)',
  message: 'Only an entry imports the native adapters; take them from the Platform.',
};
const phoneLibraries = {
  regex: '^(react|expo|@expo|@react-native)($|[-/])',
  message: 'This layer runs without React Native.',
};

/** Holds `files` to the layers that they may import. */
function layer(files, allowed, ...more) {
  const closed = LAYERS.filter((name) => !allowed.includes(name)).join('|');
  const upward = { regex: `^@(${closed})/`, message: `May import only ${allowed.join(', ')}.` };
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [upward, standIns, ...more] }] },
  };
}

module.exports = [
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '.cache/',
      'android/',
      'ios/',
      'dev/public/',
      'assets/generated/',
      'functions/lib/',
    ],
  },
  ...expo,
  prettier,
  {
    settings: {
      'import/resolver': { typescript: { project: 'test/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks these.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, 'test/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },

  layer(['src/core/**'], ['core'], phoneLibraries),
  layer(['src/engine/**'], ['core', 'engine'], phoneLibraries),
  layer(['functions/src/**'], ['core'], phoneLibraries),
  layer(['src/platform/**'], ['core', 'platform'], nativeAdapters),
  layer(['src/data/**'], ['core', 'platform', 'data'], nativeAdapters, phoneLibraries),
  layer(['src/state/**'], ['core', 'platform', 'data', 'state'], nativeAdapters, phoneLibraries),
  layer(['src/ui/**'], ['core', 'ui']),
  layer(
    ['src/features/**', 'app/**'],
    ['core', 'platform', 'data', 'state', 'ui', 'features'],
    nativeAdapters,
  ),
  layer(['index.ts'], ['platform', 'state', 'features']),

  {
    files: ['app/**', 'src/**'],
    ignores: [...TESTS, 'src/engine/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'WebAssembly', 'DecompressionStream', 'document', 'window'].map(
          (name) => ({ name, message: 'This code runs on Hermes, which lacks it.' }),
        ),
      ],
    },
  },
  {
    files: ['app/**', 'src/features/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[\\da-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a colour token.',
        },
      ],
    },
  },
];
