import { memberRoutes } from '@boat-logging/core/members/routes';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@boat-logging/core/time/durations';
import { sortBy } from 'es-toolkit/array';
import { firstValueFrom } from 'rxjs';
import { UserFacingError } from '../../src/api/errors';
import { createBoat, deleteBoat, updateBoat } from '../../src/features/boats/actions';
import { createCost, deleteCost, updateCost } from '../../src/features/costs/actions';
import { addNote, deleteLogEntry } from '../../src/features/log-entries/actions';
import { activeRecording } from '../../src/features/track/active-recording';
import {
  mergeTrips,
  moveTrip,
  splitTrip,
  trimTrip,
  undoLastEdit,
} from '../../src/features/trip-edits/actions';
import { deleteTrip, updateTrip } from '../../src/features/trips/actions';
import { observeRecords } from '../../src/store/records';
import { createFixes } from '../test-voyages';
import type { SimulationPhone } from './simulation-phone';
import type { World } from './world';

type Context = World & { phone: SimulationPhone; account: SimulationPhone['account'] };

const CLOCK_ERRORS_MS = [-400 * DAY_MS, -HOUR_MS, 2 * DAY_MS, 400 * DAY_MS];
const FIXES_PER_BATCH = 12;

async function getRecords({ account }: Context, entity, isMatch) {
  const records = await firstValueFrom(observeRecords(account.store, entity));
  return sortBy(records.filter(isMatch), ['id']);
}

/** Ends the step if the phone shows no matching record. */
async function pickRecord(context: Context, entity, isMatch = () => true) {
  const record = context.random.pickItem(await getRecords(context, entity, isMatch));
  if (!record) throw new UserFacingError(`No ${entity} matches`);
  context.logLine(`  picks ${entity} ${record.id.slice(0, 4)}`);
  return record;
}

function pickOwnRecord(context: Context, entity) {
  const getAuthorId = (record) => record.userId ?? record.authorId ?? record.ownerId;
  return pickRecord(context, entity, (record) => getAuthorId(record) === context.phone.userId);
}

const pickOwnId = async (context, entity) => (await pickOwnRecord(context, entity)).id;
const pickBoatId = async (context) => (await pickRecord(context, 'boat')).id;
const generateText = ({ random }: Context) => `Text ${random.getInteger(1_000_000)}`;
const getOtherUser = ({ phones, phone }: Context) =>
  phones.find(({ userId }) => userId !== phone.userId);

async function generateCostDetails(context: Context, boatId: string) {
  const members = await getRecords(context, 'member', (member) => member.boatId === boatId);
  const userIds = new Set([context.phone.userId, ...members.map(({ userId }) => userId)]);
  return {
    payerId: context.phone.userId,
    amount: `${1 + context.random.getInteger(500)}.25`,
    currency: 'EUR',
    category: 'fuel',
    date: '2026-06-01',
    note: generateText(context),
    split: 'equal',
    period: null,
    weights: [...userIds].map((userId) => ({ userId, weight: '1' })),
  };
}

/** Starts a trip unless one is running. A batch that a crash interrupted is delivered again. */
async function recordFixes(context: Context) {
  const { phone, account, voyages } = context;
  if (!(await activeRecording.getValue(account.store))) {
    await account.recorder.startTrip(await pickBoatId(context));
  }
  const { recordingId, tripId } = await activeRecording.getValue(account.store);
  if (!voyages.has(recordingId)) {
    const fixes = createFixes(phone.now, { movingMinutes: 10 });
    voyages.set(recordingId, { phone, tripId, fixes, deliveredCount: 0 });
  }
  const voyage = voyages.get(recordingId);
  const batch = voyage.fixes.slice(voyage.deliveredCount).slice(0, FIXES_PER_BATCH);
  phone.now = batch.at(-1)?.t ?? phone.now;
  await account.recorder.recordFixes(batch);
  voyage.deliveredCount += batch.length;
}

async function finishTrip(context: Context) {
  await recordFixes(context);
  await context.account.recorder.stopTrip();
  context.phone.now += HOUR_MS;
}

async function discardBoat(context: Context, id: string) {
  const trips = await getRecords(context, 'trip', ({ boatId }) => boatId === id);
  for (const trip of trips) context.discardedTripIds.add(trip.id);
  await deleteBoat(context.account, id);
}

