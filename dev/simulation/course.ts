import { getBearingDeg, getDistanceNm, type Coordinates } from '@boat-logging/core/geo/coordinates';
import { randomLcg, randomNormal } from 'd3-random';
import { createDistanceLeg, type Leg } from './fix-generator';

const LEG_DISTANCE_NM = 0.02;
/** The part of the difference to its target speed that a boat makes up in one leg. */
const SPEED_RESPONSE = 0.3;
const BERTHING_SPEED_KN = 1.2;
const BERTHING_DISTANCE_NM = 0.15;
/** The part of its speed that a boat keeps through a tack or around a mark. */
const TURN_SPEED_RATIO = 0.55;
const WIND_SHIFT_DEG = { deviation: 6, correlation: 0.92 };
const GUST_RATIO = { deviation: 0.1, correlation: 0.95 };

/** `speedKn` is the speed on the way to the waypoint. */
export type Waypoint = [lat: number, lon: number, speedKn: number];
export type Course = [Waypoint, ...Waypoint[]];

/** Returns a function that gives the next value of a first-order autoregressive process. */
function createNoise(getNormalSample: () => number, { deviation, correlation }: typeof GUST_RATIO) {
  let value = 0;
  return () => {
    value = correlation * value + deviation * Math.sqrt(1 - correlation ** 2) * getNormalSample();
    return value;
  };
}

/** Steers from waypoint to waypoint, through wind shifts and gusts that vary by `seed`. */
export function steerCourse(course: Course, seed: number): { origin: Coordinates; legs: Leg[] } {
  const [[originLat, originLon], ...waypoints] = course;
  const getNormalSample = randomNormal.source(randomLcg(seed))();
  const getShiftDeg = createNoise(getNormalSample, WIND_SHIFT_DEG);
  const getGustRatio = createNoise(getNormalSample, GUST_RATIO);
  const origin = { lat: originLat, lon: originLon };
  const legs: Leg[] = [];
  let position = origin;
  let speedKn = BERTHING_SPEED_KN;

  for (const [index, [lat, lon, meanSpeedKn]] of waypoints.entries()) {
    const getRemainingNm = () => getDistanceNm(position, { lat, lon });
    const isLastWaypoint = index === waypoints.length - 1;
    speedKn *= TURN_SPEED_RATIO;
    while (getRemainingNm() > LEG_DISTANCE_NM) {
      const isBerthing = isLastWaypoint && getRemainingNm() < BERTHING_DISTANCE_NM;
      const targetSpeedKn = isBerthing ? BERTHING_SPEED_KN : meanSpeedKn * (1 + getGustRatio());
      speedKn += SPEED_RESPONSE * (targetSpeedKn - speedKn);
      const headingDeg = (getBearingDeg(position, { lat, lon }) + getShiftDeg() + 360) % 360;
      const leg = createDistanceLeg(LEG_DISTANCE_NM, speedKn, headingDeg);
      legs.push(leg);
      position = leg.getMotion(position, leg.durationMs);
    }
  }
  return { origin, legs };
}
