const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only from the layers after it. */
const LAYERS = ['app', 'components', 'stores', 'database', 'services', 'types'];
const ENTRY_FILES = ['index.ts', 'createRootComponent.tsx'];
const SHIPPED_FILES = [...ENTRY_FILES, ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`)];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'Request'];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'location', 'localStorage'];
const GLOBAL_OBJECTS = ['globalThis', 'global', 'self'];

const NETWORK_IMPORTS = {
  group: ['expo/fetch', 'expo-network', 'expo-updates', 'expo-web-browser', 'react-native-webview'],
  message: 'The app has no network code.',
};
const DEVICE_IMPORTS = {
  group: [
    '@react-native-async-storage/*',
    'expo-crypto',
    'expo-file-system',
    'expo-haptics',
    'expo-image-*',
    'expo-keep-awake',
    'expo-media-library',
    'expo-sharing',
  ],
  message: 'Only services/device calls device packages; use the Device that is passed in.',
};
const REACT_IMPORTS = { regex: '^react(-native)?$', message: 'Services are plain functions.' };

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: SHIPPED_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.slice(1).map((layer, index) => ({
              target: layer,
              from: LAYERS.slice(0, index + 1),
            })),
            { target: [...ENTRY_FILES, ...LAYERS], from: ['dev', 'test'] },
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS, ...BROWSER_GLOBALS, ...GLOBAL_OBJECTS],
      'no-restricted-properties': [
        'error',
        ...['downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload', 'openURL'].map(
          (property) => ({ property, message: NETWORK_IMPORTS.message }),
        ),
      ],
      ...restrictImports(NETWORK_IMPORTS, DEVICE_IMPORTS),
    },
  },
  {
    files: ['{services,database}/**/*.ts'],
    rules: restrictImports(NETWORK_IMPORTS, DEVICE_IMPORTS, REACT_IMPORTS),
  },
  { files: ['services/device/*.ts'], rules: restrictImports(NETWORK_IMPORTS) },
]);
