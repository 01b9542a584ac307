const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      // Global lookups are slow inside Jest's sandbox, and PNG decoding makes millions.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      moduleNameMapper,
    },
  ],
};
