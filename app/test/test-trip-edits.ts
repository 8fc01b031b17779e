import { HOUR_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { firstValueFrom } from 'rxjs';
import { createStraightLeg, generateFixes } from '../../dev/simulation/fix-generator';
import { observeLastEdit } from '../src/features/trip-edits/queries';
import { addPhoto, getEntries, stopTrip } from './test-log';
import type { TestPhone } from './test-phone';

/** Records 1 nm at 6 kn, with a photo after 8 of the 10 minutes. */
export async function recordMile(
  phone: TestPhone,
  boatId: string,
  origin = { lat: 50.766, lon: -1.297 },
) {
  const legs = [createStraightLeg(10 * MINUTE_MS, 6, 90)];
  const fixes = generateFixes({ seed: 1, origin, startedAt: phone.device.now, legs });
  const photoTime = phone.device.now + 8 * MINUTE_MS;
  await phone.account.recorder.startTrip(boatId);
  await phone.deliverFixes(fixes.filter(({ t }) => t <= photoTime));
  const photoId = await addPhoto(phone, (await phone.getActiveTrip()).tripId);
  await phone.deliverFixes(fixes.filter(({ t }) => t > photoTime));
  const trip = await stopTrip(phone);
  const firstHalf = { from: trip.startedAt, to: trip.startedAt + 5 * MINUTE_MS };
  return { trip, photoId, firstHalf, end: fixes.at(-1) };
}

/** Two trips of 1 nm, with an hour's stop between them. */
export async function recordTwoMiles(phone: TestPhone, boatId: string) {
  const first = await recordMile(phone, boatId);
  phone.device.now += HOUR_MS;
  const second = await recordMile(phone, boatId, { lat: first.end.lat, lon: first.end.lon });
  return { first: first.trip, second: second.trip, photoIds: [first.photoId, second.photoId] };
}

/** Each trip's distance to 0.1 nm and its photos, oldest first. */
export async function getLogSummary(phone: TestPhone) {
  const summaries = (await phone.getTrips()).reverse().map(async ({ id, distanceNm }) => ({
    distanceNm: Number(distanceNm.toFixed(1)),
    photoIds: (await getEntries(phone, id, 'photo')).map(({ content }) => content.photo.id),
  }));
  return Promise.all(summaries);
}

export function getLastEdit({ account }: TestPhone, tripId: string) {
  return firstValueFrom(observeLastEdit(account, tripId));
}

export async function syncInOrder(...phones: TestPhone[]) {
  for (const phone of phones) await phone.runSync();
}
