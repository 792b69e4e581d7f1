const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/server', '/dist/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/apps/host/$1',
    // Metro follows the package's `react-native` field. Its `main` has Reanimated 2's worklets.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
  },
};

function definePlatformProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    testEnvironment: '<rootDir>/dev/jest/native-environment.js',
    setupFiles: ['<rootDir>/dev/jest/native-setup.js'],
    setupFilesAfterEnv: ['<rootDir>/dev/jest/native-setup-after-env.js'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/dev/jest/global-setup.js',
  globalTeardown: '<rootDir>/dev/jest/global-teardown.js',
  testTimeout: 60_000,
  // Component tests (.tsx) run on both platforms, and the other tests once.
  projects: [
    definePlatformProject('ios', [
      '<rootDir>/{apps,packages}/**/*.test.tsx',
      '<rootDir>/{apps/host,packages/guide-view,packages/theme}/**/*.test.ts',
    ]),
    definePlatformProject('android', ['<rootDir>/{apps/host,packages}/**/*.test.tsx']),
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/{apps/kiosk,packages/api-client,dev}/**/*.test.ts'],
    },
  ],
};
