const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** From top to bottom. A layer imports only from its own and from lower layers. */
const LAYERS = [
  ['index.ts'],
  ['dev', 'test'],
  ['modules'],
  ['src/createApp.tsx', 'src/registerApp.ts'],
  ['src/navigation', 'src/screens'],
  ['src/overlay'],
  ['src/components', 'src/hooks'],
  ['src/runtime'],
  ['src/store'],
  ['src/services'],
  ['src/theme', 'src/i18n'],
  ['src/domain'],
];

const upwardImportZones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: 'index.ts', from: ['dev', 'test'] },
];

const TESTS = ['**/__tests__/**', 'test/**'];
const TIMER_MESSAGE = 'JS timers stop while no Activity is resumed. Use device.startTimer.';

const REACT_NATIVE_BANS = [
  { name: 'react-native', importNames: ['Text'], message: 'Use AppText.' },
  {
    name: 'react-native',
    importNames: ['Platform', 'AppState', 'I18nManager'],
    message: 'The source has one platform, and reads the lifecycle and direction from the store.',
  },
];

const ACTIVITY_BANS = [
  {
    name: 'react-native',
    importNames: [
      'Keyboard',
      'Dimensions',
      'useWindowDimensions',
      'Pressable',
      'TouchableOpacity',
      'TouchableHighlight',
    ],
    message: 'This needs an Activity or JS timers, and the overlay has neither.',
  },
  { name: 'react-native-safe-area-context', message: 'Read the insets from the store.' },
];

module.exports = defineConfig([
  { ignores: ['android', 'dist', 'dev/dist', '**/.expo', '.ci/tools'] },
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'ignore',
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'plugins/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'src/**', 'modules/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones: upwardImportZones }],
      'no-restricted-imports': ['error', { paths: REACT_NATIVE_BANS }],
    },
  },
  { files: ['src/components/AppText.tsx'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['src/{overlay,runtime,store}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['setTimeout', 'setInterval', 'requestAnimationFrame'].map((name) => ({
          name,
          message: TIMER_MESSAGE,
        })),
      ],
      'no-restricted-imports': ['error', { paths: [...REACT_NATIVE_BANS, ...ACTIVITY_BANS] }],
    },
  },
  {
    files: ['src/{domain,runtime,store}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo)', message: 'This layer runs outside React.' }] },
      ],
    },
  },
  {
    // These load modules conditionally.
    files: ['src/createApp.tsx', 'dev/index.ts', ...TESTS],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
