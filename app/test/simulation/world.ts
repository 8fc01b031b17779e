import type { Fix } from '@boat-logging/core/track/types';
import { createSession } from '../../../server/src/features/accounts/sessions';
import { insertUser, updateUser } from '../../../server/src/features/accounts/users';
import { createRandom } from './random';
import { startSimulationPhone, type SimulationPhone } from './simulation-phone';
import { createWriteLog } from './write-log';

export type World = Awaited<ReturnType<typeof createWorld>>;

/** The fixes that a phone was given for one recording. */
interface Voyage {
  phone: SimulationPhone;
  tripId: string;
  fixes: Fix[];
  deliveredCount: number;
}

/** Skips sign-up, whose password hash would cost more than the rest of a seed. */
function createAccount(services, email: string) {
  const now = services.clock.now();
  return services.database.transaction().execute(async (transaction) => {
    const { id } = await insertUser(transaction, { email, passwordHash: null, createdAt: now });
    const user = await updateUser(transaction, id, { emailConfirmedAt: now }, now);
    return createSession(services, transaction, user);
  });
}

function formatOutcome({ name, entityId, scopeId, receipt }, { status, error }): string {
  const target = `${name} ${entityId.slice(0, 4)} in ${scopeId.slice(0, 4)}`;
  return `${receipt ? 'replays' : 'pushes'} ${target}: ${error?.code ?? status}`;
}

/** Ada's two phones and Ben's one, and everything that the oracle observes of them. */
export async function createWorld(server, seed: number) {
  const writeLog = createWriteLog();
  const logLines: string[] = [];
  const serverErrors: string[] = [];
  const logLine = (line: string) => void logLines.push(line);

  async function sendToServer(phone: SimulationPhone, path: string, init: RequestInit) {
    const response = await fetch(server.url + path, { ...init, signal: null });
    const body = await response.json();
    if (response.status >= 500) serverErrors.push(`${path} returned ${response.status}`);
    if (path === '/sync/push' && response.ok) {
      const { entries } = JSON.parse(init.body);
      writeLog.addPush(phone.userId, entries, body.outcomes);
      for (const [index, outcome] of body.outcomes.entries()) {
        logLine(`  ${phone.name} ${formatOutcome(entries[index], outcome)}`);
        if (outcome.status === 'failed') serverErrors.push(`${entries[index].name} failed`);
      }
    }
    return Response.json(body, { status: response.status });
  }

  const ada = await createAccount(server.services, `ada-${seed}@example.com`);
  const ben = await createAccount(server.services, `ben-${seed}@example.com`);
  const phones: SimulationPhone[] = [];
  for (const [name, session] of Object.entries({ ada1: ada, ada2: ada, ben })) {
    const { generateUuid } = createRandom(`${seed}:${name}`);
    phones.push(await startSimulationPhone({ name, session, generateUuid, sendToServer }));
  }

  return {
    database: server.services.database,
    fileStorage: server.services.fileStorage,
    random: createRandom(seed),
    phones,
    writeLog,
    /** By recording id. */
    voyages: new Map<string, Voyage>(),
    /** The trips that a user chose to delete, whether or not they had synced. */
    discardedTripIds: new Set<string>(),
    serverErrors,
    logLines,
    logLine,
  };
}
