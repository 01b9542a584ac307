const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

function createNodeProject(displayName, pattern) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${pattern}`],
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
    createNodeProject('unit', 'unit/*.test.ts'),
    createNodeProject('config', 'release/nativeConfig.test.ts'),
    createNodeProject('bundles', 'release/bundles.test.ts'),
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
