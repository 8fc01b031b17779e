import { sortBy } from 'es-toolkit/array';
import { blockRoutes } from '@boat-logging/core/blocks/routes';
import { getProfileName } from '@boat-logging/core/profiles/profile';
import type { RegisterRoute } from '../../http/register-route';
import type { ServerServices } from '../../services';
import { loadProfiles } from '../profiles/load-profiles';
import { blockUser, getBlockedIds, unblockUser } from './blocks';

export function registerBlockRoutes(registerRoute: RegisterRoute, services: ServerServices): void {
  const { database } = services;
  registerRoute(blockRoutes.getBlockedUsers, async ({ userId }) => {
    const profiles = await loadProfiles(database, await getBlockedIds(database, userId));
    return { profiles: sortBy([...profiles.values()], [getProfileName]) };
  });
  registerRoute(blockRoutes.blockUser, async ({ userId, params }) => {
    await blockUser(database, userId, params.id);
    return {};
  });
  registerRoute(blockRoutes.unblockUser, async ({ userId, params }) => {
    await unblockUser(database, userId, params.id);
    return {};
  });
}
