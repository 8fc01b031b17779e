import { beforeEach, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { setTime, signUpSkipper } from '../../../test/skipper';
import {
  createInterceptedMailer,
  createRejectingMailer,
  createUnreachableMailer,
} from '../../../test/smtp-faults';
import { useTestServer } from '../../../test/use-test-server';
import { enqueueNightlyMails } from '../reports/nightly-schedule';
import { sendQueuedMails } from './send-queued-mails';

const server = await useTestServer();
const { services } = server;

beforeEach(async () => {
  await services.database.deleteFrom('queuedMails').execute();
});

/** Returns the skipper that the mail is for. */
async function enqueueDueMail() {
  const skipper = await signUpSkipper(server, '2026-06-05T12:00Z');
  await skipper.syncTrip('2026-06-10T09:00Z');
  setTime(server, '2026-06-10T20:00Z');
  await enqueueNightlyMails(services);
  return skipper;
}

function getMailRow({ userId }) {
  return services.database
    .selectFrom('queuedMails')
    .selectAll()
    .where((eb) => eb.and({ userId, kind: 'nightlyReport' }))
    .executeTakeFirst();
}

async function sendHourly(runCount, mailer = services.mailer) {
  for (let index = 0; index < runCount; index++) {
    await sendQueuedMails({ ...services, mailer });
    services.clock.advance(HOUR_MS);
  }
}

test.each([451, 554])(
  'a mail rejected with %d is retried three times, then skipped',
  async (code) => {
    const skipper = await enqueueDueMail();
    const { mailer, rejectedMails } = await createRejectingMailer(code);
    await sendHourly(6, mailer);
    expect(rejectedMails).toHaveLength(4);
    expect(await getMailRow(skipper)).toMatchObject({ status: 'skipped' });
  },
);

test('a refused recipient counts as a rejection', async () => {
  const skipper = await enqueueDueMail();
  await skipper.request('/account/email', { email: 'skipper@example.invalid' });
  await sendHourly(6);
  expect(await getMailRow(skipper)).toMatchObject({ status: 'skipped', attemptCount: 4 });
});

test('a retry waits for its delay', async () => {
  const skipper = await enqueueDueMail();
  const { mailer } = await createRejectingMailer(451);
  await sendQueuedMails({ ...services, mailer });
  await sendQueuedMails(services);
  expect(skipper.getMails()).toHaveLength(0);
  services.clock.advance(5 * MINUTE_MS);
  await sendQueuedMails(services);
  expect(skipper.getMails()).toHaveLength(1);
});

test('a retry keeps the Message-ID', async () => {
  const skipper = await enqueueDueMail();
  const { mailer, rejectedMails } = await createRejectingMailer(451);
  await sendHourly(1, mailer);
  await sendHourly(2);
  expect(skipper.getMails()).toMatchObject([{ messageId: rejectedMails[0].messageId }]);
});

test.each([
  ['is unreachable', createUnreachableMailer],
  ['replies 421', async () => (await createRejectingMailer(421)).mailer],
])('an SMTP server that %s uses up no retries', async (_description, createMailer) => {
  const skipper = await enqueueDueMail();
  await sendHourly(6, await createMailer());
  await sendHourly(2);
  expect(skipper.getMails()).toHaveLength(1);
});

test('a slow mail does not delay the next one', async () => {
  const slowSkipper = await enqueueDueMail();
  const otherSkipper = await enqueueDueMail();
  const mailer = await createInterceptedMailer(async ({ to }) => {
    if (to !== slowSkipper.email) return;
    await expect
      .poll(() => getMailRow(otherSkipper), { timeout: 8000 })
      .toMatchObject({ status: 'sent' });
  });
  await sendQueuedMails({ ...services, mailer });
  expect(await getMailRow(slowSkipper)).toMatchObject({ status: 'sent' });
});

test('a mail that cannot be composed does not stop the next one', async () => {
  await enqueueDueMail();
  await services.database.updateTable('queuedMails').set({ payload: 'null' }).execute();
  const skipper = await enqueueDueMail();
  await sendQueuedMails(services);
  expect(skipper.getMails()).toHaveLength(1);
});

test("a crashed process's mail is sent once its lease expires", async () => {
  const skipper = await enqueueDueMail();
  await new Promise((onSendStarted) => {
    const sendMail = () => new Promise(() => onSendStarted());
    void sendQueuedMails({ ...services, mailer: { sendMail } });
  });
  await sendQueuedMails(services);
  expect(skipper.getMails()).toHaveLength(0);
  services.realClock.advance(10 * MINUTE_MS);
  await sendQueuedMails(services);
  expect(skipper.getMails()).toHaveLength(1);
});

test('no send starts after the shutdown signal', async () => {
  const skipper = await enqueueDueMail();
  await sendQueuedMails(services, AbortSignal.abort());
  expect(await getMailRow(skipper)).toMatchObject({ status: 'pending', attemptCount: 0 });
});
