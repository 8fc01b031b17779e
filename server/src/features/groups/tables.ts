interface GroupRow {
  id: string;
  ownerId: string;
  name: string;
  description: string;
  inviteCode: string;
  createdAt: number;
}

interface GroupMemberRow {
  groupId: string;
  userId: string;
  boatId: string | null;
  isPositionShared: boolean;
  joinedAt: number;
}

export interface GroupTables {
  groups: GroupRow;
  groupMembers: GroupMemberRow;
}
