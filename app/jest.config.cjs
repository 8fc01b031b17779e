// Prefixes of the packages that are published as ES modules or uncompiled source.
const TRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'geokdbush',
  'kdbush',
  'pbf',
  'tinyqueue',
  'typebox',
];

module.exports = {
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.native.test.{ts,tsx}'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      // Part of the transformer itself.
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    clearMocks: true,
  })),
  // Modules load lazily, so with a cold cache the first test includes transpilation.
  testTimeout: 180_000,
};
