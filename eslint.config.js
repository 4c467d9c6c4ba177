const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only those after it.
const LAYERS = [['pages'], ['modals', 'components', 'hooks', 'surface'], ['notes'], ['hebrew']];
const HANDED_IN = ['api', 'dev', 'test', 'bench'];
const FRAMEWORKS = ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo*'];

const banImports = (files, folders, packages = []) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [...folders.flatMap((name) => [`./${name}/*`, `../${name}/*`]), ...packages] },
    ],
  },
});

const layerRules = LAYERS.map((layer, depth) =>
  banImports(
    layer.map((folder) => `${folder}/**`),
    [...LAYERS.slice(0, depth).flat(), ...HANDED_IN],
    depth >= 2 ? FRAMEWORKS : [],
  ),
);

const message = 'Hermes, which runs the app on the phone, lacks this.';

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'dist', '**/.expo', 'test-results']),
  expo,
  { rules: { 'no-console': 'error', 'prefer-const': 'error' } },
  ...layerRules,
  banImports(['App.js', 'theme.js'], HANDED_IN),
  banImports(['index.js', 'api/**', 'modules/**'], ['dev', 'test', 'bench']),
  {
    ignores: ['dev/**', 'test/**', 'bench/**'],
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message }],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'Segmenter', message },
        { object: 'Intl', property: 'RelativeTimeFormat', message },
        { object: 'Intl', property: 'PluralRules', message },
        { object: 'Object', property: 'groupBy', message },
        { property: 'toSorted', message },
      ],
    },
  },
  {
    files: ['test/**', 'bench/**', 'modules/**', '**/*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  { files: ['bench/**'], rules: { 'no-console': 'off' } },
]);
