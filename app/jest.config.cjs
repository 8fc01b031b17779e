module.exports = {
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.native.test.{ts,tsx}'],
    clearMocks: true,
  })),
  // React Native loads its modules lazily, so on a cold cache the first test also pays for Babel.
  testTimeout: 180_000,
};
