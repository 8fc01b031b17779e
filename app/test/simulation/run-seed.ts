import { DAY_MS } from '@boat-logging/core/time/durations';
import { createBackup } from '../../../server/test/backup';
import { UserFacingError } from '../../src/api/errors';
import { activeRecording } from '../../src/features/track/active-recording';
import { checkWorld } from './oracle';
import type { Random } from './random';
import { REQUEST_FAULTS, WRITE_FAULTS, type Fault, type SimulationPhone } from './simulation-phone';
import { steps } from './steps';
import { createWorld, type World } from './world';

type StepName = keyof typeof steps;

const STEP_COUNT = 14;
const MAX_FINAL_ROUND_COUNT = 10;

/** How much more often than the others a step is picked. */
const STEP_WEIGHTS: Partial<Record<StepName, number>> = {
  finishTrip: 3,
  updateTrip: 2,
  updateBoat: 2,
  splitTrip: 2,
  moveRejectedTripToNewBoat: 2,
};
const WEIGHTED_STEP_NAMES = Object.keys(steps).flatMap((name) =>
  Array(STEP_WEIGHTS[name] ?? 1).fill(name),
);

/** One step in three has a fault. */
function pickFault(random: Random): Fault | null {
  if (random.getInteger(3) > 0) return null;
  const kind = random.pickItem([...WRITE_FAULTS, ...REQUEST_FAULTS]);
  return { kind, index: random.pickItem([0, 0, 0, 1, 1, 2, 3]) };
}

async function runStep(
  world: World,
  phone: SimulationPhone,
  name: StepName,
  fault: Fault | null = null,
) {
  world.logLine(`${phone.name} ${name}${fault ? ` with ${fault.kind} at ${fault.index}` : ''}`);
  const context = { ...world, phone, account: phone.account };
  try {
    const result = await phone.runWithFault(fault, () => steps[name](context));
    if (result !== undefined) world.logLine(`  result: ${result}`);
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    world.logLine(`  refused: ${error.message}`);
  }
}

/** A shared boat with a trip, a note and a cost, so that the first random steps can conflict. */
async function runOpeningSteps(world: World) {
  const [ada1] = world.phones;
  for (const name of [
    'createBoat',
    'addNote',
    'finishTrip',
    'createCost',
    'syncPhone',
    'addMember',
  ]) {
    await runStep(world, ada1, name);
  }
  for (const phone of world.phones) await runStep(world, phone, 'syncPhone');
}

async function runRandomStep(world: World) {
  const { random, phones } = world;
  const phone = random.pickItem(phones);
  await runStep(world, phone, random.pickItem(WEIGHTED_STEP_NAMES), pickFault(random));
  if (random.getInteger(2) === 0) await runStep(world, phone, 'syncPhone', pickFault(random));
}

/** Finishes the running trips, and syncs every phone until a round changes nothing. */
async function runFinalSteps(world: World) {
  for (const phone of world.phones) {
    phone.isOffline = false;
    if (await activeRecording.getValue(phone.account.store))
      await runStep(world, phone, 'finishTrip');
  }
  for (let round = 0; round < MAX_FINAL_ROUND_COUNT; round++) {
    const storedCount = world.writeLog.getStoredCount();
    for (const phone of world.phones) await runStep(world, phone, 'retryFailed');
    if (world.writeLog.getStoredCount() === storedCount) return;
  }
  throw new Error(`The phones still write after ${MAX_FINAL_ROUND_COUNT} rounds`);
}

async function backUpServer({ database, fileStorage, writeLog, logLine }: World) {
  logLine('server createBackup');
  const restoreDatabase = await createBackup(database, fileStorage);
  const restoreWriteLog = writeLog.createBackup();
  return async function restoreServer() {
    logLine('server restoreBackup');
    await restoreDatabase();
    restoreWriteLog();
  };
}

async function runSteps(server, world: World) {
  const { random } = world;
  // A negative index precedes the opening steps. A restore past the last step does not happen.
  const backupIndex = random.getInteger(STEP_COUNT / 2) - 1;
  const restoreIndex = Math.max(backupIndex, 0) + random.getInteger(STEP_COUNT);

  let restoreServer = backupIndex < 0 ? await backUpServer(world) : null;
  await runOpeningSteps(world);
  for (let index = 0; index < STEP_COUNT; index++) {
    if (index === backupIndex) restoreServer = await backUpServer(world);
    await runRandomStep(world);
    if (index === restoreIndex) await restoreServer();
    server.services.clock.advance(DAY_MS);
  }
}

/** Prints the seed's steps and throws if the oracle finds a difference. */
export async function runSeed(server, seed: number) {
  server.services.clock.setTime(Date.UTC(2026, 5, 1, 9));
  const world = await createWorld(server, seed);
  try {
    await runSteps(server, world);
    await runFinalSteps(world);
    await checkWorld(world);
  } catch (error) {
    const rerunLine = `Rerun with: npm run simulate -- --seed ${seed}`;
    console.error(
      [`Seed ${seed} failed: ${error.message}`, ...world.logLines, rerunLine].join('\n'),
    );
    throw error;
  } finally {
    for (const phone of world.phones) await phone.clearDatabase();
  }
}
