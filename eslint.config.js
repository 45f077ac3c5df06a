const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer imports only from itself and the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'lib', 'constants'];
const NON_PRODUCTION_DIRECTORIES = ['dev', '__tests__', 'e2e', 'scripts'];
const PRODUCTION_FILES = [
  'index.ts',
  'App.tsx',
  ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`),
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: `Imports go ${LAYERS.join(' → ')}.`,
}));

const productionZone = {
  target: '.',
  from: NON_PRODUCTION_DIRECTORIES,
  message: 'Production code does not import dev or test code.',
};

const barrelImports = ['lucide-react-native', '@expo-google-fonts/plus-jakarta-sans'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import by subpath: the package index adds megabytes to the bundle.',
  }),
);

const adapterImports = [
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'react-native-maps',
  'react-native-pager-view',
].map((name) => ({ name, message: 'Use useAdapters(): only lib/adapters imports this package.' }));

module.exports = defineConfig([
  globalIgnores([
    'server',
    'dist',
    'ios',
    'android',
    'coverage',
    'playwright-report',
    '**/.expo',
    'lib/api/schema.ts',
  ]),
  expoConfig,
  {
    // TypeScript makes these checks already, and the rules parse every imported package.
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: [...PRODUCTION_FILES, 'dev/**/*.{ts,tsx}', 'scripts/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: PRODUCTION_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [...barrelImports, ...adapterImports] },
      ],
    },
  },
  {
    files: ['lib/adapters/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: barrelImports }] },
  },
]);
