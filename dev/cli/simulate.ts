import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { range } from 'es-toolkit';

const TEST_PATH = 'app/test/simulation/simulation.test.ts';

function parsePositiveInteger(name: string, text: string): number {
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  console.error(`--${name} must be a positive integer, but is "${text}"`);
  process.exit(2);
}

/** Resolves to whether every one of `seeds` passed. */
async function runShard(seeds: number[]): Promise<boolean> {
  const child = spawn('vitest', ['run', TEST_PATH, '--reporter=dot'], {
    stdio: 'inherit',
    env: {
      ...process.env,
      SIMULATION_SEEDS: seeds.join(),
      // WatermelonDB's development checks are slow.
      NODE_ENV: 'production',
      // The databases are temporary, so a commit need not wait for the disk.
      PGOPTIONS: '-c synchronous_commit=off',
    },
  });
  await once(child, 'exit');
  return child.exitCode === 0;
}

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    seeds: { type: 'string', default: '1' },
    processes: { type: 'string', default: String(availableParallelism()) },
  },
});
const firstSeed = parsePositiveInteger('seed', values.seed);
const seedCount = parsePositiveInteger('seeds', values.seeds);
const seeds = range(firstSeed, firstSeed + seedCount);
const shardCount = Math.min(parsePositiveInteger('processes', values.processes), seeds.length);
const shards = range(shardCount).map((shardIndex) =>
  seeds.filter((_seed, index) => index % shardCount === shardIndex),
);

const hasPassed = (await Promise.all(shards.map(runShard))).every(Boolean);
console.log(hasPassed ? `Seeds passed: ${seeds.length}` : 'The simulation failed');
process.exitCode = hasPassed ? 0 : 1;
