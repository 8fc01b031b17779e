import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { PASSWORD, sendRequest } from '../../test/api-client';
import { signUpAuthor } from '../../test/feed-client';
import { POSITION } from '../../test/sharing-client';
import { countBlockedQueries } from '../../test/table-lock';
import { useTestServer } from '../../test/use-test-server';
import { eraseUser } from '../features/account-deletion/delete-user';
import { getUserRow } from '../features/accounts/users';
import { storePosition } from '../features/positions/store-position';

const server = await useTestServer();
const { database, clock } = server.services;
const user = await signUpAuthor(server);

/** Commits the deletion of `userId` once `startOperation` is waiting for one of its locks. */
async function runDuringDeletion({ userId }, startOperation) {
  const userRow = await getUserRow(database, userId);
  let operation;
  await database.transaction().execute(async (transaction) => {
    await eraseUser(transaction, { ...userRow, isEmailOwner: true }, clock.now());
    operation = startOperation();
    await vi.waitUntil(() => countBlockedQueries(database), { timeout: 15_000 });
  });
  return operation;
}

const REQUESTS = {
  'a message to': (_peer, { threadId }) =>
    user.request(`/threads/${threadId}/messages`, {
      id: randomUUID(),
      kind: 'text',
      body: 'Ahoy',
      position: null,
    }),
  'an edit of a message to': (_peer, { id }) =>
    user.request(`/messages/${id}`, { body: 'Ahoy' }, 'PATCH'),
  'a follow of': (peer) => user.followUser(peer),
  'a block of': (peer) => user.request(`/blocks/${peer.userId}`, {}, 'PUT'),
  'a report of': (peer) => user.sendReport('user', peer.userId),
  'a post by': (peer) => peer.savePost(randomUUID()),
  'a sign-in of': ({ email }) => sendRequest(server, '/auth/login', { email, password: PASSWORD }),
};

test.each(Object.entries(REQUESTS))(
  '%s a user who is being deleted is refused',
  async (_description, startRequest) => {
    const peer = await signUpAuthor(server);
    const message = await user.sendDirectMessage(peer);
    const { body } = await runDuringDeletion(peer, () => startRequest(peer, message));
    expect(body).toMatchObject({ statusCode: 409, message: 'This is no longer available' });
  },
);

test('a position is stored although its batch has one of a user who is being deleted', async () => {
  const [deletedUser, keptUser] = await Promise.all([signUpAuthor(server), signUpAuthor(server)]);
  const times = { updatedAt: clock.now(), reportedAt: clock.now(), receivedAt: clock.now() };
  const uploadPosition = ({ userId, boat }) =>
    storePosition(database, { ...POSITION, ...times, userId, boatId: boat.entityId });

  await runDuringDeletion(deletedUser, () =>
    Promise.all([deletedUser, keptUser].map(uploadPosition)),
  );

  expect(await user.findNearby(POSITION)).toMatchObject([{ id: keptUser.userId }]);
});
