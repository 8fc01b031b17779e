import { expect, test } from 'vitest';
import { batchQueries } from './batch-queries';

const database = {};

test('concurrent calls share one batch', async () => {
  const getBatchSize = batchQueries(async (_database, inputs) => inputs.map(() => inputs.length));
  const sizes = await Promise.all(['a', 'b'].map((input) => getBatchSize(database, input)));
  expect(sizes).toEqual([2, 2]);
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
