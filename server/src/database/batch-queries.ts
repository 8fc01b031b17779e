import { setTimeout } from 'node:timers/promises';
import DataLoader from 'dataloader';
import { memoize, noop, once } from 'es-toolkit/function';
import type { Database } from './connect';

/** A full batch starts at once, so PostgreSQL works while this process reads more requests. */
const MAX_BATCH_SIZE = 128;
/** Bounds the wait for the previous batch, which may be waiting for a lock. */
const MAX_BATCH_DELAY_MS = 20;

/**
 * Combines the calls made during one event loop turn, or during the previous batch, into one
 * `runBatch`, which returns a result per input, in order. No result is cached, so a call sees
 * everything that was committed before it.
 */
export function batchQueries<Input, Result>(
  runBatch: (database: Database, inputs: readonly Input[]) => Promise<Result[]>,
): (database: Database, input: Input) => Promise<Result> {
  const getLoader = memoize((database: Database) => {
    let previousBatch: Promise<Result[]> | undefined;
    let dispatchOpenBatch = noop;

    async function scheduleBatch(dispatch: () => void) {
      await Promise.race([Promise.allSettled([previousBatch]), setTimeout(MAX_BATCH_DELAY_MS)]);
      // An earlier dispatch would precede the next socket read, so requests would never combine.
      setImmediate(dispatch);
    }

    return new DataLoader<Input, Result>(
      (inputs) => {
        previousBatch = runBatch(database, inputs);
        return previousBatch;
      },
      {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: (dispatch) => {
          // DataLoader opens a batch when the previous one is full or has started.
          dispatchOpenBatch();
          dispatchOpenBatch = once(dispatch);
          void scheduleBatch(dispatchOpenBatch);
        },
      },
    );
  });
  return (database, input) => getLoader(database).load(input);
}
