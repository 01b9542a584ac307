const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

function createNodeProject(directoryName) {
  return {
    displayName: directoryName,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${directoryName}/*.test.ts`],
    moduleNameMapper,
    // Global lookups are slow inside Jest's sandbox, and PNG decoding makes millions.
    sandboxInjectedGlobals: ['Math'],
  };
}

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      '<rootDir>/test/native/loadCanvasKit.js',
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup',
    ],
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@?expo|@shopify|standard-navigation))',
      'node_modules/(@react-native/babel-preset|react-native-worklets/plugin)',
    ],
    moduleNameMapper,
  };
}

module.exports = {
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit'),
    createNodeProject('release'),
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
