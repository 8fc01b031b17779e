import { expect, test } from 'vitest';
import { runTasksAt, signUpSkipper } from '../../../test/skipper';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();

async function receiveMail() {
  const skipper = await signUpSkipper(server, '2026-06-05T12:00Z');
  await skipper.syncTrip('2026-06-10T09:00Z');
  await runTasksAt(server, '2026-06-10T20:00Z');
  const [mail] = skipper.getMails();
  return { skipper, mail, url: mail.headers['list-unsubscribe'].slice(1, -1) };
}

async function isSubscribed(skipper) {
  return (await skipper.pullRecord(skipper.userId)).nightlyEmail;
}

function createMultipartBody() {
  const form = new FormData();
  form.set('List-Unsubscribe', 'One-Click');
  return form;
}

test('a report has both one-click headers, and the same link in its text', async () => {
  const { mail, url } = await receiveMail();
  expect(url).toContain(`${server.url}/unsubscribe/`);
  expect(mail.headers['list-unsubscribe-post']).toBe('List-Unsubscribe=One-Click');
  expect(mail.text).toContain(url);
});

test.each([
  ['a URL-encoded', new URLSearchParams({ 'List-Unsubscribe': 'One-Click' })],
  ['a multipart', createMultipartBody()],
  ['no', undefined],
])("a POST with %s body turns the phone's setting off", async (_description, body) => {
  const { skipper, url } = await receiveMail();
  const page = await skipper.pullPage();
  expect((await fetch(url, { method: 'POST', body })).status).toBe(200);
  expect((await skipper.pullPage(page)).changes).toMatchObject([{ data: { nightlyEmail: false } }]);
});

test('a GET shows a form and changes nothing', async () => {
  const { skipper, url } = await receiveMail();
  expect(await (await fetch(url)).text()).toContain('<form');
  expect(await isSubscribed(skipper)).toBe(true);
});

test("one user's token does not unsubscribe another", async () => {
  const { skipper, url } = await receiveMail();
  const otherSkipper = await signUpSkipper(server, '2026-06-05T12:00Z');
  const forgedUrl = url.replace(skipper.userId, otherSkipper.userId);
  expect((await fetch(forgedUrl, { method: 'POST' })).status).toBe(404);
  expect(await isSubscribed(otherSkipper)).toBe(true);
});

test('a truncated link is not found', async () => {
  const { url } = await receiveMail();
  expect((await fetch(url.slice(0, -5))).status).toBe(404);
});

test('the token stays out of the log', async () => {
  const { url } = await receiveMail();
  await fetch(url);
  await fetch(url, { method: 'POST' });
  const log = server.logLines.join('');
  expect(log).toContain('/unsubscribe/:token');
  expect(log).not.toContain(url.split('.').at(-1));
});
