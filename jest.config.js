const shared = {
  testEnvironment: 'node',
  transform: {'\\.[jt]sx?$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
  transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
  modulePathIgnorePatterns: ['<rootDir>/(functions|test/emulator)/build/'],
};

module.exports = {
  verbose: true,
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: [
    {...shared, displayName: 'unit', testMatch: ['**/__tests__/**/*.test.ts']},
    {
      ...shared,
      displayName: 'server',
      testMatch: ['<rootDir>/test/server/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/emulator/jestRetry.ts'],
      globalSetup: '<rootDir>/test/emulator/jestSetup.ts',
      globalTeardown: '<rootDir>/test/emulator/jestTeardown.ts',
    },
  ],
};
