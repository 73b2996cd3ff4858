const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only from the layers after it.
const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'stores', 'services', 'domain'];

// Metro bundles all that a package's index exports.
const WHOLE_PACKAGE_IMPORTS = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/inter'];

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: `./mobile/src/${layer}`,
  from: APP_LAYERS.slice(0, index + 1).map((outerLayer) => `./mobile/src/${outerLayer}`),
  message: `Imports point one way: ${APP_LAYERS.join(' → ')}.`,
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'dev/.state', 'server', 'test-results', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
      // These rules parse every imported package, which triples the run time. Metro and Jest
      // report the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['mobile/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: WHOLE_PACKAGE_IMPORTS }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, { target: './mobile', from: './dev' }] },
      ],
    },
  },
  {
    files: ['mobile/src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: WHOLE_PACKAGE_IMPORTS, patterns: ['react', 'react-*', 'expo*'] },
      ],
    },
  },
  {
    files: ['**/*.test.{js,jsx}', 'mobile/test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.{mjs,cjs}', '**/*.config.js', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
]);
