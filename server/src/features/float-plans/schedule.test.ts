import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { DAY_MS } from '@boat-logging/core/time/durations';
import { generateEmail } from '../../../test/api-client';
import { buildEntry, buildUserUpdate } from '../../../test/entries';
import {
  buildLinkUpdate,
  getShare,
  LIVE_OPTIONS,
  signUpSharer,
} from '../../../test/sharing-client';
import { runTasksAt, setTime, signUpSkipper } from '../../../test/skipper';
import { createInterceptedMailer, createRejectingMailer } from '../../../test/smtp-faults';
import { useTestServer } from '../../../test/use-test-server';
import { connectDatabase } from '../../database/connect';
import { enqueueNightlyMails } from '../reports/nightly-schedule';
import { FLOAT_PLAN_NOTICES_PER_DAY } from './schedule';

const DEPARTURE = 'Float plan for Curlew: due back 16:00 BST, Sat 5 Jun 2027';
const OVERDUE = 'Overdue: Curlew has not checked in';
const ALL_CLEAR = 'All clear: Curlew has checked in';

const server = await useTestServer();
let skipper;
let contactEmail;

const toIsoTime = (time) => `2027-06-05T${time}:00+01:00`;
const parseTime = (time) => Date.parse(toIsoTime(time));
const runTasks = (time, overrides?) => runTasksAt(server, toIsoTime(time), overrides);
const getMails = () => server.mailCatcher.messages.filter(({ to }) => to === contactEmail);
const getSubjects = () => getMails().map(({ subject }) => subject);
const extendPlan = (plan, time) =>
  skipper.applyEntries(buildLinkUpdate(plan, { dueAt: parseTime(time) }));

/** Made at 10:00 and due at 16:00, with 60 min of grace. */
function buildPlan(fields = {}) {
  return skipper.buildLink(
    {
      kind: 'floatPlan',
      graceMinutes: 60,
      contactEmail,
      peopleAboard: 3,
      plan: 'Newtown Creek and back',
      ...LIVE_OPTIONS,
    },
    { createdAt: parseTime('10:00'), dueAt: parseTime('16:00'), ...fields },
  );
}

async function armPlan() {
  const plan = buildPlan();
  await skipper.applyEntries(plan);
  await runTasks('10:01');
  return plan;
}

beforeEach(async () => {
  await server.services.database.deleteFrom('queuedMails').execute();
  setTime(server, toIsoTime('10:00'));
  contactEmail = generateEmail();
  skipper = await signUpSharer(server);
  await skipper.applyEntries(
    buildUserUpdate(skipper.userId, { timezone: 'Europe/London', displayName: 'Ann' }),
  );
});

test('due 16:00, silent from 15:00, in at 17:20: one alert at 17:00, then an all-clear', async () => {
  const plan = await armPlan();
  setTime(server, toIsoTime('15:00'));
  await skipper.publishPosition();

  await runTasks('16:59');
  expect(getSubjects()).toEqual([DEPARTURE]);

  await runTasks('17:00');
  expect(getMails()[1].text).toContain("Position: 50°46.500'N 001°18.000'W\nTime: 15:00 BST");

  await runTasks('17:20');
  await skipper.endLink(plan);
  await runTasks('17:21');
  await runTasks('23:00');
  expect(getSubjects()).toEqual([DEPARTURE, OVERDUE, ALL_CLEAR]);
  expect(getMails()[2].text).toContain('Ann checked in at 17:20 BST');
});

test('the departure mail has the boat, people aboard, plan, link and what to do', async () => {
  const plan = await armPlan();
  const watchUrl = `${server.url}/w/${plan.fields.token}`;
  for (const expected of ['Sail · 9.75 m', '3 people', 'Newtown Creek', watchUrl, 'coastguard']) {
    expect(getMails()[0].text).toContain(expected);
  }
});

test("the watcher sees the plan, without the contact's address", async () => {
  const { body } = await getShare(server, await armPlan());
  expect(body.floatPlan).toEqual({
    dueAt: parseTime('16:00'),
    alertAt: parseTime('17:00'),
    peopleAboard: 3,
    plan: 'Newtown Creek and back',
  });
});

test('a check-in within the grace period sends nothing more', async () => {
  const plan = await armPlan();
  await runTasks('16:50');
  await skipper.endLink(plan);
  await runTasks('18:00');
  expect(getSubjects()).toEqual([DEPARTURE]);
});

test('an extension moves the alert', async () => {
  await extendPlan(await armPlan(), '18:00');
  await runTasks('18:59');
  expect(getSubjects()).toEqual([DEPARTURE]);
  await runTasks('19:00');
  expect(getSubjects()).toEqual([DEPARTURE, OVERDUE]);
});

test('an extension after an alert tells the contact and re-arms the plan', async () => {
  const plan = await armPlan();
  await runTasks('17:00');
  await extendPlan(plan, '18:00');
  await runTasks('17:01');
  await runTasks('19:00');
  const extension = 'New due time for Curlew: 18:00 BST, Sat 5 Jun 2027';
  expect(getSubjects()).toEqual([DEPARTURE, OVERDUE, extension, OVERDUE]);
});

test('a plan armed and closed offline sends nothing, even if a job runs between its pushes', async () => {
  const plan = buildPlan();
  setTime(server, toIsoTime('20:00'));
  await skipper.applyEntries(plan);
  await runTasks('20:02');
  await skipper.applyEntries(buildLinkUpdate(plan, { endedAt: parseTime('15:30') }));
  await runTasks('21:00');
  expect(getSubjects()).toEqual([]);
});

