/** Packages that ship only ES modules or untranspiled source. */
const UNTRANSPILED = [
  '.*react-native',
  '@?expo',
  '@react-navigation',
  '@sentry',
  '@gorhom',
  '@shopify',
  '@noble',
  'fit-file-parser',
  'standard-navigation',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', `\\.${platform === 'ios' ? 'android' : 'ios'}\\.test`],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')}))`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
