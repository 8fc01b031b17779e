import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { firstValueFrom } from 'rxjs';
import { createMovingLeg, createStillLeg, simulateFixes } from '../../core/test/voyages';
import { activeStandby } from '../src/features/standby/active-standby';
import { observeUnansweredLegs } from '../src/features/standby/unanswered-legs';
import type { TestPhone } from './test-phone';

export const ONE_MILE = createMovingLeg(10, 6);
/** Auto-Stop ends the trip 25 min after Start, and the boat moves on 5 min later. */
export const TRIP_AND_STOP = [ONE_MILE, createStillLeg(20)];

/** Returns a function that gives the voyage's fixes between two times, in minutes from now. */
export function planVoyage({ device }: TestPhone, legs) {
  const startedAt = device.now;
  const fixes = simulateFixes(legs, { startedAt });
  return (fromMinute = 0, toMinute = Infinity) =>
    fixes.filter(
      ({ t }) => t >= startedAt + fromMinute * MINUTE_MS && t < startedAt + toMinute * MINUTE_MS,
    );
}

export function sailVoyage(phone: TestPhone, legs) {
  return phone.deliverFixes(simulateFixes(legs, { startedAt: phone.device.now }));
}

export function getStandby({ account }: TestPhone) {
  return activeStandby.getValue(account.store);
}

export function getLegs({ account }: TestPhone) {
  return firstValueFrom(observeUnansweredLegs(account));
}

export async function answerOldestLeg(phone: TestPhone, answer) {
  const [leg] = await getLegs(phone);
  return phone.account.recorder.answerLeg(leg.tripId, answer);
}

/** Oldest first, to 0.1 nm. */
export async function getTripDistances(phone: TestPhone) {
  return (await phone.getTrips()).map((trip) => trip.distanceNm.toFixed(1)).reverse();
}

export async function getLegDistances(phone: TestPhone) {
  return (await getLegs(phone)).map(({ trip }) => trip?.distanceNm.toFixed(1) ?? 'running');
}
