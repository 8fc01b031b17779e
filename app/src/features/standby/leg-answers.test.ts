import { difference } from 'es-toolkit/array';
import { firstValueFrom } from 'rxjs';
import { describe, expect, test } from 'vitest';
import { createMovingLeg, createStillLeg } from '../../../../core/test/voyages';
import { getEntries, stopTrip } from '../../../test/test-log';
import { setUpTestPhones } from '../../../test/test-phone';
import { getSentPositions, startTimedLink } from '../../../test/test-sharing';
import {
  answerOldestLeg,
  getLegDistances,
  getLegs,
  getTripDistances,
  ONE_MILE,
  planVoyage,
  TRIP_AND_STOP,
} from '../../../test/test-standby';
import { getRecord } from '../../store/records';
import { updateSettings } from '../accounts/actions';
import { queueTrip } from '../track/finish-recording';
import { deleteTrip } from '../trips/actions';
import { getTripPoints } from '../trips/queries';

const { server, signUpAndStartTrip, signInOnNewPhone } = await setUpTestPhones();

const DOWNLOAD_PATHS = ['/sync/pull', '/groups'];
/** Long enough to seal a chunk. */
const SEVEN_MILES = createMovingLeg(70, 6);

/** A phone on standby at minute 28, after a synced trip of 1 nm. `legs` begin at minute 30. */
async function startStandby(legs) {
  const { phone, email, boatId, tripId } = await signUpAndStartTrip();
  await updateSettings(phone.account, { visibility: 'public' });
  const getFixes = planVoyage(phone, [...TRIP_AND_STOP, ...legs]);
  await phone.deliverFixes(getFixes(0, 28));
  await phone.runSync();
  phone.device.requests.length = 0;
  return { phone, email, boatId, tripId, getFixes, recorder: phone.account.recorder };
}

async function sailAfterStandby(legs) {
  const started = await startStandby(legs);
  await started.phone.deliverFixes(started.getFixes(28));
  return started;
}

describe('before the answer', () => {
  test('no chunk, entry, weather request or position is sent', async () => {
    const { phone, getFixes } = await startStandby([SEVEN_MILES, createStillLeg(20)]);

    for (const batch of [getFixes(28, 35), getFixes(35, 95), getFixes(95)]) {
      await phone.deliverFixes(batch);
      await phone.runSync();
    }

    expect(await getLegDistances(phone)).toEqual(['7.0']);
    const paths = phone.device.requests.map(({ path }) => path);
    expect(difference(paths, DOWNLOAD_PATHS)).toEqual([]);
  });

  test('a running link still gets the position', async () => {
    const { phone, boatId, getFixes } = await startStandby([ONE_MILE]);
    server.services.clock.setTime(phone.device.now);
    await startTimedLink(phone, boatId);
    await phone.runSync();

    await phone.deliverFixes(getFixes(28));

    await expect.poll(() => getSentPositions(phone).at(-1)?.updatedAt).toBe(getFixes().at(-1).t);
  });
});

describe.each([
  { status: 'running', legs: [SEVEN_MILES] },
  { status: 'finished', legs: [SEVEN_MILES, createStillLeg(20)] },
])('a $status leg', ({ legs }) => {
  test.each([
    { answer: 'add', expected: ['8.0'] },
    { answer: 'keep', expected: ['1.0', '7.0'] },
    { answer: 'discard', expected: ['1.0'] },
  ])('$answer, given offline, syncs as trips of $expected nm', async ({ answer, expected }) => {
    const { phone, recorder, email } = await sailAfterStandby(legs);
    phone.setOnline(false);

    await answerOldestLeg(phone, answer);
    await recorder.stopTrip();
    await phone.runSync();

    expect(await getLegs(phone)).toEqual([]);
    expect(await getTripDistances(await signInOnNewPhone(email))).toEqual(expected);
  });

  test('adding it uploads every point', async () => {
    const { phone, recorder, email } = await sailAfterStandby(legs);

    await answerOldestLeg(phone, 'add');
    await recorder.stopTrip();
    await phone.runSync();

    const [trip] = await phone.getTrips();
    const { account } = await signInOnNewPhone(email);
    expect(await getTripPoints(account, trip)).toEqual(await getTripPoints(phone.account, trip));
  });

  test("discarding it leaves only the trip's chunk on the phone", async () => {
    const { phone } = await sailAfterStandby(legs);

    await answerOldestLeg(phone, 'discard');

    expect(await phone.account.store.countRows('chunk')).toBe(1);
  });

  test('a second answer changes nothing', async () => {
    const { phone, recorder } = await sailAfterStandby(legs);
    const [{ tripId }] = await getLegs(phone);

    await Promise.all([recorder.answerLeg(tripId, 'keep'), recorder.answerLeg(tripId, 'discard')]);
    await recorder.stopTrip();

    expect(await getTripDistances(phone)).toEqual(['1.0', '7.0']);
  });

  test('adding it to a deleted trip is refused, and it stays unanswered', async () => {
    const { phone, tripId } = await sailAfterStandby(legs);
    await deleteTrip(phone.account, tripId);

    await expect(answerOldestLeg(phone, 'add')).rejects.toThrow('has been deleted');

    expect(await getLegs(phone)).toHaveLength(1);
  });
});

