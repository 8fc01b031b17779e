import { expect, test } from 'vitest';
import { BOAT_DETAILS, setUpTestPhones } from '../../test/test-phone';
import { getShareLinks, startFloatPlan } from '../../test/test-sharing';
import { recordTrip } from '../../test/test-voyages';
import { createBoat } from '../features/boats/actions';
import { endShareLink, shareTripLink } from '../features/sharing/actions';

const { signUpWithBoat } = await setUpTestPhones();

async function createBacklog(movingMinutes = 20) {
  const { phone, boatId } = await signUpWithBoat();
  phone.setOnline(false);
  return { phone, boatId, ...(await recordTrip(phone, boatId, movingMinutes)) };
}

function getPushedNames(phone, requestIndex) {
  const { body } = phone.getRequests('/sync/push')[requestIndex];
  return JSON.parse(body).entries.map(({ name }) => name);
}

test('a float plan and its check-in precede the backlog in a request of their own', async () => {
  const { phone, boatId } = await createBacklog();
  const { id } = await startFloatPlan(phone, boatId);
  await endShareLink(phone.account, id);

  await phone.runSync();

  expect(getPushedNames(phone, 0)).toEqual(['shareLink.create', 'shareLink.update']);
});

test('an unsent boat goes with its float plan', async () => {
  const { phone } = await createBacklog();
  await startFloatPlan(phone, await createBoat(phone.account, BOAT_DETAILS));

  await phone.runSync();

  expect(getPushedNames(phone, 0)).toEqual(['boat.create', 'shareLink.create']);
});

test('a float plan made during a long upload is the next request', async () => {
  const { phone, boatId } = await createBacklog(48 * 60);
  const restorePush = phone.interceptRequests('/sync/push', async (_request, forward) => {
    restorePush();
    await startFloatPlan(phone, boatId);
    return forward();
  });

  await phone.runSync();

  expect(getPushedNames(phone, 1)).toEqual(['shareLink.create']);
  expect(getPushedNames(phone, 2)).toContain('recording.appendChunk');
});

test('a link to an unsent trip follows the trip and delays no float plan', async () => {
  const { phone, boatId, trip } = await createBacklog();
  await shareTripLink(phone.account, { trip, isWholeTrack: false });
  await startFloatPlan(phone, boatId);

  await phone.runSync();

  expect(getPushedNames(phone, 0)).toEqual(['shareLink.create']);
  expect(await getShareLinks(phone)).toMatchObject([
    { syncState: 'synced' },
    { syncState: 'synced' },
  ]);
});
