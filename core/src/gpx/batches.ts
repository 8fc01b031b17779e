import { chunk } from 'es-toolkit/array';

const BATCH_SIZE = 250;

/** Awaited after each batch, so that the caller can yield to the event loop. */
export type BatchListener = (itemCount: number) => Promise<void>;

export async function visitInBatches<Item>(
  items: readonly Item[],
  onBatch: BatchListener,
  visitItem: (item: Item) => void,
): Promise<void> {
  for (const batch of chunk(items, BATCH_SIZE)) {
    batch.forEach(visitItem);
    await onBatch(batch.length);
  }
}
