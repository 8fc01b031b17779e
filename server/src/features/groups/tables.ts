interface GroupRow {
  id: string;
  ownerId: string;
  name: string;
  description: string;
  inviteCode: string;
  /** The idempotency key of the request that created the group. */
  requestId: string | null;
  createdAt: number;
}

export interface GroupMemberRow {
  groupId: string;
  userId: string;
  boatId: string | null;
  isPositionShared: boolean;
  /** When `boatId` or `isPositionShared` last changed. */
  sharedSince: number;
  joinedAt: number;
}

export interface GroupTables {
  groups: GroupRow;
  groupMembers: GroupMemberRow;
}
