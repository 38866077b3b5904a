const expoPreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@exodus/bytes',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@?expo',
  'isomorphic-git/(index|http/web/index).js',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`, '/react-native-reanimated/plugin/'],
};

module.exports = {
  testTimeout: 120_000,
  collectCoverageFrom: ['src/{data,domain}/**/*.ts', '!**/__tests__/**'],
  coverageReporters: ['text-summary'],
  coverageThreshold: { './src/data/': { lines: 90 }, './src/domain/': { lines: 90 } },
  projects: [
    {
      ...sharedOptions,
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/src/data/platform/', '/test/browser/'],
      transform: expoPreset.transform,
      setupFiles: ['<rootDir>/test/setup/removeMissingHermesApis.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'native',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      // The CommonJS build of this module hides its worklets from the Babel plugin.
      moduleNameMapper: {
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/lib/module/components/ReanimatedSwipeable',
      },
      testMatch: ['**/*.test.tsx', '<rootDir>/src/data/platform/**/*.test.ts'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/removeMissingHermesApis.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/setUpNativeModules.ts', '<rootDir>/test/setup/restoreNodeFetch.ts'],
    },
  ],
};
