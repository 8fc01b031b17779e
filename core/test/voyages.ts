import { createStraightLeg, generateFixes } from '../../dev/simulation/fix-generator';
import { replayFixes } from '../../dev/simulation/replay';
import { getDestination, toDegrees } from '../src/geo/coordinates';
import { MINUTE_MS, SECOND_MS } from '../src/time/durations';
import { getSpeedKn, getTravelDistanceM } from '../src/track/kinematics';
import { buildTrip } from '../src/trips/build-trip';

export const STARTED_AT = Date.UTC(2026, 5, 1, 9);
export const ORIGIN = { lat: 50.77, lon: -1.3 };

/** The ways in which receivers report speed, as transformations of a fix. */
export const SPEED_MODES = {
  reported: (fix) => fix,
  missing: (fix) => ({ ...fix, sogKn: null, cogDeg: null }),
  '-1': (fix) => ({ ...fix, sogKn: -1, cogDeg: -1 }),
  '0': (fix) => ({ ...fix, sogKn: 0, cogDeg: 0 }),
};

/** Options for `simulateFixes`: every speed mode at the usual fix rate, and two at other rates. */
export const RECEIVERS = [
  ...Object.keys(SPEED_MODES).map((speeds) => ({ speeds, intervalMs: 5 * SECOND_MS })),
  ...['reported', 'missing'].flatMap((speeds) =>
    [1, 10, 30, 60].map((seconds) => ({ speeds, intervalMs: seconds * SECOND_MS })),
  ),
];

export function getCoordinates({ lat, lon }) {
  return { lat, lon };
}

export function getTimeAt(minutes) {
  return STARTED_AT + minutes * MINUTE_MS;
}

/** Heads east by default, so that north is abeam. */
export function createMovingLeg(minutes, speedKn, courseDeg = 90) {
  return createStraightLeg(minutes * MINUTE_MS, speedKn, courseDeg);
}

export function createStillLeg(minutes) {
  return createMovingLeg(minutes, 0);
}

export function createSilentLeg(minutes, speedKn) {
  return { ...createMovingLeg(minutes, speedKn), isSilent: true };
}

/** Swings north and south by `amplitudeM` each way every 200 s. */
export function createSwingingLeg(minutes, amplitudeM = 20, initialPhase = 0) {
  const radiansPerMs = (2 * Math.PI) / (200 * SECOND_MS);
  return {
    durationMs: minutes * MINUTE_MS,
    getMotion: (origin, elapsedMs) => {
      const phase = initialPhase + elapsedMs * radiansPerMs;
      const velocityKn = getSpeedKn(amplitudeM * radiansPerMs * Math.cos(phase), 1);
      return {
        ...getDestination(origin, 0, amplitudeM * (Math.sin(phase) - Math.sin(initialPhase))),
        sogKn: Math.abs(velocityKn),
        cogDeg: velocityKn > 0 ? 0 : 180,
      };
    },
  };
}

export function createCirclingLeg(minutes, speedKn, radiusM) {
  return {
    durationMs: minutes * MINUTE_MS,
    getMotion: (origin, elapsedMs) => {
      const angleDeg = toDegrees(getTravelDistanceM(speedKn, elapsedMs) / radiusM);
      return {
        ...getDestination(getDestination(origin, 180, radiusM), angleDeg, radiusM),
        sogKn: speedKn,
        cogDeg: (angleDeg + 90) % 360,
      };
    },
  };
}

export function repeatLegs(legs, count) {
  return Array.from({ length: count }, () => legs).flat();
}

export function simulateFixes(legs, { speeds = 'reported', ...voyage } = {}) {
  const fixes = generateFixes({ seed: 1, origin: ORIGIN, startedAt: STARTED_AT, legs, ...voyage });
  return fixes.map(SPEED_MODES[speeds]);
}

export function displaceFix(fix, distanceM, bearingDeg = 0) {
  return { ...fix, ...getDestination(fix, bearingDeg, distanceM) };
}

/** Records `fixes` from Start to Stop, and returns the trip with its stored points. */
export function recordTrip(fixes, autoStopMinutes = null) {
  const { points, finish } = replayFixes(fixes, { autoStopMinutes });
  const trip = buildTrip({
    id: '00000000-0000-4000-8000-000000000001',
    boatId: '00000000-0000-4000-8000-000000000002',
    userId: '00000000-0000-4000-8000-000000000003',
    recordingId: '00000000-0000-4000-8000-000000000004',
    timezone: 'Europe/London',
    finish,
    points,
    getPlaceName: ({ lat, lon }) => `${lat.toFixed(2)}, ${lon.toFixed(2)}`,
  });
  return { trip, points, finish };
}
