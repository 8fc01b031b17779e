import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,app,server,watch,dev}/**/*.test.ts'],
    // Jest runs these under the iOS and Android presets.
    exclude: [...defaultExclude, '**/*.native.test.*'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
