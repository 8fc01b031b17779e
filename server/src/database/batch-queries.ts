import DataLoader from 'dataloader';
import { memoize } from 'es-toolkit/function';
import type { Database } from './connect';

const MAX_BATCH_SIZE = 500;

/**
 * Combines the calls of one event loop turn into one `runBatch`, which returns a result per input,
 * in order. No result is cached, so a call sees everything that was committed before it.
 */
export function batchQueries<Input, Result>(
  runBatch: (database: Database, inputs: readonly Input[]) => Promise<Result[]>,
): (database: Database, input: Input) => Promise<Result> {
  const getLoader = memoize(
    (database: Database) =>
      new DataLoader<Input, Result>((inputs) => runBatch(database, inputs), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        // The default dispatches before the next socket is read, so requests would never combine.
        batchScheduleFn: (dispatch) => setImmediate(dispatch),
      }),
  );
  return (database, input) => getLoader(database).load(input);
}
