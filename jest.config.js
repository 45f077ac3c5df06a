// The phone's time zone in tests, whatever the machine's is.
process.env.TZ = 'America/New_York';

/** Packages that ship JSX, TypeScript or ES modules. Each name is a prefix. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'lucide-react-native',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/'],
    setupFiles: ['<rootDir>/__tests__/support/nativeMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With a cold cache, the first test of a suite also transforms every route.
  testTimeout: 180_000,
  // Each suite loads its own copy of the app. A worker above this limit restarts between suites.
  workerIdleMemoryLimit: '1GB',
};
