import type { Invitation, Member } from '@boat-logging/core/members/member';
import type { ReceivedInvitation } from '@boat-logging/core/members/routes';
import type { Database } from '../../database/connect';

function selectMembers(database: Database) {
  return database
    .selectFrom('boatMembers')
    .innerJoin('users', 'users.id', 'boatMembers.userId')
    .select(['boatMembers.id', 'boatId', 'userId', 'displayName', 'joinedAt', 'leftAt']);
}

export function loadMembers(database: Database, ids: string[]): Promise<Member[]> {
  return selectMembers(database).where('boatMembers.id', 'in', ids).execute();
}

/** Present and former members, in joining order. */
export function getBoatMembers(database: Database, boatId: string): Promise<Member[]> {
  return selectMembers(database).where('boatId', '=', boatId).orderBy('joinedAt').execute();
}

/** The present member, other than `userId`, who joined first. */
export async function findSuccessor(database: Database, boatId: string, userId: string) {
  const members = await getBoatMembers(database, boatId);
  return members.find((member) => member.leftAt === null && member.userId !== userId);
}

export function findMembership(database: Database, boatId: string, userId: string) {
  return database
    .selectFrom('boatMembers')
    .selectAll()
    .where((eb) => eb.and({ boatId, userId }))
    .executeTakeFirst();
}

/** The user's present and former memberships, in the lock order of their boats. */
export function getMemberships(database: Database, userId: string) {
  return database
    .selectFrom('boatMembers')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('boatId')
    .execute();
}

function selectInvitations(database: Database) {
  return database.selectFrom('invitations').select(['id', 'boatId', 'email', 'createdAt']);
}

export function loadInvitations(database: Database, ids: string[]): Promise<Invitation[]> {
  return selectInvitations(database).where('id', 'in', ids).execute();
}

export function findInvitation(database: Database, id: string): Promise<Invitation | undefined> {
  return selectInvitations(database).where('id', '=', id).executeTakeFirst();
}

/** A hidden invitation returns once the address is confirmed: the account may have a new holder. */
export function getReceivedInvitations(
  database: Database,
  userId: string,
): Promise<ReceivedInvitation[]> {
  return database
    .selectFrom('invitations')
    .innerJoin('users as invitee', 'invitee.email', 'invitations.email')
    .innerJoin('users as inviter', 'inviter.id', 'invitations.inviterId')
    .innerJoin('boats', 'boats.id', 'invitations.boatId')
    .select(['invitations.id', 'boats.name as boatName', 'boats.type as boatType'])
    .select('inviter.displayName as inviterName')
    .where('invitee.id', '=', userId)
    .where((eb) =>
      eb('hiddenForId', 'is distinct from', userId).or('invitee.emailConfirmedAt', 'is not', null),
    )
    .orderBy('invitations.createdAt')
    .execute();
}
