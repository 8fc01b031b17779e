import { sharingRoutes } from '@boat-logging/core/sharing/routes';
import type { ShareLink } from '@boat-logging/core/sharing/share-link';
import type { Trip } from '@boat-logging/core/trips/trip';
import { UserFacingError } from '../../api/errors';
import { DOWNLOAD_TIMEOUT_MS } from '../../api/send-request';
import type { Account } from '../../runtime/account';
import type { Services } from '../../services/services';
import { updateRecord } from '../../store/edit-record';
import { queueMutations } from '../../store/outbox';
import { getRecord } from '../../store/records';
import type { RowReader, Transaction } from '../../store/transaction';
import { activeRecording } from '../track/active-recording';
import { addLocalLink, endLink } from './local-links';

/** 64 characters, so that a random byte selects each with the same probability. */
const TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const TOKEN_LENGTH = 32;
const UNSYNCED_TRIP_MESSAGE = "This trip can't be shared until it has synced";

interface LiveShareInput {
  boatId: string;
  options: Exclude<ShareLink['options'], { kind: 'trip' }>;
  /** Required for a float plan. */
  dueAt?: number | null;
}

interface TripShareInput {
  trip: Trip;
  isWholeTrack: boolean;
}

/** Works offline. Rejects without location access, for which it does not prompt. */
export function startLiveShare(
  account: Account,
  { boatId, options, dueAt = null }: LiveShareInput,
): Promise<ShareLink> {
  return account.locationUpdates.startUpdatesFor(() =>
    account.store.runTransaction(async (transaction) => {
      const recording = await activeRecording.getValue(transaction);
      if (options.kind === 'untilTripEnd' && options.tripId !== recording?.tripId) {
        throw new UserFacingError('This trip has ended');
      }
      const link = await createLink(account, transaction, { boatId, options, dueAt });
      await addLocalLink(transaction, link);
      return link;
    }),
  );
}

/** Works offline: the link is sent after its trip. */
export function shareTripLink(
  account: Account,
  { trip, isWholeTrack }: TripShareInput,
): Promise<ShareLink> {
  return account.store.runTransaction(async (transaction) => {
    if ((await getTripSyncState(transaction, trip)) === 'rejected') {
      throw new UserFacingError(UNSYNCED_TRIP_MESSAGE);
    }
    const options = { kind: 'trip', tripId: trip.id, isWholeTrack } as const;
    return createLink(account, transaction, { boatId: trip.boatId, options, dueAt: null });
  });
}

/** Revokes a link, or checks in on a float plan. */
export async function endShareLink(
  { store, services, locationUpdates }: Account,
  id: string,
): Promise<void> {
  await store.runTransaction((transaction) => endLink(transaction, services, id));
  await locationUpdates.stopUnusedUpdates();
}

export function extendFloatPlan(
  { store, services }: Account,
  id: string,
  dueAt: number,
): Promise<void> {
  return store.runTransaction(async (transaction) => {
    const link = await getRecord(transaction, 'shareLink', id);
    if (link?.endedAt !== null) throw new UserFacingError('This float plan has ended');
    const fields = { dueAt: Math.floor(dueAt) };
    await updateRecord(transaction, services, { name: 'shareLink.update', entityId: id, fields });
  });
}

/** Needs a connection, because the server renders the image. */
export async function shareTripImage(
  { api, services, store, sync }: Account,
  { trip, isWholeTrack }: TripShareInput,
): Promise<void> {
  await sync.requestSync();
  if ((await getTripSyncState(store, trip)) !== 'synced') {
    throw new UserFacingError(UNSYNCED_TRIP_MESSAGE);
  }
  const content = await api.sendRequest(
    sharingRoutes.getTripImage,
    { params: { id: trip.id }, query: { isWholeTrack } },
    { timeoutMs: DOWNLOAD_TIMEOUT_MS },
  );
  await services.shareSheet.shareFile({ name: 'boat-trip.png', mimeType: 'image/png', content });
}

async function getTripSyncState(reader: RowReader, { id }: Trip) {
  const [row] = await reader.getRowsBy('trip', 'id', [id]);
  if (!row || row.is_deleted) throw new UserFacingError('This trip has been deleted');
  return row.sync_state;
}

async function createLink(
  { services, userId }: Account,
  transaction: Transaction,
  { boatId, options, dueAt }: Pick<ShareLink, 'boatId' | 'options' | 'dueAt'>,
): Promise<ShareLink> {
  if (!(await getRecord(transaction, 'boat', boatId))) {
    throw new UserFacingError('This boat has been deleted');
  }
  const id = services.generateUuid();
  const fields = {
    userId,
    boatId,
    token: generateToken(services),
    createdAt: Math.floor(services.clock.now()),
    dueAt: dueAt === null ? null : Math.floor(dueAt),
    endedAt: null,
    options,
  };
  await queueMutations(transaction, services, [
    { name: 'shareLink.create', scopeId: userId, entityId: id, fields },
  ]);
  return { id, ...fields };
}

function generateToken({ generateRandomBytes }: Services): string {
  const getCharacter = (byte: number) => TOKEN_ALPHABET.charAt(byte % TOKEN_ALPHABET.length);
  return Array.from(generateRandomBytes(TOKEN_LENGTH), getCharacter).join('');
}
