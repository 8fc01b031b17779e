import { Type, type Static, type TSchema } from 'typebox';
import { UserSettings } from '../accounts/user';
import { EmptyObject, StrictObject, StrictPartial, Timestamp, WithoutId } from '../api/primitives';
import { Boat, BoatEdit } from '../boats/boat';
import { Cost, CostDetails } from '../costs/cost';
import { LogEntry } from '../log-entries/log-entry';
import { ShareLink } from '../sharing/share-link';
import { Chunk, ExpectedTrips, Trip, TripDetails, TripTrack } from '../trips/trip';
import type { EntityName } from './entities';

interface MutationDefinition {
  /** The entity that the phone changes optimistically, or null if no replicated record changes. */
  entity: EntityName | null;
  operation: 'create' | 'update' | 'delete';
  fields: TSchema;
  /** Pushed ahead of the backlog, because it affects safety or who sees a position. */
  isUrgent?: true;
}

/** Every write that a phone can queue offline. */
export const mutations = {
  'user.update': {
    entity: 'user',
    operation: 'update',
    fields: StrictPartial(UserSettings),
    isUrgent: true,
  },
  'boat.create': { entity: 'boat', operation: 'create', fields: WithoutId(Boat) },
  'boat.update': { entity: 'boat', operation: 'update', fields: StrictPartial(BoatEdit) },
  'boat.delete': { entity: 'boat', operation: 'delete', fields: EmptyObject },
  // A recording belongs to its author's scope, so losing access to a boat never rejects points.
  'recording.appendChunk': {
    entity: null,
    operation: 'update',
    fields: StrictObject({ index: Chunk.properties.index, data: Chunk.properties.data }),
  },
  'recording.delete': { entity: null, operation: 'delete', fields: EmptyObject },
  'trip.create': {
    entity: 'trip',
    operation: 'create',
    fields: StrictObject({
      ...WithoutId(Trip).properties,
      expectedTrips: Type.Optional(ExpectedTrips),
    }),
  },
  'trip.update': { entity: 'trip', operation: 'update', fields: StrictPartial(TripDetails) },
  'trip.setTrack': {
    entity: 'trip',
    operation: 'update',
    fields: StrictObject({
      ...TripTrack.properties,
      ...StrictPartial(TripDetails).properties,
      expectedTrips: ExpectedTrips,
    }),
  },
  // Its scope is the boat that the trip leaves.
  'trip.move': {
    entity: 'trip',
    operation: 'update',
    fields: StrictObject({ boatId: Trip.properties.boatId }),
  },
  'trip.delete': {
    entity: 'trip',
    operation: 'delete',
    fields: StrictObject({ expectedTrips: Type.Optional(ExpectedTrips) }),
  },
  'logEntry.create': { entity: 'logEntry', operation: 'create', fields: WithoutId(LogEntry) },
  'logEntry.delete': { entity: 'logEntry', operation: 'delete', fields: EmptyObject },
  'shareLink.create': {
    entity: 'shareLink',
    operation: 'create',
    fields: WithoutId(ShareLink),
    isUrgent: true,
  },
  'shareLink.update': {
    entity: 'shareLink',
    operation: 'update',
    fields: StrictPartial(StrictObject({ dueAt: Timestamp, endedAt: Timestamp })),
    isUrgent: true,
  },
  'cost.create': { entity: 'cost', operation: 'create', fields: WithoutId(Cost) },
  'cost.update': { entity: 'cost', operation: 'update', fields: StrictPartial(CostDetails) },
  'cost.delete': { entity: 'cost', operation: 'delete', fields: EmptyObject },
} as const satisfies Record<string, MutationDefinition>;

export type MutationName = keyof typeof mutations;
export type MutationFields<Name extends MutationName> = Static<(typeof mutations)[Name]['fields']>;

export type Mutation<Name extends MutationName = MutationName> = {
  [N in Name]: { name: N; scopeId: string; entityId: string; fields: MutationFields<N> };
}[Name];
