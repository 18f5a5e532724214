const PURE_MODULE_PATTERN =
  '<rootDir>/src/(astronomy|calculators|content|helpers|photography)/';

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

const createPlatformProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: [
    '/node_modules/',
    '<rootDir>/e2e/',
    PURE_MODULE_PATTERN,
  ],
});

module.exports = {
  // The first render of a test file transforms the whole app.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'pure',
      testEnvironment: 'node',
      testMatch: [`${PURE_MODULE_PATTERN}**/*.test.ts`],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
