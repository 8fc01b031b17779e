import { positionRoutes } from '@boat-logging/core/positions/routes';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import { pick } from 'es-toolkit';
import { callRoute } from '../client/call-route';
import { refreshSession, signInUser } from '../client/users';
import { DEMO_CREDENTIALS } from '../server/dev-api';
import type { DevServer } from '../server/dev-server';
import { FIX_INTERVAL_MS, generateCourseFixes, type CourseName } from './courses';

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
  let owner = await signInUser(server.url, { ...DEMO_CREDENTIALS, email });
  const fixes = generateCourseFixes(course, seed, 0);
  return async () => {
    const updatedAt = server.services.clock.now();
    const fix = fixes[Math.floor(updatedAt / FIX_INTERVAL_MS) % fixes.length];
    if (!fix) throw new Error(`The course "${course}" produced no fixes`);
    const body = { ...pick(fix, ['lat', 'lon', 'sogKn', 'cogDeg']), boatId, updatedAt };
    try {
      await callRoute(owner, positionRoutes.publishPosition, { body });
    } catch {
      // The server runs for longer than an access token lasts.
      owner = await refreshSession(owner);
      await callRoute(owner, positionRoutes.publishPosition, { body });
    }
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