test('a plan that syncs late without a check-in raises the alert', async () => {
  setTime(server, toIsoTime('20:00'));
  await skipper.applyEntries(buildPlan());
  await runTasks('20:07');
  expect(getMails().find(({ subject }) => subject === OVERDUE).text).toContain('sent no position');
});

test('deleting the boat does not disarm the plan', async () => {
  await armPlan();
  await skipper.applyEntries(buildEntry('boat.delete', skipper.boat));
  await runTasks('17:00');
  expect(getSubjects()).toEqual([DEPARTURE, OVERDUE]);
});

test("the watcher still sees a plan's boat after it is deleted", async () => {
  const plan = await armPlan();
  await skipper.applyEntries(buildEntry('boat.delete', skipper.boat));
  const { body } = await getShare(server, plan);
  expect(body.boat).toEqual({ name: 'Curlew', type: 'sail', lengthM: 9.75 });
});

test('the end of a trip is not a check-in', async () => {
  await armPlan();
  await skipper.createTrip(skipper.boat);
  await runTasks('17:00');
  expect(getSubjects()).toEqual([DEPARTURE, OVERDUE]);
});

test('two servers send one alert', async () => {
  const database = connectDatabase(server.services.settings.databaseUrl, server.services.logger);
  onTestFinished(() => database.destroy());
  await armPlan();
  await Promise.all([runTasks('17:00'), runTasks('17:00', { database })]);
  expect(getSubjects()).toEqual([DEPARTURE, OVERDUE]);
});

test('an alert is retried until it is accepted', async () => {
  await armPlan();
  const { mailer, rejectedMails } = await createRejectingMailer(550);
  for (let hour = 17; hour < 23; hour++) await runTasks(`${hour}:00`, { mailer });
  await runTasks('23:00');
  expect(rejectedMails).toHaveLength(6);
  expect(getSubjects()).toEqual([DEPARTURE, OVERDUE]);
});

test('an all-clear does not overtake an alert that is being sent', async () => {
  const plan = await armPlan();
  let subjectsDuringSend;
  const mailer = await createInterceptedMailer(async () => {
    await skipper.endLink(plan);
    await runTasks('17:01');
    subjectsDuringSend = getSubjects();
  });
  await runTasks('17:00', { mailer });
  await runTasks('17:05');
  expect(subjectsDuringSend).toEqual([DEPARTURE]);
  expect(getSubjects()).toEqual([DEPARTURE, ALL_CLEAR]);
});

test('an alert goes ahead of the nightly emails', async () => {
  await extendPlan(await armPlan(), '20:05');
  for (let count = 0; count < 8; count++) {
    const subscriber = await signUpSkipper(server, toIsoTime('11:00'));
    await subscriber.syncTrip(toIsoTime('12:00'));
  }
  setTime(server, toIsoTime('21:00'));
  await enqueueNightlyMails(server.services);
  const earlierMailCount = server.mailCatcher.messages.length;
  await runTasks('21:05');
  const subjects = server.mailCatcher.messages
    .slice(earlierMailCount)
    .map(({ subject }) => subject);
  expect(subjects).toHaveLength(9);
  // Four mails are sent at a time, so the last one in the queue cannot be among the first five.
  expect(subjects.slice(0, 5)).toContain(OVERDUE);
});

test('past the daily limit a new plan is refused, and the armed ones still raise alerts', async () => {
  await skipper.applyEntries(
    ...Array.from({ length: FLOAT_PLAN_NOTICES_PER_DAY }, () => buildPlan()),
  );
  expect(await skipper.pushEntries(buildPlan())).toMatchObject([
    { error: { code: 'rate_limited' } },
  ]);
  await runTasks('17:00');
  expect(getSubjects().filter((subject) => subject === OVERDUE)).toHaveLength(
    FLOAT_PLAN_NOTICES_PER_DAY,
  );
});

test.each([
  ['missing', null],
  ['a year away', parseTime('16:00') + 365 * DAY_MS],
])('a due time that is %s is refused', async (_description, dueAt) => {
  const [{ error }] = await skipper.pushEntries(buildPlan({ dueAt }));
  expect(error.fields).toHaveProperty('dueAt');
});

test("markup in a boat's name is text in every mail", async () => {
  const name = '<img src=x onerror=alert(1)>';
  await skipper.applyEntries(buildEntry('boat.update', skipper.boat, { name }));
  const plan = await armPlan();
  await runTasks('17:00');
  await extendPlan(plan, '18:00');
  await runTasks('17:01');
  await skipper.endLink(plan);
  await runTasks('17:02');
  expect(getMails()).toHaveLength(4);
  for (const { html } of getMails()) {
    expect(html).toContain('&lt;img src=x');
    expect(html).not.toContain('<img');
  }
});

test("a contact address that is refused is reported to the skipper's phones", async () => {
  contactEmail = 'mistyped@example.invalid';

  const plan = await armPlan();

  const link = await skipper.pullRecord(plan.entityId);
  expect(link.options.isContactRefused).toBe(true);
});

test('a mail that is accepted later clears the refusal', async () => {
  contactEmail = 'restored@example.invalid';
  const plan = await armPlan();

  await runTasks('17:00', { mailer: { sendMail: async () => {} } });

  const link = await skipper.pullRecord(plan.entityId);
  expect(link.options.isContactRefused).toBe(false);
});
