type IndexPredicate = (index: number) => boolean;

/** The first index in [start, end) where the monotonic `predicate` is true, or `end`. */
export function findFirstIndex(start: number, end: number, predicate: IndexPredicate): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** As `findFirstIndex`, by exponential search, which is faster for a result near `start`. */
export function findNearbyIndex(start: number, end: number, predicate: IndexPredicate): number {
  let low = start;
  let high = start;
  for (let step = 1; high < end && !predicate(high); step *= 2) {
    low = high + 1;
    high = Math.min(end, high + step);
  }
  return findFirstIndex(low, high, predicate);
}
