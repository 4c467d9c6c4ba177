const ignored = ['<rootDir>/build/', '<rootDir>/dist/'];

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/pages/'],
      modulePathIgnorePatterns: ignored,
      setupFilesAfterEnv: ['<rootDir>/test/support/seed.js'],
    },
    {
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/pages/*.test.js'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/pages/nativeViews.js'],
      modulePathIgnorePatterns: ignored,
    },
  ],
};
