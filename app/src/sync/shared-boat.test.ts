import { randomUUID } from 'node:crypto';
import { Q } from '@nozbe/watermelondb';
import { firstValueFrom } from 'rxjs';
import { describe, expect, test } from 'vitest';
import { addPhoto, getEntries, getStoredPhotoIds } from '../../test/test-log';
import { getMembers, setUpSharedBoats } from '../../test/test-members';
import { failRequest } from '../../test/test-phone';
import { recordTrip } from '../../test/test-voyages';
import { updateBoat } from '../features/boats/actions';
import { removeMember } from '../features/members/actions';
import { getTripPoints } from '../features/trips/queries';
import { queueMutations } from '../store/outbox';
import { observeRecords } from '../store/records';

const { createSharedBoat } = await setUpSharedBoats();

async function addCost(phone, boatId, amount) {
  const { store, services, userId } = phone.account;
  const members = await getMembers(phone, boatId);
  const fields = {
    boatId,
    authorId: userId,
    payerId: userId,
    createdAt: phone.device.now,
    amount,
    currency: 'EUR',
    category: 'fuel',
    date: '2026-06-01',
    note: '',
    split: 'equal',
    period: null,
    weights: members.map((member) => ({ userId: member.userId, weight: '1' })),
  };
  const mutation = { name: 'cost.create', scopeId: boatId, entityId: randomUUID(), fields };
  await store.runTransaction((transaction) => queueMutations(transaction, services, [mutation]));
}

function getCosts({ account }) {
  return firstValueFrom(observeRecords(account.store, 'cost', Q.sortBy('id')));
}

test('two co-owners who add costs offline end with the same ledger', async () => {
  const { ada, ben, boatId } = await createSharedBoat();
  ada.setOnline(false);
  ben.setOnline(false);
  await addCost(ada, boatId, '86.45');
  await addCost(ben, boatId, '20.01');

  await ada.runSync();
  await ben.runSync();
  await ada.runSync();

  const costs = await getCosts(ada);
  expect(costs.map(({ amount }) => amount).sort()).toEqual(['20.01', '86.45']);
  expect(await getCosts(ben)).toEqual(costs);
});

describe.each(['push', 'pull'])(
  'a co-owner who learns of their removal from a %s',
  (firstRequest) => {
    async function writeWhileRemoved() {
      const { ada, ben, boatId } = await createSharedBoat();
      ben.setOnline(false);
      await addCost(ben, boatId, '20.01');
      await updateBoat(ben.account, boatId, { name: 'Petrel' });
      const { trip, expectedPoints } = await recordTrip(ben, boatId);
      const photoId = await addPhoto(ben, trip.id);
      await removeMember(ada.account, boatId, ben.account.userId);
      if (firstRequest === 'pull') {
        const restorePushes = ben.interceptRequests('/sync/push', failRequest);
        await ben.runSync();
        restorePushes();
      }
      await ben.runSync();
      return { ben, trip, expectedPoints, photoId };
    }

    test('sees "Not allowed" once', async () => {
      const { ben } = await writeWhileRemoved();

      await ben.runSync();

      expect(ben.device.toasts).toEqual([{ kind: 'error', message: 'Not allowed' }]);
    });

    test('has no refused write left in the queue', async () => {
      const { ben } = await writeWhileRemoved();

      expect(await ben.getSyncStatus()).toMatchObject({ pendingCount: 0, failedCount: 0 });
      expect(await getCosts(ben)).toEqual([]);
    });

    test('still has their recorded trip, with its track and photo', async () => {
      const { ben, trip, expectedPoints, photoId } = await writeWhileRemoved();

      expect(await ben.getTrips()).toMatchObject([{ ...trip, syncState: 'rejected' }]);
      expect(await getTripPoints(ben.account, trip)).toEqual(expectedPoints);
      expect(await getEntries(ben, trip.id, 'photo')).toHaveLength(1);
      expect(getStoredPhotoIds(ben)).toEqual([photoId]);
    });
  },
);
