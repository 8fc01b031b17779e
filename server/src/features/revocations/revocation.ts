import type { ServerServices } from '../../services';

interface BoatMemberKey {
  boatId: string;
  userId: string;
}

export interface GroupMemberKey {
  groupId: string;
  userId: string;
}

/** For each kind, the ids that its trigger passes to `insert_revocation`. */
interface RevocationTargets {
  accountDeleted: { id: string };
  accountSuspended: { id: string };
  passwordReplaced: { id: string };
  profileHidden: { id: string };
  reportsDisabled: { id: string };
  sessionEnded: { id: string };
  boatLeft: BoatMemberKey;
  boatTransferred: BoatMemberKey;
  invitationDeleted: { id: string };
  userBlocked: { blockerId: string; blockedId: string };
  groupCodeReplaced: { id: string };
  groupLeft: GroupMemberKey;
  groupBoatHidden: GroupMemberKey;
  groupPositionHidden: GroupMemberKey;
  messageDeleted: { id: string };
  postDeleted: { id: string };
  postRestricted: { id: string; groupId: string };
}

export type RevocationKind = keyof RevocationTargets;

/** A withdrawal of access, which the restore of an earlier backup must not undo. */
export interface Revocation<Kind extends RevocationKind = RevocationKind> {
  id: string;
  kind: Kind;
  target: RevocationTargets[Kind];
  /** Epoch microseconds on the database's clock. */
  createdAtUs: number;
}

export const MICROSECONDS_PER_MS = 1000;

/**
 * A handler is idempotent, and does nothing if the backup lacks its target. It needs no locks,
 * because no server process runs during a restore.
 */
export type RevocationHandlers = {
  [Kind in RevocationKind]: (
    services: Pick<ServerServices, 'database' | 'clock'>,
    target: RevocationTargets[Kind],
    revokedAt: number,
  ) => Promise<void>;
};
