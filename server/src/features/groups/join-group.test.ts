import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { countStatuses, runConcurrently } from '../../../test/api-client';
import { signUpBoater } from '../../../test/boater';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();

async function setUpGroup() {
  const [owner, guest] = await runConcurrently(2, () => signUpBoater(server));
  return { owner, guest, group: await owner.createGroup() };
}

test('a new group has its creator as owner and a code of 8 unambiguous characters', async () => {
  const { owner } = await setUpGroup();
  expect(await owner.getGroups()).toMatchObject([
    {
      ownerId: owner.userId,
      memberCount: 1,
      inviteCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
    },
  ]);
});

test('a repeated request creates one group', async () => {
  const owner = await signUpBoater(server);
  const requestId = randomUUID();
  await runConcurrently(3, () => owner.createGroup({ requestId }));
  expect(await owner.getGroups()).toHaveLength(1);
});

test('a code typed in lower case with spaces and a hyphen joins the group', async () => {
  const { guest, group } = await setUpGroup();
  const code = group.inviteCode.toLowerCase();
  const response = await guest.joinGroup(` ${code.slice(0, 4)} - ${code.slice(4)} `);
  expect(response.body).toMatchObject({ id: group.id, memberCount: 2 });
});

test('a user has 10 wrong guesses, and then not even the right code works', async () => {
  const { guest, group } = await setUpGroup();
  const responses = await runConcurrently(12, () => guest.joinGroup('22222222'));
  expect(countStatuses(responses)).toEqual({ 400: 10, 429: 2 });
  expect((await guest.joinGroup(group.inviteCode)).status).toBe(429);
});

test('a renewed code replaces the old one', async () => {
  const { owner, guest, group } = await setUpGroup();
  const { inviteCode } = (await owner.renewCode(group)).body;
  expect((await guest.joinGroup(group.inviteCode)).body.fields).toHaveProperty('code');
  expect((await guest.joinGroup(inviteCode)).status).toBe(200);
});

test("nobody joins with someone else's boat", async () => {
  const { owner, guest, group } = await setUpGroup();
  const response = await guest.joinGroup(group.inviteCode, { boatId: owner.boat.entityId });
  expect(response.body.fields).toEqual({ boatId: 'Choose one of your boats' });
});

test('the members get one push when someone joins, even if the request is repeated', async () => {
  const { owner, guest, group } = await setUpGroup();
  const getToken = ({ userId }) => `ExponentPushToken[${userId}]`;
  for (const user of [owner, guest])
    await user.request('/push-token', { token: getToken(user) }, 'PUT');
  await runConcurrently(2, () => guest.joinGroup(group.inviteCode));

  const queuedPushes = server.services.database.selectFrom('queuedPushes').select('id');
  await expect.poll(() => queuedPushes.execute(), { timeout: 10_000 }).toEqual([]);
  expect(server.pushService.pushes).toMatchObject([
    {
      to: getToken(owner),
      title: 'Solent Rally',
      body: 'Skipper of Curlew joined the group',
      data: { path: `/groups/${group.id}` },
    },
  ]);
});
