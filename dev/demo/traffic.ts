import { positionRoutes } from '@boat-logging/core/positions/routes';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import { pick } from 'es-toolkit';
import type { DevServer } from '../server/dev-server';
import { FIX_INTERVAL_MS, generateCourseFixes, type CourseName } from './courses';
import { signInSailor } from './sailors';

/** In real time. Shorter than a phone's interval, because the simulated clock can run fast. */
const PUBLISH_INTERVAL_MS = 3 * SECOND_MS;

export interface MovingBoat {
  /** The owner's address. */
  email: string;
  boatId: string;
  /** A course that ends where it starts. */
  course: CourseName;
}

/** Returns a function that publishes where the boat is on its course at the simulated time. */
async function createPublisher(
  server: DevServer,
  { email, boatId, course }: MovingBoat,
  seed: number,
) {
  const owner = await signInSailor(server.url, email);
  const fixes = generateCourseFixes(course, seed, 0);
  return async () => {
    const updatedAt = server.services.clock.now();
    const fix = fixes[Math.floor(updatedAt / FIX_INTERVAL_MS) % fixes.length];
    if (!fix) throw new Error(`The course "${course}" produced no fixes`);
    const body = { ...pick(fix, ['lat', 'lon', 'sogKn', 'cogDeg']), boatId, updatedAt };
    await owner.sendRequest(positionRoutes.publishPosition, { body });
  };
}

/** Resolves once every boat has a position, with a function that stops the updates. */
export async function startTraffic(server: DevServer, boats: MovingBoat[]) {
  const publishers = await Promise.all(
    boats.map((boat, index) => createPublisher(server, boat, index)),
  );
  const publishPositions = () =>
    Promise.all(publishers.map((publishPosition) => publishPosition()));

  let latestUpdate: Promise<unknown> = publishPositions();
  await latestUpdate;
  const timer = setInterval(() => {
    latestUpdate = publishPositions().catch(console.warn);
  }, PUBLISH_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await latestUpdate;
  };
}
