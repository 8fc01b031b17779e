import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** Hashes a counter, so that consecutive seeds give unrelated sequences. */
export function createRandom(seed: number | string) {
  let counter = 0;
  const getBytes = () => createHash('sha256').update(`${seed}:${counter++}`).digest();
  /** At least 0 and less than `limit`. */
  const getInteger = (limit: number) => getBytes().readUInt32BE() % limit;

  return {
    getInteger,
    pickItem: <Item>(items: readonly Item[]): Item | undefined => items[getInteger(items.length)],
    generateUuid: () =>
      getBytes()
        .toString('hex')
        .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
  };
}
