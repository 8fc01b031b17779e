import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { accountRoutes } from '@boat-logging/core/accounts/routes';
import { CLOSE_CODES } from '@boat-logging/core/realtime/protocol';
import { PASSWORD, requestSignInCode, sendRequest } from '../test/api-client';
import { signUpAuthor, signUpFollowPair, createGroupOf } from '../test/feed-client';
import { connectSocket } from '../test/socket-client';
import { useTestServer } from '../test/use-test-server';
import { runOperatorCommand } from './operator-command';

const server = await useTestServer();
const runCommand = (...args) => runOperatorCommand(server.services, args);
const signIn = ({ email }) => sendRequest(server, '/auth/login', { email, password: PASSWORD });

test.each(['remove-post', 'suspend', 'dismiss'])(
  'a listed %s command closes its report',
  async (name) => {
    const { author, reader } = await signUpFollowPair(server);
    await reader.sendReport('post', await author.createPost());
    const [, id] = new RegExp(`-- ${name} (\\S+)`).exec(await runCommand('reports'));

    await runCommand(name, id);

    expect(await runCommand('reports')).toBe('No open reports');
  },
);

test('a removed post leaves the feed', async () => {
  const { author, reader } = await signUpFollowPair(server);

  await runCommand('remove-post', await author.createPost());

  expect(await reader.getFeedIds()).toEqual([]);
});

test.each([
  ['remove-message', (message) => message.id],
  ['suspend', (message) => message.sender.id],
])('%s deletes the message from an open chat', async (name, getId) => {
  const { author, reader } = await signUpFollowPair(server);
  const message = await author.sendDirectMessage(reader);
  const socket = await connectSocket(server, reader);
  const channel = `thread:${message.threadId}`;
  await socket.subscribe(channel);

  await runCommand(name, getId(message));

  await expect
    .poll(() => socket.getEvents(channel).at(-1), { timeout: 10_000 })
    .toMatchObject({ message: { id: message.id, isDeleted: true, body: '' } });
});

test("a suspension ends the user's sessions and sockets", async () => {
  const user = await signUpAuthor(server);
  const socket = await connectSocket(server, user);

  await runCommand('suspend', user.userId);

  expect(await socket.waitForClose()).toBe(CLOSE_CODES.unauthorized);
  expect(await user.isAuthenticated()).toBe(false);
});

test('a suspended user can sign in with neither a password nor a code', async () => {
  const { userId, email } = await signUpAuthor(server);
  const code = await requestSignInCode(server, email);

  await runCommand('suspend', userId);

  const expected = { status: 403, body: { code: 'account_suspended' } };
  expect(await signIn({ email })).toMatchObject(expected);
  expect(
    await sendRequest(server, accountRoutes.signInWithCode.url, { email, code }),
  ).toMatchObject(expected);
});

test('a reinstated user can sign in, and their posts return', async () => {
  const { author, reader } = await signUpFollowPair(server);
  const group = await createGroupOf(reader, author);
  const postId = await author.createPost({ groupId: group.id });
  await runCommand('suspend', author.userId);

  await runCommand('reinstate', author.userId);

  expect((await signIn(author)).status).toBe(200);
  expect(await reader.getFeedIds()).toEqual([postId]);
});

test.each([
  ['no command', [], /^Usage/],
  ['no id', ['suspend'], /^Usage/],
  ['a malformed id', ['suspend', 'ada'], /must be a lowercase UUID/],
  ['an unknown user', ['suspend', randomUUID()], /^No user has the id/],
  ['an unknown post', ['remove-post', randomUUID()], /^No post has the id/],
])('%s is refused with an explanation', async (_name, args, expectedMessage) => {
  await expect(runCommand(...args)).rejects.toThrow(expectedMessage);
});
