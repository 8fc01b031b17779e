import { HOUR_MS, MINUTE_MS } from '@boat-logging/core/time/durations';
import { describe, expect, test, vi } from 'vitest';
import { getEntries, stopTrip, waitForWeather } from '../../../test/test-log';
import { setUpTestPhones, silenceWarnings } from '../../../test/test-phone';
import { createFixes, deliverPromptly } from '../../../test/test-voyages';
import { updateSettings } from '../accounts/actions';

const { signUpAndStartTrip } = await setUpTestPhones();

const TAKEN = { windKn: 12, barometerHpa: 1009.5 };
const BAROMETER_ONLY = { windKn: null, barometerHpa: 1009.5 };
const MISSED = { windKn: null, barometerHpa: null };

async function getObservations(phone) {
  const [trip] = await phone.getTrips();
  return (await getEntries(phone, trip.id, 'weather')).map(({ t, content }) => ({
    minute: Math.round((t - trip.startedAt) / MINUTE_MS),
    windKn: content.weather?.windKn ?? null,
    barometerHpa: content.barometerHpa,
  }));
}

/** Holds weather requests until the result is called. */
function holdWeather(phone) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  phone.interceptRequests('/weather', (_request, forward) => released.then(forward));
  return release;
}

test('a 65 min trip has weather at the start, 30 min, 60 min and the end', async () => {
  const { phone, startedAt } = await signUpAndStartTrip();

  await deliverPromptly(phone, createFixes(startedAt, { movingMinutes: 65 }));
  await stopTrip(phone);

  expect(await getObservations(phone)).toEqual(
    [0, 30, 60, 65].map((minute) => ({ minute, ...TAKEN })),
  );
});

test('the start weather is taken when fixes arrive one at a time', async () => {
  const { phone, startedAt } = await signUpAndStartTrip();

  for (const fix of createFixes(startedAt, { movingMinutes: 3 })) await phone.deliverFixes([fix]);
  await stopTrip(phone);

  expect((await getObservations(phone))[0]).toEqual({ minute: 0, ...TAKEN });
});

test('offline, only the barometer is logged, and the weather is not filled in later', async () => {
  const { phone, startedAt } = await signUpAndStartTrip();
  const fixes = createFixes(startedAt, { movingMinutes: 10 });
  phone.setOnline(false);
  await phone.deliverFixes(fixes.slice(0, 12));

  phone.setOnline(true);
  await deliverPromptly(phone, fixes.slice(12));
  await stopTrip(phone);

  expect(await getObservations(phone)).toMatchObject([BAROMETER_ONLY, TAKEN]);
});

test('observations due in a late batch get no present reading under their past times', async () => {
  const { phone, startedAt } = await signUpAndStartTrip();

  await phone.deliverFixes(createFixes(startedAt, { movingMinutes: 70 }));
  phone.device.now += MINUTE_MS;
  await stopTrip(phone);

  expect(await getObservations(phone)).toEqual([
    { minute: 0, ...MISSED },
    { minute: 30, ...MISSED },
    { minute: 70, ...TAKEN },
    { minute: 71, ...TAKEN },
  ]);
});

test('a failed write of the points does not repeat an observation', async () => {
  silenceWarnings();
  const { phone, startedAt } = await signUpAndStartTrip();
  const fixes = createFixes(startedAt, { movingMinutes: 3 });
  const restoreWrites = phone.failWrites('local_value');
  await phone.deliverFixes(fixes.slice(0, 12));

  restoreWrites();
  await deliverPromptly(phone, fixes.slice(12));
  await stopTrip(phone);

  expect(await getObservations(phone)).toMatchObject([TAKEN, TAKEN]);
});

describe('while a request is in flight', () => {
  async function startHeldRequest() {
    const { phone, startedAt } = await signUpAndStartTrip();
    const fixes = createFixes(startedAt, { movingMinutes: 3 });
    const releaseWeather = holdWeather(phone);
    const onTaskEnd = vi.fn();
    const task = phone.deliverFixes(fixes.slice(0, 12)).then(onTaskEnd);
    await vi.waitUntil(() => phone.getRequests('/weather').length === 1);
    return { phone, laterFixes: fixes.slice(12), releaseWeather, task, onTaskEnd };
  }

  test('later points are saved', async () => {
    const { phone, laterFixes } = await startHeldRequest();

    void phone.deliverFixes(laterFixes);

    await expect
      .poll(async () => (await phone.getActiveTrip()).state.filter.lastTime)
      .toBe(laterFixes.at(-1).t);
  });

  test('Stop returns, and the background task ends only with the request', async () => {
    const { phone, releaseWeather, task, onTaskEnd } = await startHeldRequest();

    await phone.account.recorder.stopTrip();
    expect(onTaskEnd).not.toHaveBeenCalled();
    releaseWeather();
    await task;

    expect((await getObservations(phone))[0]).toEqual({ minute: 0, ...TAKEN });
  });
});

test('an observation that a killed app was fetching is stored as missing, once', async () => {
  const { phone, startedAt } = await signUpAndStartTrip();
  await deliverPromptly(phone, createFixes(startedAt, { movingMinutes: 3 }));
  phone.device.barometerHpa = new Promise(() => {});
  await phone.account.recorder.stopTrip();

  const relaunched = phone.relaunchApp();
  await relaunched.waitUntilLoaded();
  await waitForWeather(relaunched);

  expect(await getObservations(relaunched)).toMatchObject([TAKEN, MISSED]);
});

describe('an auto-stopped trip', () => {
  test('has its end weather synced before the background task ends', async () => {
    const { phone, tripId, startedAt } = await signUpAndStartTrip();

    await deliverPromptly(phone, createFixes(startedAt, { movingMinutes: 5, stillMinutes: 16 }));

    const [{ endedAt }] = await phone.getTrips();
    expect(await getEntries(phone, tripId)).toMatchObject([
      { t: startedAt },
      { t: endedAt, syncState: 'synced', content: { weather: { windKn: 12 } } },
    ]);
  });

  test('has one end observation after a wait of an hour', async () => {
    const { phone, startedAt } = await signUpAndStartTrip();
    await updateSettings(phone.account, { autoStopMinutes: 60 });

    await deliverPromptly(phone, createFixes(startedAt, { stillMinutes: 61 }));

    expect(await getObservations(phone)).toEqual([
      { minute: 0, ...TAKEN },
      { minute: 20, windKn: 12, barometerHpa: null },
    ]);
  });

  test('has no end weather if its last fixes arrive an hour late', async () => {
    const { phone, startedAt } = await signUpAndStartTrip();
    const fixes = createFixes(startedAt, { stillMinutes: 16 });
    phone.device.now = fixes.at(-1).t + HOUR_MS;

    await phone.deliverFixes(fixes);

    expect(await getObservations(phone)).toMatchObject([MISSED, MISSED]);
  });
});
