import { range } from 'es-toolkit/math';
import { expect, test } from 'vitest';
import { batchQueries } from './batch-queries';

const database = {};

test('concurrent calls share one batch', async () => {
  const getBatchSize = batchQueries(async (_database, inputs) => inputs.map(() => inputs.length));
  const sizes = await Promise.all(['a', 'b'].map((input) => getBatchSize(database, input)));
  expect(sizes).toEqual([2, 2]);
});

test('a full batch starts without waiting for the event loop', async () => {
  const batchSizes = [];
  const echoInput = batchQueries(async (_database, inputs) => {
    batchSizes.push(inputs.length);
    return inputs;
  });
  const results = Promise.all(range(130).map((input) => echoInput(database, input)));
  expect(batchSizes).toEqual([128]);
  expect(await results).toEqual(range(130));
  expect(batchSizes).toEqual([128, 2]);
});

test.each([
  ['never ends', () => new Promise(() => undefined)],
  ['fails', () => Promise.reject(new Error('Injected fault'))],
])('a batch that %s does not block the next', async (_description, runFirstBatch) => {
  let batchCount = 0;
  const echoInput = batchQueries(async (_database, inputs) => {
    batchCount += 1;
    return batchCount === 1 ? runFirstBatch() : inputs;
  });
  echoInput(database, 'first').catch(() => undefined);
  await expect.poll(() => batchCount).toBe(1);
  expect(await echoInput(database, 'second')).toBe('second');
});
