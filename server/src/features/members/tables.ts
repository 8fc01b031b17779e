import type { Invitation, Member } from '@boat-logging/core/members/member';

export interface MemberRow extends Omit<Member, 'displayName'> {
  role: 'owner' | 'coowner';
  /** The invitation that the member last accepted. Null if they only created the boat. */
  invitationId: string | null;
}

interface InvitationRow extends Invitation {
  inviterId: string;
  /** The account that declined without having confirmed the address. */
  hiddenForId: string | null;
}

export interface MemberTables {
  boatMembers: MemberRow;
  invitations: InvitationRow;
}
