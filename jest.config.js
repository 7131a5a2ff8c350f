const SERVER_LIFECYCLE = {
  globalSetup: '<rootDir>/test/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/support/globalTeardown.ts',
};
const COMMON = { roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'] };
const ADAPTER_TESTS = '<rootDir>/src/**/*.adapter.test.ts?(x)';

function createPlatformProject(platform, testMatch) {
  return {
    ...COMMON,
    ...SERVER_LIFECYCLE,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/mockLibraries.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/configureTestingLibrary.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@exodus/bytes|standard-navigation))',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...COMMON,
      displayName: 'unit',
      testEnvironment: 'node',
      transformIgnorePatterns: ['/node_modules/(?!@exodus/bytes)'],
      testMatch: ['<rootDir>/{src,dev,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.adapter\\.test\\.ts$', '/test/simulation/'],
    },
    {
      ...COMMON,
      displayName: 'simulation',
      testEnvironment: 'node',
      transformIgnorePatterns: ['/node_modules/(?!@exodus/bytes)'],
      testMatch: ['<rootDir>/test/simulation/**/*.test.ts'],
    },
    createPlatformProject('ios', ['<rootDir>/{src,test}/**/*.test.tsx', ADAPTER_TESTS]),
    createPlatformProject('android', ['<rootDir>/test/acceptance/*.test.tsx', ADAPTER_TESTS]),
  ],
};
