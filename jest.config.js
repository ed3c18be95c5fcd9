const UNIT_TESTS = ['core/**/*.test.ts', 'src/{utils,services/offline}/**/*.test.ts', 'tests/*.test.ts'];
const PLATFORM_TESTS = ['src/services/device/*.test.ts', 'tests/app/*.test.tsx'];

function defineProject(displayName, platform, testPatterns) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
    roots: ['<rootDir>/core', '<rootDir>/src', '<rootDir>/tests'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jestSetup.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation))',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(core|tests)/(.*)$': '<rootDir>/$1/$2',
      // Jest has no XMLHttpRequest, so requests go through axios's Node build.
      '^axios$': require.resolve('axios'),
      // The entry that Metro uses. The compiled one has no worklets.
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    defineProject('unit', 'ios', UNIT_TESTS),
    defineProject('ios', 'ios', PLATFORM_TESTS),
    defineProject('android', 'android', PLATFORM_TESTS),
  ],
};
