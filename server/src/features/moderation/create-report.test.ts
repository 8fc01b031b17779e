import { expect, test } from 'vitest';
import { signUpAuthor, signUpFollowPair } from '../../../test/feed-client';
import { useTestServer } from '../../../test/use-test-server';
import { sendQueuedMails } from '../mail-queue/send-queued-mails';

const server = await useTestServer();

async function getOperatorMails(reporter) {
  await sendQueuedMails(server.services);
  return server.mailCatcher.messages.filter(
    ({ to, text }) =>
      to === server.services.settings.operatorEmail && text.includes(reporter.email),
  );
}

test.each([
  ['post', 'remove-post', ({ author }) => author.createPost()],
  [
    'message',
    'remove-message',
    async ({ author, reader }) => (await author.sendDirectMessage(reader)).id,
  ],
  ['user', 'suspend', ({ author }) => author.userId],
])(
  'a %s reported twice is mailed once, with the command %s',
  async (kind, command, createTarget) => {
    const { author, reader } = await signUpFollowPair(server);
    const id = await createTarget({ author, reader });

    await reader.sendReport(kind, id);
    await reader.sendReport(kind, id);

    expect(await getOperatorMails(reader)).toMatchObject([
      { text: expect.stringContaining(`npm run -s operator -- ${command} ${id}`) },
    ]);
  },
);

test('what the reporter cannot see cannot be reported', async () => {
  const { author, reader } = await signUpFollowPair(server);
  const stranger = await signUpAuthor(server);
  const postId = await author.createPost();
  const message = await author.sendDirectMessage(reader);
  await author.hideProfile();

  expect((await stranger.sendReport('post', postId)).status).toBe(404);
  expect((await stranger.sendReport('message', message.id)).status).toBe(404);
  expect((await stranger.sendReport('user', author.userId)).status).toBe(404);
});

test('a report keeps the text that its author then deletes', async () => {
  const { author, reader } = await signUpFollowPair(server);
  const id = await author.createPost({ body: 'Free diesel' });

  await reader.sendReport('post', id);
  await author.deletePost(id);

  expect((await getOperatorMails(reader))[0].text).toContain('Free diesel');
});

test('reported text is quoted, and is neither markup nor control characters', async () => {
  const { author, reader } = await signUpFollowPair(server);

  await reader.sendReport('post', await author.createPost({ body: '<b>Hi\nrun\u001b[2Jthis' }));

  const [{ text, html }] = await getOperatorMails(reader);
  expect(text).toContain('| <b>Hi\n| run [2Jthis');
  expect(html).toContain('&lt;b&gt;Hi');
});

test.each(['message', 'user'])(
  'a %s can be reported after the sender blocks the recipient',
  async (kind) => {
    const { author, reader } = await signUpFollowPair(server);
    const message = await author.sendDirectMessage(reader, 'Free diesel');
    await author.blockUser(reader);

    await reader.sendReport(kind, kind === 'message' ? message.id : author.userId);

    expect(await getOperatorMails(reader)).toMatchObject([
      { text: expect.stringContaining('Free diesel') },
    ]);
  },
);

test("a thread's sender is given only to its recipient", async () => {
  const { author, reader } = await signUpFollowPair(server);
  const stranger = await signUpAuthor(server);
  const path = `/threads/${(await author.sendDirectMessage(reader)).threadId}/sender`;
  await author.blockUser(reader);

  expect((await reader.request(path)).body).toEqual({ senderId: author.userId });
  expect((await stranger.request(path)).body).toEqual({ senderId: null });
});
