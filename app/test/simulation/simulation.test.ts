import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { range } from 'es-toolkit/math';
import { afterAll, afterEach, test } from 'vitest';
import { createBackup } from '../../../server/test/backup';
import { startTestServer } from '../../../server/test/test-server';
import { runSeed } from './run-seed';

const QUICK_SEEDS = range(1, 21);
/** `npm run simulate` gives each of its processes a share of the seeds. */
const seeds = process.env.SIMULATION_SEEDS?.split(',').map(Number) ?? QUICK_SEEDS;

const server = await startTestServer();
afterAll(server.close);
server.services.logger.level = 'error';
// An SMTP exchange for each invitation would take most of a seed's time.
server.services.mailer.sendMail = async () => {};
afterEach(await createBackup(server.services.database));
// A restore would otherwise apply the revocations of earlier seeds.
afterEach(() => rm(join(server.storageDirectory, 'revocations'), { recursive: true, force: true }));

test.each(seeds)('seed %i ends with every phone equal to the server and nothing lost', (seed) =>
  runSeed(server, seed),
);
