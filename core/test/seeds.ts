const SEED_COUNT = 25;

/** Runs `check` with many noise seeds, and names the seed in a failure. */
export function forEachSeed(check) {
  for (let seed = 1; seed <= SEED_COUNT; seed++) {
    try {
      check(seed);
    } catch (error) {
      error.message = `seed ${seed}: ${error.message}`;
      throw error;
    }
  }
}
