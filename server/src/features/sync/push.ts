import type { ErrorBody } from '@boat-logging/core/api/route';
import { mutations, type Mutation } from '@boat-logging/core/sync/mutations';
import type { OutboxEntry, PushOutcome } from '@boat-logging/core/sync/routes';
import { canMutate } from '../../access/access';
import type { Database, DatabaseTransaction } from '../../database/connect';
import { isDatabaseOutage } from '../../database/outage';
import {
  createFieldError,
  createForbiddenError,
  INTERNAL_ERROR_BODY,
  RequestError,
} from '../../http/request-error';
import { compileJsonValidator } from '../../http/validation';
import type { ServerServices } from '../../services';
import { lockMemberBoats, lockMemberships } from '../members/member-locks';
import { applyMutation } from './mutation-handlers';
import { prepareReplay, saveReceipt } from './receipts';
import { lockScope } from './scopes';

interface Sender {
  userId: string;
  clockLagMs: number;
}

const fieldValidators = new Map(
  Object.entries(mutations).map(([name, { fields }]) => [name, compileJsonValidator(fields)]),
);

function parseMutation(entry: OutboxEntry): Mutation {
  const validateFields = fieldValidators.get(entry.name);
  if (!validateFields) throw createFieldError('name', `Name "${entry.name}" is not a known change`);
  const error = validateFields(entry.fields);
  if (error) throw error;
  return entry as Mutation;
}

function isEmptyUpdate({ name, fields }: Mutation): boolean {
  return mutations[name].operation === 'update' && Object.keys(fields).length === 0;
}

/** Returns false if the entry already has an outcome, waiting for a concurrent one to commit. */
async function insertOutcome(
  database: Database,
  outcome: { userId: string; entryId: string; error: ErrorBody | null },
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('pushOutcomes')
    .values(outcome)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

async function getStoredOutcome(
  database: Database,
  userId: string,
  entryId: string,
): Promise<PushOutcome> {
  const { error } = await database
    .selectFrom('pushOutcomes')
    .select('error')
    .where((eb) => eb.and({ userId, entryId }))
    .executeTakeFirstOrThrow();
  return error ? { id: entryId, status: 'rejected', error } : { id: entryId, status: 'applied' };
}

/** Locks the entry's scope, after the locks that its handler needs and that must precede it. */
async function lockEntryScopes(
  transaction: DatabaseTransaction,
  userId: string,
  entry: OutboxEntry,
): Promise<{ isNewScope: boolean }> {
  const { name, scopeId, fields } = entry;
  if (name === 'boat.create') await lockMemberships(transaction, userId);
  if (name === 'user.update' && 'displayName' in fields) await lockMemberBoats(transaction, userId);
  if (name === 'trip.move') {
    const { boatId } = (parseMutation(entry) as Mutation<'trip.move'>).fields;
    for (const id of [scopeId, boatId].sort()) await lockScope(transaction, id);
  }
  return lockScope(transaction, scopeId);
}

/** The outcome and the change commit together, which makes a push exactly-once. */
function applyEntry(
  { database, clock }: ServerServices,
  { userId, clockLagMs }: Sender,
  entry: OutboxEntry,
): Promise<PushOutcome> {
  return database.transaction().execute(async (transaction) => {
    const { isNewScope } = await lockEntryScopes(transaction, userId, entry);
    const isNewEntry = await insertOutcome(transaction, { userId, entryId: entry.id, error: null });
    if (!isNewEntry) return getStoredOutcome(transaction, userId, entry.id);

    const mutation = parseMutation(entry);
    const { receipt } = entry;
    const isReplay = receipt !== undefined;
    const context = { transaction, userId, now: clock.now(), isNewScope, isReplay, clockLagMs };
    if (!(await canMutate(context, mutation))) throw createForbiddenError();
    const change = receipt ? await prepareReplay(transaction, mutation, receipt) : mutation;
    if (!isEmptyUpdate(change)) await applyMutation(context, change);
    await saveReceipt(context, entry.id, mutation, receipt);
    return { id: entry.id, status: 'applied' };
  });
}

async function applyOrRejectEntry(
  services: ServerServices,
  sender: Sender,
  entry: OutboxEntry,
): Promise<PushOutcome> {
  const { userId } = sender;
  try {
    return await applyEntry(services, sender, entry);
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    // A replay can succeed later, once another phone has replayed what it depends on.
    if (entry.receipt) return { id: entry.id, status: 'rejected', error: error.body };
    // The transaction has rolled back. A concurrent repeat may have stored its outcome first.
    await insertOutcome(services.database, { userId, entryId: entry.id, error: error.body });
    return getStoredOutcome(services.database, userId, entry.id);
  }
}

export async function pushEntries(
  services: ServerServices,
  sender: Sender,
  entries: OutboxEntry[],
): Promise<PushOutcome[]> {
  const outcomes: PushOutcome[] = [];
  for (const entry of entries) {
    try {
      outcomes.push(await applyOrRejectEntry(services, sender, entry));
    } catch (err) {
      // A phone counts 'failed' outcomes against the entry, but retries a 503 without limit.
      if (isDatabaseOutage(err)) throw err;
      services.logger.error(
        { err, entryId: entry.id, mutationName: entry.name },
        'Outbox entry failed',
      );
      outcomes.push({ id: entry.id, status: 'failed', error: INTERNAL_ERROR_BODY });
      // Later entries may depend on this one, and would be rejected for good without it.
      break;
    }
  }
  return outcomes;
}
