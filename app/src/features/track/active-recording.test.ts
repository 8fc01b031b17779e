import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { setUpTestPhones, silenceWarnings } from '../../../test/test-phone';
import { createFixes, getExpectedPoints } from '../../../test/test-voyages';
import { getTripPoints } from '../trips/queries';

const CHILD_PATH = join(import.meta.dirname, '../../../test/record-until-killed.ts');

const { server, signUpWithBoat } = await setUpTestPhones();

async function startTrip(voyage = {}) {
  const { phone, boatId } = await signUpWithBoat();
  await phone.account.recorder.startTrip(boatId);
  return { phone, fixes: createFixes(phone.device.now, voyage) };
}

async function stopAndGetPoints(phone) {
  return getTripPoints(phone.account, await phone.account.recorder.stopTrip());
}

/** Returns the number of fixes that the child process had acknowledged. */
async function recordUntilKilled(phone, fixes, killIndex) {
  phone.quitApp();
  const child = fork(CHILD_PATH, { execArgv: ['--import', 'tsx'] });
  let acknowledgedCount = 0;
  child.on('message', (index) => {
    acknowledgedCount = index + 1;
    if (index === killIndex) child.kill('SIGKILL');
  });
  child.send({ serverUrl: server.url, directory: phone.directory, fixes });
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return acknowledgedCount;
}

test('a fix that the filter drops causes no write', async () => {
  const { phone, fixes } = await startTrip();
  await phone.deliverFixes(fixes);
  phone.failWrites('local_value');

  await phone.deliverFixes([{ ...fixes.at(-1), t: phone.device.now + 1000 }]);

  expect((await phone.getActiveTrip()).hasSaveError).toBe(false);
});

describe('after the process ends', () => {
  test('a trip killed with SIGKILL loses no saved point and goes on', async () => {
    const { phone, fixes } = await startTrip({ movingMinutes: 300 });
    const { tripId } = await phone.getActiveTrip();
    // The child process records across the end of the first chunk.
    await phone.deliverFixes(fixes.slice(0, 700));
    const savedCount = 700 + (await recordUntilKilled(phone, fixes.slice(700), 50));

    const relaunched = phone.relaunchApp();
    await relaunched.deliverFixes(fixes.slice(savedCount));

    expect(savedCount).toBeLessThan(fixes.length);
    expect((await relaunched.getActiveTrip()).tripId).toBe(tripId);
    expect(await stopAndGetPoints(relaunched)).toEqual(getExpectedPoints(fixes));
  });

  test('the live line is rebuilt from the departure', async () => {
    const { phone, fixes } = await startTrip({ movingMinutes: 150 });
    await phone.deliverFixes(fixes);

    const relaunched = phone.relaunchApp();
    await relaunched.waitUntilLoaded();

    const [{ coordinates }] = (await relaunched.getActiveTrip()).segments;
    expect(coordinates[0].lon).toBeCloseTo(fixes[0].lon, 3);
    expect(coordinates.at(-1).lon).toBeCloseTo(fixes.at(-1).lon, 3);
  });

  test('location updates restart in the foreground and not before', async () => {
    const { phone } = await startTrip();
    const relaunched = phone.relaunchApp((device) => device.isForeground$.next(false));
    await relaunched.waitUntilLoaded();
    expect(relaunched.device.isUpdatingLocation).toBe(false);

    relaunched.device.isForeground$.next(true);

    await expect.poll(() => relaunched.device.isUpdatingLocation).toBe(true);
  });

  test('a background launch with nothing to send uses no network', async () => {
    const { phone, fixes } = await startTrip();
    const relaunched = phone.relaunchApp((device) => device.isForeground$.next(false));

    await relaunched.deliverFixes(fixes);

    expect(relaunched.device.requests).toEqual([]);
  });

  test('fixes that arrive while the secure store is locked are kept', async () => {
    silenceWarnings();
    const { phone, fixes } = await startTrip();
    let getItem;
    const relaunched = phone.relaunchApp(({ services }) => {
      getItem = vi.spyOn(services.secureStore, 'getItem').mockRejectedValue(new Error('Locked'));
    });
    await relaunched.deliverFixes(fixes.slice(0, 100));

    getItem.mockRestore();
    await relaunched.deliverFixes(fixes.slice(100));

    expect(await stopAndGetPoints(relaunched)).toEqual(getExpectedPoints(fixes));
  });
});

describe('when a write fails', () => {
  test('the error is shown until a write succeeds', async () => {
    silenceWarnings();
    const { phone, fixes } = await startTrip();
    const restoreWrites = phone.failWrites('local_value');

    await phone.deliverFixes(fixes.slice(0, 100));
    expect((await phone.getActiveTrip()).hasSaveError).toBe(true);

    restoreWrites();
    await phone.deliverFixes(fixes.slice(100));
    expect((await phone.getActiveTrip()).hasSaveError).toBe(false);
  });

  test('its points are saved by the next write', async () => {
    silenceWarnings();
    const { phone, fixes } = await startTrip({ movingMinutes: 150 });
    await phone.deliverFixes(fixes.slice(0, 100));
    const restoreWrites = phone.failWrites('outbox');
    await phone.deliverFixes(fixes.slice(100));

    restoreWrites();
    await phone.account.recorder.recordTick();

    const relaunched = phone.relaunchApp();
    await relaunched.waitUntilLoaded();
    expect(await stopAndGetPoints(relaunched)).toEqual(getExpectedPoints(fixes));
  });

  test('Stop can be repeated and gives the whole trip', async () => {
    const { phone, fixes } = await startTrip();
    await phone.deliverFixes(fixes);
    const restoreWrites = phone.failWrites('trip');
    await expect(phone.account.recorder.stopTrip()).rejects.toThrow('disk is full');

    restoreWrites();

    expect(await stopAndGetPoints(phone)).toEqual(getExpectedPoints(fixes));
  });

  test('Auto-Stop is completed by the next fix', async () => {
    silenceWarnings();
    const { phone, fixes } = await startTrip({ stillMinutes: 20 });
    const restoreWrites = phone.failWrites('trip');
    await phone.deliverFixes(fixes.slice(0, -1));

    restoreWrites();
    await phone.deliverFixes(fixes.slice(-1));

    expect(await phone.getTrips()).toMatchObject([{ endReason: 'autostop' }]);
    expect(phone.device.notifications).toHaveLength(1);
  });
});
