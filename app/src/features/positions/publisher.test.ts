import { HOUR_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { firstValueFrom } from 'rxjs';
import { describe, expect, test } from 'vitest';
import { setUpTestPhones, silenceWarnings } from '../../../test/test-phone';
import { getSentPositions, startTimedLink } from '../../../test/test-sharing';
import { createFixes, deliverPromptly } from '../../../test/test-voyages';
import { endShareLink } from '../sharing/actions';

const POLL_OPTIONS = { timeout: 20_000 };

const { server, signUpWithBoat, signUpAndStartTrip, signInOnNewPhone } = await setUpTestPhones();

async function startSharing(hours = 1) {
  const { phone, email, boatId } = await signUpWithBoat();
  server.services.clock.setTime(phone.device.now);
  const link = await startTimedLink(phone, boatId, hours);
  await phone.runSync();
  phone.device.isForeground$.next(false);
  return { phone, email, boatId, link, fixes: createFixes(link.createdAt, { movingMinutes: 3 }) };
}

const getSentTimes = (phone) => getSentPositions(phone).map(({ updatedAt }) => updatedAt);
const getStatus = (phone) => firstValueFrom(phone.account.publisher.status$);

test('a trip without a link publishes nothing', async () => {
  const { phone, startedAt } = await signUpAndStartTrip();

  await phone.deliverFixes(createFixes(startedAt));

  expect(getSentPositions(phone)).toEqual([]);
});

test('the watcher sees the first fix of a link without a trip', async () => {
  const { phone, link, fixes } = await startSharing();

  await phone.deliverFixes([fixes[0]]);

  const response = await fetch(`${server.url}/share/${link.token}`, {
    headers: { Connection: 'close' },
  });
  expect(await response.json()).toMatchObject({
    lat: expect.closeTo(fixes[0].lat, 4),
    sogKn: expect.closeTo(6, 0),
    updatedAt: fixes[0].t,
  });
});

describe('a position is sent', () => {
  test('every 60 s of fix time', async () => {
    const { phone, link, fixes } = await startSharing();

    for (const fix of fixes.slice(0, 30)) await phone.deliverFixes([fix]);

    expect(getSentTimes(phone)).toEqual(
      [0, 1, 2].map((minute) => link.createdAt + minute * MINUTE_MS),
    );
  });

  test('at the same interval when each batch launches the app', async () => {
    const { phone, fixes } = await startSharing();
    await phone.deliverFixes([fixes[0]]);
    const relaunchApp = (previous) =>
      previous.relaunchApp((device) => device.isForeground$.next(false));

    const secondLaunch = relaunchApp(phone);
    await secondLaunch.deliverFixes(fixes.slice(1, 6));
    const thirdLaunch = relaunchApp(secondLaunch);
    await thirdLaunch.deliverFixes(fixes.slice(6, 13));

    expect(getSentTimes(secondLaunch)).toEqual([]);
    expect(getSentTimes(thirdLaunch)).toEqual([fixes[12].t]);
  });

  test('at once when the connection returns', async () => {
    const { phone, fixes } = await startSharing();
    phone.setOnline(false);
    await phone.deliverFixes(fixes.slice(0, 3));

    phone.setOnline(true);

    await expect.poll(() => getSentTimes(phone), POLL_OPTIONS).toEqual([fixes[2].t]);
  });

  test('at once for a second link', async () => {
    const { phone, boatId, fixes } = await startSharing();
    await phone.deliverFixes([fixes[0]]);
    phone.device.now += 1;
    await startTimedLink(phone, boatId);
    await phone.account.sync.requestSync();

    await phone.deliverFixes([fixes[1]]);

    expect(getSentTimes(phone)).toEqual([fixes[0].t, fixes[1].t]);
  });

  test('when the server confirms a link, and not before', async () => {
    const { phone, boatId } = await signUpWithBoat();
    const restorePush = phone.interceptRequests('/sync/push', () =>
      Promise.reject(new TypeError()),
    );
    const { createdAt } = await startTimedLink(phone, boatId);
    await phone.deliverFixes(createFixes(createdAt).slice(0, 1));
    expect(getSentTimes(phone)).toEqual([]);

    restorePush();
    await phone.account.sync.requestSync();

    await expect.poll(() => getSentTimes(phone), POLL_OPTIONS).toEqual([createdAt]);
  });

  test('after a day without a fix', async () => {
    const { phone, fixes } = await startSharing(48);
    await phone.deliverFixes(fixes);
    const resumedAt = phone.device.now + 24 * HOUR_MS;

    await deliverPromptly(phone, createFixes(resumedAt, { movingMinutes: 2 }));

    expect(getSentTimes(phone).at(-1)).toBeGreaterThan(resumedAt);
  });

  test('although the disk is full', async () => {
    silenceWarnings();
    const { phone, fixes } = await startSharing();
    phone.failWrites('local_value');

    await phone.deliverFixes([fixes[0]]);

    expect(getSentTimes(phone)).toEqual([fixes[0].t]);
  });
});

describe('no position is sent', () => {
  test.each([
    ['cached before the link', (fix) => ({ ...fix, t: fix.t - 5000 })],
    ['dated in the future', (fix) => ({ ...fix, t: fix.t + HOUR_MS })],
    ['inaccurate', (fix) => ({ ...fix, accuracyM: 900 })],
    ['at 0°, 0°', (fix) => ({ ...fix, lat: 0, lon: 0 })],
  ])('for a fix that is %s', async (_, corruptFix) => {
    const { phone, fixes } = await startSharing();

    await phone.device.fixHandler([corruptFix(fixes[0])]);

    expect(getSentPositions(phone)).toEqual([]);
  });

  test('after the link is revoked', async () => {
    const { phone, link, fixes } = await startSharing();
    await endShareLink(phone.account, link.id);

    await phone.deliverFixes(fixes);

    expect(getSentPositions(phone)).toEqual([]);
  });

  test('after the link has expired', async () => {
    const { phone, link } = await startSharing();

    await phone.deliverFixes(createFixes(link.createdAt + HOUR_MS));

    expect(getSentPositions(phone)).toEqual([]);
  });

  test("by the user's other phone", async () => {
    const { email, boatId, fixes } = await startSharing();
    const secondPhone = await signInOnNewPhone(email);
    await secondPhone.account.recorder.startTrip(boatId);

    await secondPhone.deliverFixes(fixes);

    expect(getSentPositions(secondPhone)).toEqual([]);
  });
});

test('a still boat has speed 0 although its receiver reports noise', async () => {
  const { phone, link } = await startSharing();
  const fixes = createFixes(link.createdAt, { movingMinutes: 1, stillMinutes: 3 });

  await phone.deliverFixes([...fixes.slice(0, -1), { ...fixes.at(-1), sogKn: 0.3, cogDeg: 40 }]);

  expect(getSentPositions(phone)).toMatchObject([{ sogKn: 0, cogDeg: null }]);
});

test("a trip's points are saved while a position request hangs", async () => {
  const { phone, boatId, fixes } = await startSharing();
  await phone.account.recorder.startTrip(boatId);
  phone.interceptRequests('/positions', () => new Promise(() => {}));
  void phone.deliverFixes(fixes.slice(0, 12));
  await expect.poll(() => getSentPositions(phone), POLL_OPTIONS).toHaveLength(1);

  await phone.deliverFixes(fixes.slice(12));

  expect((await phone.getActiveTrip()).state.filter.lastTime).toBe(fixes.at(-1).t);
});

test('offline, the status reports the failure and the time of the last success', async () => {
  const { phone, fixes } = await startSharing();
  await phone.deliverFixes([fixes[0]]);
  phone.setOnline(false);

  await phone.deliverFixes(fixes.slice(1));

  expect(await getStatus(phone)).toEqual({
    isPublishing: true,
    lastSentAt: fixes[0].t,
    hasFailed: true,
  });
});

test("a position carries the phone's time", async () => {
  const { phone, fixes } = await startSharing();

  await phone.deliverFixes([fixes[0]]);

  expect(getSentPositions(phone)).toMatchObject([{ sentAt: phone.device.now }]);
});
