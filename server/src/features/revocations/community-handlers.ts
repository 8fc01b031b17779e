import type { Membership } from '@boat-logging/core/groups/group';
import type { Database } from '../../database/connect';
import { loadUsers } from '../accounts/users';
import { blockUser } from '../blocks/blocks';
import { eraseMessage } from '../chat/change-message';
import { loadMessage } from '../chat/queries';
import { erasePost, lockPost } from '../feed/post-rows';
import { replaceInviteCode } from '../groups/invite-codes';
import { deleteGroupMember } from '../groups/memberships';
import type { GroupMemberKey, RevocationHandlers } from './revocation';

async function updateGroupMember(
  database: Database,
  { groupId, userId }: GroupMemberKey,
  values: Partial<Membership>,
): Promise<void> {
  await database
    .updateTable('groupMembers')
    .set(values)
    .where((eb) => eb.and({ groupId, userId }))
    .execute();
}

export const communityHandlers = {
  async userBlocked({ database }, { blockerId, blockedId }) {
    const users = await loadUsers(database, [blockerId, blockedId]);
    if (users.length === 2) await blockUser(database, blockerId, blockedId);
  },

  groupCodeReplaced: ({ database }, { id }) =>
    database.transaction().execute((transaction) => replaceInviteCode(transaction, id)),

  async groupLeft({ database }, { groupId, userId }) {
    await database
      .transaction()
      .execute((transaction) => deleteGroupMember(transaction, groupId, userId));
  },

  groupBoatHidden: ({ database }, key) => updateGroupMember(database, key, { boatId: null }),

  groupPositionHidden: ({ database }, key) =>
    updateGroupMember(database, key, { isPositionShared: false }),

  async messageDeleted({ database }, { id }) {
    const message = await loadMessage(database, id);
    if (message) await eraseMessage(database, message);
  },

  postDeleted: ({ database }, { id }) =>
    database.transaction().execute(async (transaction) => {
      const post = await lockPost(transaction, id);
      if (post) await erasePost(transaction, post);
    }),

  async postRestricted({ database }, { id, groupId }) {
    await database.updateTable('posts').set({ groupId }).where('id', '=', id).execute();
  },
} satisfies Partial<RevocationHandlers>;
