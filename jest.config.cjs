const ES_MODULES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@invertase',
  '@bam.tech',
  '@revenuecat',
  '@reduxjs',
  'react-redux',
  'immer',
  'p-limit',
  'yocto-queue',
  'uuid',
  'fast-check',
  'pure-rand',
];

const project = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/utils/testing/setUp.ts'],
  moduleNameMapper: { '\\.ttf$': '<rootDir>/src/utils/testing/font.cjs' },
  // A global is slow to look up from inside Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Object', 'Reflect'],
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES.join('|')})/)`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000, maxWorkers: 2 };
