import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { signUpCoowner } from '../../../test/api-client';
import { buildEntry, buildRecording, buildTripCreate, copyEntry } from '../../../test/entries';
import {
  buildLinkUpdate,
  getShare,
  LIVE_OPTIONS,
  signUpSharer,
  TIMED_OPTIONS,
} from '../../../test/sharing-client';
import { useTestServer } from '../../../test/use-test-server';
import { findActiveLink } from './queries';

const server = await useTestServer();
const skipper = await signUpSharer(server);
const stranger = await signUpSharer(server);

const isActive = async (link) =>
  (await findActiveLink(server.services, link.fields.token)) !== null;
const getErrorCode = async (user, entry) => (await user.pushEntries(entry))[0].error?.code;
const getTripOptions = (trip) => ({ kind: 'trip', tripId: trip.entityId, isWholeTrack: false });
const getTripEndOptions = (trip) => ({
  kind: 'untilTripEnd',
  tripId: trip.entityId,
  ...LIVE_OPTIONS,
});

function buildTripUpload({ userId }) {
  const { range, entries } = buildRecording(userId);
  const trip = buildTripCreate({ userId, boatId: skipper.boat.entityId, ranges: [range] });
  return { trip, entries: [...entries, trip] };
}

test('a link is pulled as it was pushed', async () => {
  const link = await skipper.createLink();
  expect(await skipper.pullRecord(link.entityId)).toEqual({ id: link.entityId, ...link.fields });
});

test("a boat's owner cannot share a co-owner's trip", async () => {
  const coowner = await signUpCoowner(server, skipper.boat);
  const link = skipper.buildLink(getTripOptions(await coowner.createTrip(skipper.boat)));
  expect(await getErrorCode(skipper, link)).toBe('forbidden');
});

test("a link that arrived before someone else's trip does not show it", async () => {
  const coowner = await signUpCoowner(server, skipper.boat);
  const { trip, entries } = buildTripUpload(coowner);
  const link = await skipper.createLink(getTripOptions(trip));
  await coowner.applyEntries(...entries);
  expect(await isActive(link)).toBe(false);
});

test('the token of an ended link cannot be used again', async () => {
  const link = await skipper.createLink();
  await skipper.endLink(link);
  const duplicate = stranger.buildLink(TIMED_OPTIONS, { token: link.fields.token });
  expect(await getErrorCode(stranger, duplicate)).toBe('token_conflict');
});

test('a re-sent create does not reopen an ended link', async () => {
  const link = await skipper.createLink();
  await skipper.endLink(link);
  await skipper.applyEntries(copyEntry(link));
  expect(await isActive(link)).toBe(false);
});

test('ending a link that was never accepted succeeds', async () => {
  const update = buildLinkUpdate(
    { scopeId: skipper.userId, entityId: randomUUID() },
    { endedAt: 1 },
  );
  expect(await skipper.pushEntries(update)).toMatchObject([{ status: 'applied' }]);
});

test('a phone clock in the future does not extend a link', async () => {
  const { clock } = server.services;
  const link = await skipper.createLink(TIMED_OPTIONS, { createdAt: clock.now() + DAY_MS });
  clock.advance(HOUR_MS);
  expect(await isActive(link)).toBe(false);
});

test('a phone clock in the past does not shorten a link', async () => {
  const now = server.services.clock.now();
  const sentAt = now - 2 * HOUR_MS;
  const link = skipper.buildLink(TIMED_OPTIONS, { createdAt: sentAt - 10 * MINUTE_MS });
  await skipper.request('/sync/push', { entries: [link], sentAt });
  const { body } = await getShare(server, link);
  expect(Math.round((body.expiresAt - now) / MINUTE_MS)).toBe(50);
});

test("a trip's arrival ends only its until-trip-end link", async () => {
  const { trip, entries } = buildTripUpload(skipper);
  const links = [
    await skipper.createLink(getTripEndOptions(trip)),
    await skipper.createLink(getTripOptions(trip)),
    await skipper.createLink(),
  ];
  await skipper.applyEntries(...entries);
  expect(await Promise.all(links.map(isActive))).toEqual([false, true, true]);
});

test('an until-trip-end link that arrives after its trip has ended', async () => {
  const link = await skipper.createLink(getTripEndOptions(await skipper.createTrip(skipper.boat)));
  expect(await isActive(link)).toBe(false);
});

test('deleting a trip ends its link on every phone', async () => {
  const trip = await skipper.createTrip(skipper.boat);
  const link = await skipper.createLink(getTripOptions(trip));
  const page = await skipper.pullPage();
  await skipper.applyEntries(buildEntry('trip.delete', trip));
  const { changes } = await skipper.pullPage(page);
  expect(changes.find(({ id }) => id === link.entityId).data.endedAt).toBeTypeOf('number');
});

test('deleting a boat ends its links', async () => {
  const owner = await signUpSharer(server);
  const link = await owner.createLink();
  await owner.applyEntries(buildEntry('boat.delete', owner.boat));
  expect(await isActive(link)).toBe(false);
});

test('only a float plan has a due time', async () => {
  const update = buildLinkUpdate(await skipper.createLink(), { dueAt: 1 });
  expect(await getErrorCode(skipper, update)).toBe('invalid_field');
});
