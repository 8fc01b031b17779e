module.exports = {
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.native.test.{ts,tsx}'],
    transform: { '\\.mjs$': 'babel-jest' },
    // Many dependencies are ES modules. Like Metro, transpile all but Babel's own packages.
    transformIgnorePatterns: ['/node_modules/(@babel|@react-native/babel-preset)/'],
    clearMocks: true,
  })),
  // Modules load lazily, so with a cold cache the first test includes transpilation.
  testTimeout: 300_000,
};
