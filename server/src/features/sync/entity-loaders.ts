import type { Entities, EntityName } from '@boat-logging/core/sync/entities';
import type { Database } from '../../database/connect';
import { loadUsers } from '../accounts/users';
import { loadBoats } from '../boats/queries';
import { loadCosts } from '../costs/queries';
import { loadLogEntries } from '../log-entries/queries';
import { loadInvitations, loadMembers } from '../members/queries';
import { loadShareLinks } from '../sharing/queries';
import { loadTrips } from '../trips/queries';

type EntityLoaders = {
  [Name in EntityName]: (
    database: Database,
    ids: string[],
    viewerId: string,
  ) => Promise<Entities[Name][]>;
};

/** A loader receives at least one id. A record that it omits reaches the viewer as a tombstone. */
export const entityLoaders: EntityLoaders = {
  user: loadUsers,
  boat: loadBoats,
  trip: loadTrips,
  logEntry: loadLogEntries,
  shareLink: loadShareLinks,
  member: loadMembers,
  invitation: loadInvitations,
  cost: loadCosts,
};
