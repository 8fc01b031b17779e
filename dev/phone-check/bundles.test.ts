import { expect, test } from 'vitest';
import { findForbiddenSources } from './bundles';

test.each([
  '/dev/browser/index.ts',
  '/server/src/main.ts',
  '/app/test/native/native-modules.ts',
  '/core/test/voyage.ts',
  '/app/src/device/tile-map.native.test.tsx',
])('%s is forbidden in a bundle', (source) => {
  expect(findForbiddenSources([source])).toEqual([source]);
});

test.each([
  '/app/src/device/toast.ts',
  '/core/src/track/latest/fix.ts',
  '/node_modules/expo/src/dev/test/index.js',
  '/app/node_modules/library/test/index.js',
])('%s is allowed in a bundle', (source) => {
  expect(findForbiddenSources([source])).toEqual([]);
});
