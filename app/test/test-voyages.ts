import { MINUTE_MS } from '@boat-logging/core/time/durations';
import type { Fix } from '@boat-logging/core/track/types';
import { chunk } from 'es-toolkit/array';
import { createStraightLeg, generateFixes } from '../../dev/simulation/fix-generator';
import { replayFixes } from '../../dev/simulation/replay';
import { stopTrip } from './test-log';
import type { TestPhone } from './test-phone';

const COWES = { lat: 50.766, lon: -1.297 };

/** A fix every 5 s: east from Cowes at 6 kn, and then still. */
export function createFixes(startedAt: number, { movingMinutes = 20, stillMinutes = 0 } = {}) {
  const legs = [
    createStraightLeg(movingMinutes * MINUTE_MS, 6, 90),
    createStraightLeg(stillMinutes * MINUTE_MS, 0, 90),
  ];
  return generateFixes({ seed: 1, origin: COWES, startedAt, legs });
}

/** The points that core keeps of `fixes` when nothing interrupts the trip. */
export function getExpectedPoints(fixes: Fix[]) {
  return replayFixes(fixes, { autoStopMinutes: null }).points;
}

export async function recordTrip(phone: TestPhone, boatId: string, movingMinutes = 20) {
  const fixes = createFixes(phone.device.now, { movingMinutes });
  await phone.account.recorder.startTrip(boatId);
  await phone.deliverFixes(fixes);
  const trip = await stopTrip(phone);
  return { trip, expectedPoints: getExpectedPoints(fixes) };
}

/** Delivers a minute of fixes at a time, as the simulator does at 600 times real speed. */
export async function deliverPromptly(phone: TestPhone, fixes: Fix[]) {
  for (const batch of chunk(fixes, 12)) await phone.deliverFixes(batch);
}
