import { beforeEach, describe, expect, test } from 'vitest';
import { generateEmail, requestSignInCode, sendRequest, signUp } from '../../../test/api-client';
import { getShare, LIVE_OPTIONS, signUpSharer } from '../../../test/sharing-client';
import { runTasksAt, setTime, signUpSkipper } from '../../../test/skipper';
import { useTestServer } from '../../../test/use-test-server';
import { runOperatorCommand } from '../../operator-command';

const server = await useTestServer();
const START_TIME = '2026-06-10T08:00Z';
const CANCELLATION = 'The float plan for Curlew has stopped';

function recoverAt(isoTime) {
  setTime(server, isoTime);
  return runOperatorCommand(server.services, ['recover-from-backup']);
}

function getSubjects(email) {
  return server.mailCatcher.messages.filter(({ to }) => to === email).map((mail) => mail.subject);
}

beforeEach(() => setTime(server, START_TIME));

test('recovery starts a new epoch', async () => {
  const client = await signUp(server);
  const { epoch } = await client.pullPage();
  await recoverAt(START_TIME);
  expect((await client.request('/sync/push', { epoch, entries: [] })).status).toBe(409);
});

test('a link that is open in the backup ends', async () => {
  const link = await (await signUpSharer(server)).createLink();
  await recoverAt(START_TIME);
  expect((await getShare(server, link)).status).toBe(410);
});

test('a code that is unused in the backup is refused', async () => {
  const email = generateEmail();
  const code = await requestSignInCode(server, email);
  await recoverAt(START_TIME);
  const response = await sendRequest(server, '/auth/otp/verify', { email, code });
  expect(response.body.fields).toHaveProperty('code');
});

describe('a float plan', () => {
  async function armPlan() {
    const skipper = await signUpSharer(server);
    const contactEmail = generateEmail();
    const plan = await skipper.createLink(
      {
        kind: 'floatPlan',
        graceMinutes: 60,
        contactEmail,
        peopleAboard: 2,
        plan: 'Newtown',
        ...LIVE_OPTIONS,
      },
      { dueAt: Date.parse('2026-06-10T16:00Z') },
    );
    return { skipper, contactEmail, plan };
  }

  test.each(['2026-06-10T12:00Z', '2026-06-11T12:00Z'])(
    'recovered at %s sends its contact a cancellation and no alert',
    async (isoTime) => {
      const { contactEmail } = await armPlan();
      await recoverAt(isoTime);
      await runTasksAt(server, '2026-06-11T12:01Z');
      expect(getSubjects(contactEmail)).toEqual([CANCELLATION]);
    },
  );

  test('sends its skipper one cancellation, even if recovery runs twice', async () => {
    const { skipper } = await armPlan();
    await recoverAt('2026-06-10T12:00Z');
    await recoverAt('2026-06-10T12:01Z');
    await runTasksAt(server, '2026-06-10T12:02Z');
    expect(getSubjects(skipper.email)).toEqual([CANCELLATION]);
  });

  test('keeps its queued all-clear', async () => {
    const { skipper, contactEmail, plan } = await armPlan();
    await runTasksAt(server, '2026-06-10T17:01Z');
    await skipper.endLink(plan);
    await recoverAt('2026-06-10T18:00Z');
    await runTasksAt(server, '2026-06-10T18:01Z');
    expect(getSubjects(contactEmail).at(-1)).toBe('All clear: Curlew has checked in');
  });
});

describe('reports', () => {
  test('that were due before the recovery are not sent from the backup', async () => {
    const skipper = await signUpSkipper(server, START_TIME);
    await skipper.syncTrip('2026-06-10T09:00Z');
    await recoverAt('2026-07-02T09:00Z');
    await runTasksAt(server, '2026-07-02T10:00Z');
    expect(skipper.getMails()).toEqual([]);
  });

  test('are not repeated for a trip that a phone resends', async () => {
    const skipper = await signUpSkipper(server, START_TIME);
    await recoverAt('2026-07-02T09:00Z');
    await skipper.syncTrip('2026-06-10T09:00Z', '2026-07-02T09:30Z');
    await runTasksAt(server, '2026-07-02T10:00Z');
    expect(skipper.getMails()).toEqual([]);
  });

  test('that are due after the recovery are sent', async () => {
    const skipper = await signUpSkipper(server, START_TIME);
    await skipper.syncTrip('2026-06-10T09:00Z');
    await recoverAt('2026-06-10T12:00Z');
    await runTasksAt(server, '2026-07-02T10:00Z');
    expect(skipper.getMails()).toHaveLength(2);
  });

  test('include a trip that was under way during a late recovery', async () => {
    const skipper = await signUpSkipper(server, START_TIME);
    await recoverAt('2026-06-10T21:30Z');
    await skipper.syncTrip('2026-06-10T21:00Z');
    await runTasksAt(server, '2026-06-10T22:30Z');
    expect(skipper.getMails()).toHaveLength(1);
  });
});
