import type { JSONColumnType } from 'kysely';
import type { UserSettings } from '@boat-logging/core/accounts/user';
import type { ErrorBody } from '@boat-logging/core/api/route';
import type { Boat, BoatDetails } from '@boat-logging/core/boats/boat';
import type { Cost, Weights } from '@boat-logging/core/costs/cost';
import type { LogEntry } from '@boat-logging/core/log-entries/log-entry';
import type { Invitation, Member } from '@boat-logging/core/members/member';
import type { Position } from '@boat-logging/core/positions/position';
import type { ShareLink } from '@boat-logging/core/sharing/share-link';
import type { EntityName } from '@boat-logging/core/sync/entities';
import type { Receipt } from '@boat-logging/core/sync/routes';
import type { Trip } from '@boat-logging/core/trips/trip';
import type { ChatTables } from '../features/chat/tables';
import type { FeedTables } from '../features/feed/tables';
import type { GroupTables } from '../features/groups/tables';
import type { ModerationTables } from '../features/moderation/tables';
import type { PushTables } from '../features/push/tables';
import type { RevocationTables } from '../features/revocations/revocation';
import type { QueuedMail } from '../features/mail-queue/queued-mail';

export interface UserRow extends Omit<UserSettings, 'nightlyEmail'> {
  id: string;
  email: string;
  emailConfirmedAt: number | null;
  /** Null if the account can sign in only with a one-time code. */
  passwordHash: string | null;
  suspendedAt: number | null;
  /** Null until the user chooses. */
  nightlyEmail: boolean | null;
  /** When the nightly and monthly emails were last turned on. Null while they are off. */
  reportsEnabledAt: number | null;
  createdAt: number;
}

interface SessionRow {
  id: string;
  userId: string;
  tokenHash: Buffer;
  previousTokenHash: Buffer | null;
  expiresAt: number;
}

export interface OneTimeCodeRow {
  email: string;
  /** An invitation's purpose ends with the id of its boat. */
  purpose: 'signIn' | 'confirmEmail' | 'deleteAccount' | `invitation:${string}`;
  codeHash: Buffer;
  attemptCount: number;
  expiresAt: number;
}

interface RateLimitCounterRow {
  keyHash: Buffer;
  attemptCount: number;
  expiresAt: number;
}

/** The latest change of one record in one scope. */
export interface ChangeRow {
  scopeId: string;
  entity: EntityName;
  entityId: string;
  version: number;
  isDeleted: boolean;
}

interface PushOutcomeRow {
  userId: string;
  entryId: string;
  /** Null if the entry was applied. */
  error: ErrorBody | null;
}

interface ReceiptRow extends Receipt {
  userId: string;
  name: string;
  scopeId: string;
  entityId: string;
  /** The fields that the entry set, and that a replay of an earlier one must not overwrite. */
  fieldNames: string[];
}

interface BoatTable extends Omit<Boat, 'ownerId' | 'shares'> {
  /** Written as JSON text, because pg encodes an array parameter as a PostgreSQL array. */
  shares: JSONColumnType<Weights | null, string | null | undefined, string | null>;
}

export interface MemberRow extends Omit<Member, 'displayName'> {
  role: 'owner' | 'coowner';
  /** The invitation that the member last accepted. Null if they only created the boat. */
  invitationId: string | null;
}

interface CostTable extends Omit<Cost, 'authorId' | 'weights'> {
  /** The author. */
  userId: string;
  weights: JSONColumnType<Weights>;
}

interface RecordingRow {
  id: string;
  userId: string;
  /** A deleted recording keeps its row, so that a re-sent chunk cannot recreate it. */
  isDeleted: boolean;
}

export interface ChunkRow {
  recordingId: string;
  index: number;
  firstPointAt: number;
  lastPointAt: number;
  data: Buffer;
}

interface TripRow extends Omit<Trip, 'ranges' | 'origin' | 'hasTimes'> {
  origin: NonNullable<Trip['origin']> | null;
  hasTimes: false | null;
}

interface TripRangeRow {
  tripId: string;
  index: number;
  recordingId: string;
  startsAt: number;
  endsAt: number;
}

export interface PhotoRow {
  id: string;
  /** Null once the owner's account is deleted. */
  userId: string | null;
  /** A deleted photo keeps its row, so that a late upload cannot restore its files. */
  status: 'pending' | 'stored' | 'deleted';
  referenceCount: number;
  /** The real time from which the photo is purged if `referenceCount` is 0. */
  expiresAt: number;
}

/** A trip that is waiting for its nightly mail, or is in the one that `mailId` names. */
export interface TripMailRow {
  tripId: string;
  userId: string;
  /** The local date of departure, as "2026-10-25". */
  date: string;
  /** The lower bound of `dueAt` in any time zone. */
  notBefore: number;
  dueAt: number;
  mailId: string | null;
}

export interface ShareLinkRow extends ShareLink {
  tripId: string | null;
  expiresAt: number | null;
  /** The due time for which an overdue alert was last attempted. */
  alertedDueAt: number | null;
  /** Describes the boat of a float plan after that boat is deleted. */
  boatSnapshot: BoatDetails;
}

export interface PositionOrigin {
  userId: string;
  boatId: string;
  /** The fix's time by the phone's clock, which also dates the start of a link. */
  reportedAt: number;
}

interface TrailPointRow extends PositionOrigin {
  timeBucket: number;
  t: number;
  lat: number;
  lon: number;
}

/** Names are snake case in PostgreSQL. Times are epoch milliseconds, taken from a `Clock`. */
export interface Tables
  extends ChatTables, FeedTables, GroupTables, ModerationTables, PushTables, RevocationTables {
  blocks: { blockerId: string; blockedId: string };
  users: UserRow;
  sessions: SessionRow;
  oneTimeCodes: OneTimeCodeRow;
  rateLimitCounters: RateLimitCounterRow;
  syncState: { epoch: string; restoredAt: number | null };
  scopes: { id: string; version: number };
  changes: ChangeRow;
  scopeRemovals: { userId: string; scopeId: string };
  pushOutcomes: PushOutcomeRow;
  receipts: ReceiptRow;
  boats: BoatTable;
  boatMembers: MemberRow;
  invitations: Invitation & {
    inviterId: string;
    /** The account that declined without having confirmed the address. */
    hiddenForId: string | null;
  };
  costs: CostTable;
  recordings: RecordingRow;
  chunks: ChunkRow;
  trips: TripRow;
  tripRanges: TripRangeRow;
  /** Includes the recordings that a trim cut off entirely, which an undo needs. */
  tripRecordings: { tripId: string; recordingId: string };
  photos: PhotoRow;
  logEntries: LogEntry & { boatId: string; photoId: string | null };
  queuedMails: QueuedMail;
  tripMails: TripMailRow;
  shareLinks: ShareLinkRow;
  positions: Position & PositionOrigin;
  trailPoints: TrailPointRow;
}
