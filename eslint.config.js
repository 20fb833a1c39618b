const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of `src/`, highest layer first. A directory imports only from later rows. */
const LAYERS = [
  ['navigation', 'store'],
  ['features'],
  ['entries'],
  ['api', 'services', 'components'],
  ['widgets'],
  ['theme', 'i18n', 'lib'],
];
const FEATURES = [
  'auth',
  'billing',
  'chat',
  'foods',
  'importExport',
  'legal',
  'logbook',
  'onboarding',
  'progress',
  'reminders',
  'settings',
  'training',
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];
const PARENT_PATH = '^(\\.\\./)+';

const RAW_TEXT_IMPORT = {
  name: 'react-native',
  importNames: ['Text', 'Alert'],
  message: 'Use the equivalent from src/components.',
};
const DEV_IMPORT = { regex: '^(\\.\\.?/)+dev(/|$)', message: 'Only tests may import from dev/.' };
const FEATURE_INTERNAL_IMPORT = {
  regex: `${PARENT_PATH}(features/)?(${FEATURES.join('|')})/.`,
  allowTypeImports: true,
  message: 'Import another feature through its index.ts.',
};
const SERVICE_FACTORY_IMPORT = {
  regex: '/createServices$',
  message: 'Only entry points may import createServices.',
};
const WIDGET_IMPORT = {
  regex: `${PARENT_PATH}widgets/`,
  allowTypeImports: true,
  message: 'Only src/services may import widget layouts.',
};

function buildLayerConfig(directory, higherDirectories) {
  const patterns = [DEV_IMPORT, FEATURE_INTERNAL_IMPORT, SERVICE_FACTORY_IMPORT];
  if (directory !== 'services') patterns.push(WIDGET_IMPORT);
  if (higherDirectories.length > 0) {
    patterns.push({
      regex: `${PARENT_PATH}(?!store/hooks$)(${higherDirectories.join('|')})(/|$)`,
      allowTypeImports: true,
      message: `src/${directory} must not import a higher layer.`,
    });
  }
  const paths = directory === 'components' ? [] : [RAW_TEXT_IMPORT];
  return {
    files: [`src/${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'server/', 'src/api/generated.ts']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
      // tsc reports the same faults without parsing every dependency again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  ...LAYERS.flatMap((directories, index) =>
    directories.map((directory) => buildLayerConfig(directory, LAYERS.slice(0, index).flat())),
  ),
  {
    files: ['index.ts', 'src/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEV_IMPORT] }] },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Put dev code in dev/.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: "Platform.OS must not be compared with 'web' in src/.",
        },
      ],
    },
  },
]);
