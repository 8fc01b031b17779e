import type { User } from '../accounts/user';
import type { Boat } from '../boats/boat';
import type { Cost } from '../costs/cost';
import type { LogEntry } from '../log-entries/log-entry';
import type { Invitation, Member } from '../members/member';
import type { ShareLink } from '../sharing/share-link';
import type { Trip } from '../trips/trip';

/** The records that a pull replicates. A scope's id is the id of its user or its boat. */
export interface Entities {
  user: User;
  boat: Boat;
  trip: Trip;
  logEntry: LogEntry;
  shareLink: ShareLink;
  member: Member;
  invitation: Invitation;
  cost: Cost;
}

export type EntityName = keyof Entities;