/** What a user or a phone can do. A `UserFacingError` ends a step without failing the seed. */
export const steps = {
  syncPhone: ({ account }) => account.sync.requestSync(),
  retryFailed: ({ account }) => account.sync.retryFailed(),
  relaunchApp: ({ phone }) => phone.launchApp(),
  repeatLastPush: async ({ phone }) => void (await phone.repeatLastPush?.()),
  toggleOffline: async ({ phone }) => (phone.isOffline = !phone.isOffline),
  async setWrongClock({ phone, account, random }) {
    if (await activeRecording.getValue(account.store)) return;
    phone.now += random.pickItem(CLOCK_ERRORS_MS);
  },

  createBoat: (context) =>
    createBoat(context.account, {
      name: generateText(context),
      type: 'sail',
      lengthM: null,
      homePort: null,
    }),
  async updateBoat(context) {
    const edits = [{ name: generateText(context) }, { lengthM: 2 + context.random.getInteger(90) }];
    await updateBoat(context.account, await pickBoatId(context), context.random.pickItem(edits));
  },
  deleteBoat: async (context) => discardBoat(context, await pickOwnId(context, 'boat')),

  recordFixes,
  finishTrip,
  async addNote(context) {
    await recordFixes(context);
    await addNote(context.account, generateText(context), context.phone.now);
  },
  deleteNote: async (context) =>
    deleteLogEntry(context.account, await pickOwnId(context, 'logEntry')),
  async updateTrip(context) {
    const fields = { [context.random.pickItem(['title', 'notes'])]: generateText(context) };
    await updateTrip(context.account, await pickOwnId(context, 'trip'), fields);
  },
  /** The boat's owner deletes it on another phone before the edit is sent. */
  async updateTripOfDeletedBoat(context) {
    const { id, boatId } = await pickOwnRecord(context, 'trip');
    const { ownerId } = await pickRecord(context, 'boat', (boat) => boat.id === boatId);
    const phone = context.phones.find(
      (other) => other !== context.phone && other.userId === ownerId,
    );
    if (!phone) throw new UserFacingError('The owner has no other phone');
    await updateTrip(context.account, id, { notes: generateText(context) });
    await discardBoat({ ...context, phone, account: phone.account }, boatId);
    await phone.account.sync.requestSync();
  },
  async moveRejectedTripToNewBoat(context) {
    const { id } = await pickRecord(context, 'trip', ({ syncState }) => syncState === 'rejected');
    await moveTrip(context.account, id, await steps.createBoat(context));
  },
  async deleteTrip(context) {
    const id = await pickOwnId(context, 'trip');
    context.discardedTripIds.add(id);
    await deleteTrip(context.account, id);
  },
  async trimTrip(context) {
    const { id, startedAt, endedAt } = await pickOwnRecord(context, 'trip');
    await trimTrip(context.account, id, { from: startedAt, to: endedAt - 20 * SECOND_MS });
  },
  async splitTrip(context) {
    const { id, startedAt } = await pickOwnRecord(context, 'trip');
    await splitTrip(context.account, id, startedAt + 25 * SECOND_MS);
  },
  async mergeTrips(context) {
    const first = await pickOwnRecord(context, 'trip');
    const isCandidate = ({ id, boatId, userId }) =>
      id !== first.id && boatId === first.boatId && userId === first.userId;
    const second = await pickRecord(context, 'trip', isCandidate);
    await mergeTrips(context.account, first.id, second.id);
  },
  async moveTrip(context) {
    const trip = await pickOwnRecord(context, 'trip');
    const boat = await pickRecord(context, 'boat', ({ id }) => id !== trip.boatId);
    await moveTrip(context.account, trip.id, boat.id);
  },
  undoEdit: async (context) => undoLastEdit(context.account, await pickOwnId(context, 'trip')),

  async createCost(context) {
    const boatId = await pickBoatId(context);
    await createCost(context.account, boatId, await generateCostDetails(context, boatId));
  },
  async updateCost(context) {
    const { id, boatId } = await pickOwnRecord(context, 'cost');
    await updateCost(context.account, id, await generateCostDetails(context, boatId));
  },
  deleteCost: async (context) => deleteCost(context.account, await pickOwnId(context, 'cost')),

  async addMember(context) {
    const { email, account: invitee } = getOtherUser(context);
    const params = { id: await pickOwnId(context, 'boat') };
    await context.account.api.sendRequest(memberRoutes.inviteMember, { params, body: { email } });
    const { invitations } = await invitee.api.sendRequest(memberRoutes.getReceivedInvitations, {});
    for (const { id } of invitations) {
      await invitee.api.sendRequest(memberRoutes.acceptInvitation, { params: { id }, body: {} });
    }
  },
  async removeMember(context) {
    const params = { id: await pickOwnId(context, 'boat'), userId: getOtherUser(context).userId };
    await context.account.api.sendRequest(memberRoutes.removeMember, { params });
  },
} satisfies Record<string, (context: Context) => Promise<unknown>>;
