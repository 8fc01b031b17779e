import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import { positionRoutes } from '@boat-logging/core/positions/routes';
import { createBoat } from '@boat-logging/dev/client/boats.ts';
import { callRoute } from '@boat-logging/dev/client/call-route.ts';
import { pushMutations } from '@boat-logging/dev/client/push.ts';
import { signUpUser } from '@boat-logging/dev/client/users.ts';
import type { DevServer } from '@boat-logging/dev/server/dev-server.ts';
import { createCredentials } from './phone';

/** Makes a public user named Ben through the API, with a boat that is under way at `position`. */
export async function createPublicBoat(server: DevServer, name: string, position: Coordinates) {
  const skipper = await signUpUser(server.url, { ...createCredentials(), displayName: 'Ben' });
  const { userId } = skipper;
  await pushMutations(skipper, [
    { name: 'user.update', scopeId: userId, entityId: userId, fields: { visibility: 'public' } },
  ]);
  const now = Math.floor(server.services.clock.now());
  const details = { name, type: 'sail', lengthM: null, homePort: null } as const;
  const boatId = await createBoat(skipper, details, now);
  const body = { boatId, ...position, sogKn: 6, cogDeg: 250, updatedAt: now };
  await callRoute(skipper, positionRoutes.publishPosition, { body });
  return skipper;
}