test("a public skipper's position is published once a running leg is kept", async () => {
  const { phone, getFixes } = await startStandby([ONE_MILE]);
  await phone.deliverFixes(getFixes(28, 35));
  await answerOldestLeg(phone, 'keep');

  await phone.deliverFixes(getFixes(35));

  await expect.poll(() => getSentPositions(phone)).not.toEqual([]);
});

test('a leg is not added to a trip without times that is dated during the stop', async () => {
  const { phone, tripId } = await sailAfterStandby(TRIP_AND_STOP);
  const { account } = phone;
  const trip = await getRecord(account.store, 'trip', tripId);
  const untimedTrip = {
    ...trip,
    id: account.services.generateUuid(),
    hasTimes: false,
    endedAt: trip.endedAt + 1,
  };
  await account.store.runTransaction((transaction) => queueTrip(account, transaction, untimedTrip));

  expect(await answerOldestLeg(phone, 'add')).toMatchObject({ id: tripId });
});

test('discarding a running leg turns location updates off', async () => {
  const { phone } = await sailAfterStandby([ONE_MILE]);

  await answerOldestLeg(phone, 'discard');

  expect(phone.device.isUpdatingLocation).toBe(false);
});

test('a leg added under way is merged at its Auto-Stop, after a relaunch too', async () => {
  const { phone, getFixes } = await startStandby(TRIP_AND_STOP);
  await phone.deliverFixes(getFixes(28, 35));
  await answerOldestLeg(phone, 'add');

  const relaunched = phone.relaunchApp();
  await relaunched.deliverFixes(getFixes(35));

  expect(await getTripDistances(relaunched)).toEqual(['2.0']);
});

test('the Auto-Stop notice of a leg added under way opens the merged trip', async () => {
  const { phone, recorder, tripId, getFixes } = await startStandby(TRIP_AND_STOP);
  await phone.deliverFixes(getFixes(28, 35));
  await answerOldestLeg(phone, 'add');

  await phone.deliverFixes(getFixes(35));

  expect(await firstValueFrom(recorder.autoStopNotice$)).toMatchObject({ tripId });
});

test('a leg added under way gives the merged trip its arrival weather', async () => {
  const { phone } = await sailAfterStandby([ONE_MILE]);
  await answerOldestLeg(phone, 'add');

  const trip = await stopTrip(phone);

  expect((await getEntries(phone, trip.id, 'weather')).at(-1).t).toBe(trip.endedAt);
});

test.each([
  { answers: ['add', 'add'], expected: ['3.0'] },
  { answers: ['keep', 'add'], expected: ['1.0', '2.0'] },
  { answers: ['add', 'discard'], expected: ['2.0'] },
  // The discarded leg becomes a gap, which counts as a straight line.
  { answers: ['discard', 'add'], expected: ['3.0'] },
])('two legs answered $answers give trips of $expected nm', async ({ answers, expected }) => {
  const { phone } = await sailAfterStandby([...TRIP_AND_STOP, ...TRIP_AND_STOP]);

  for (const answer of answers) await answerOldestLeg(phone, answer);

  expect(await getTripDistances(phone)).toEqual(expected);
});
