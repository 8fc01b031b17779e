import { SHARE_HOURS } from '@boat-logging/core/sharing/share-link';
import { HOUR_MS } from '@boat-logging/core/time/durations';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { stopTrip } from '../../../test/test-log';
import { setUpTestPhones } from '../../../test/test-phone';
import {
  getSentPositions,
  getShareLinks,
  startFloatPlan,
  startTimedLink,
  startUntilTripEndLink,
} from '../../../test/test-sharing';
import { createFixes, recordTrip } from '../../../test/test-voyages';
import { endShareLink, extendFloatPlan, shareTripImage, shareTripLink } from './actions';

const { signUpWithBoat, signUpAndStartTrip, signInOnNewPhone } = await setUpTestPhones();

test('a link made offline is pending', async () => {
  const { phone, boatId } = await signUpWithBoat();
  phone.setOnline(false);

  await startTimedLink(phone, boatId);

  expect(await getShareLinks(phone)).toMatchObject([
    { syncState: 'pending', token: expect.stringMatching(/^[\w-]{32}$/) },
  ]);
});

test('a revoked link is listed until the server confirms', async () => {
  const { phone, boatId } = await signUpWithBoat();
  const { id } = await startTimedLink(phone, boatId);
  await phone.runSync();
  phone.setOnline(false);

  await endShareLink(phone.account, id);
  expect(await getShareLinks(phone)).toMatchObject([{ endedAt: phone.device.now }]);

  await phone.runSync();
  expect(await getShareLinks(phone)).toEqual([]);
});

test.each([
  ['Stop', 0],
  ['Auto-Stop', 16],
])('%s ends only the "until trip end" link', async (_, stillMinutes) => {
  const { phone, boatId, tripId, startedAt } = await signUpAndStartTrip();
  phone.setOnline(false);
  await startTimedLink(phone, boatId);
  await startFloatPlan(phone, boatId);
  const { id } = await startUntilTripEndLink(phone, boatId, tripId);

  await phone.deliverFixes(createFixes(startedAt, { stillMinutes }));
  if (stillMinutes === 0) await stopTrip(phone);

  const links = await getShareLinks(phone);
  expect(links).toHaveLength(3);
  expect(links.filter(({ endedAt }) => endedAt !== null)).toMatchObject([{ id }]);
});

test('an "until trip end" link is refused once its trip has ended', async () => {
  const { phone, boatId, tripId } = await signUpAndStartTrip();
  await stopTrip(phone);

  await expect(startUntilTripEndLink(phone, boatId, tripId)).rejects.toThrow('has ended');
});

test('a link to a finished trip needs no location', async () => {
  const { phone, boatId } = await signUpWithBoat();
  const { trip } = await recordTrip(phone, boatId);

  await shareTripLink(phone.account, { trip, isWholeTrack: false });

  expect(phone.device.isUpdatingLocation).toBe(false);
});

test('a trip that has just finished is shared as a PNG', async () => {
  const { phone, boatId } = await signUpWithBoat();
  const { trip } = await recordTrip(phone, boatId);

  await shareTripImage(phone.account, { trip, isWholeTrack: false });

  const [{ content }] = phone.device.sharedFiles;
  expect((await sharp(content).metadata()).format).toBe('png');
});

describe("a float plan's reminder", () => {
  async function startOfflinePlan() {
    const { phone, boatId } = await signUpWithBoat();
    phone.setOnline(false);
    const { id, dueAt } = await startFloatPlan(phone, boatId);
    const getTimes = () => phone.device.scheduledNotifications.map(({ showAt }) => showAt);
    await expect.poll(getTimes).toEqual([dueAt]);
    return { phone, id, dueAt, getTimes };
  }

  test('is set again by the first fix after its time', async () => {
    const { phone, dueAt, getTimes } = await startOfflinePlan();
    phone.device.scheduledNotifications = [];

    await phone.deliverFixes(createFixes(dueAt).slice(0, 1));

    await expect.poll(getTimes).toEqual([dueAt]);
  });

  test('moves with an extension', async () => {
    const { phone, id, dueAt, getTimes } = await startOfflinePlan();

    await extendFloatPlan(phone.account, id, dueAt + HOUR_MS);

    await expect.poll(getTimes).toEqual([dueAt + HOUR_MS]);
  });

  test('is cancelled by a check-in', async () => {
    const { phone, id, getTimes } = await startOfflinePlan();

    await endShareLink(phone.account, id);

    await expect.poll(getTimes).toEqual([]);
  });
});

describe('signing out', () => {
  async function signOutWhileSharing() {
    const { phone, email, boatId } = await signUpWithBoat();
    await startTimedLink(phone, boatId);
    const floatPlan = await startFloatPlan(phone, boatId);
    await phone.auth.signOut();
    return { phone, email, floatPlan };
  }

  test('stops location updates and publishing', async () => {
    const { phone } = await signOutWhileSharing();
    expect(phone.device.isUpdatingLocation).toBe(false);

    await phone.deliverFixes(createFixes(phone.device.now));

    expect(getSentPositions(phone)).toEqual([]);
  });

  test('revokes live links but is no check-in', async () => {
    const { email, floatPlan } = await signOutWhileSharing();

    expect(await getShareLinks(await signInOnNewPhone(email))).toMatchObject([floatPlan]);
  });
});

describe('a link that the server rejects', () => {
  async function startRejectedLink() {
    const { phone, boatId } = await signUpWithBoat();
    const link = await startTimedLink(phone, boatId, SHARE_HOURS.max + 1);
    await phone.account.sync.requestSync();
    return { phone, link };
  }

  test('stays listed as rejected', async () => {
    const { phone } = await startRejectedLink();

    expect(await getShareLinks(phone)).toMatchObject([{ syncState: 'rejected' }]);
  });

  test('leaves the list when it is ended', async () => {
    const { phone, link } = await startRejectedLink();

    await endShareLink(phone.account, link.id);

    expect(await getShareLinks(phone)).toEqual([]);
  });
});
