import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { firstValueFrom, skip } from 'rxjs';
import { expect, test, vi } from 'vitest';
import { setUpTestPhones } from '../../../test/test-phone';
import { recordTrip } from '../../../test/test-voyages';
import { updateTrip } from '../trips/actions';
import { observeMonthReport } from './queries';

const { signUpWithBoat } = await setUpTestPhones();

const OCTOBER = { month: '2026-10', timeZone: 'Europe/London' };

/** An offline phone that has recorded a 20 min trip from each of `departures`. */
async function recordTrips(departures) {
  const { phone, boatId } = await signUpWithBoat();
  phone.setOnline(false);
  const trips = [];
  for (const departure of departures) {
    phone.device.now = Date.parse(departure);
    trips.push((await recordTrip(phone, boatId)).trip);
  }
  return { account: phone.account, trips };
}

test('a trip that began in the previous month gives its part, offline', async () => {
  const { account } = await recordTrips(['2026-09-30T23:55+01:00']);

  const report = await firstValueFrom(observeMonthReport(account, OCTOBER));

  expect(report.totals).toMatchObject({ tripCount: 1, durationMs: 15 * MINUTE_MS });
});

test("only the month's trips are read from the store", async () => {
  const { account, trips } = await recordTrips([
    '2026-09-20T10:00Z',
    '2026-10-20T10:00Z',
    '2026-11-20T10:00Z',
  ]);
  const getRows = vi.spyOn(account.store, 'getRows');

  await firstValueFrom(observeMonthReport(account, OCTOBER));

  const readIds = getRows.mock.settledResults.flatMap(({ value }) => value.map((row) => row.id));
  expect(trips.map((trip) => readIds.includes(trip.id))).toEqual([false, true, false]);
});

test('the report updates when engine hours are typed', async () => {
  const { account, trips } = await recordTrips(['2026-10-20T10:00Z']);
  const secondEmission = firstValueFrom(observeMonthReport(account, OCTOBER).pipe(skip(1)));

  await updateTrip(account, trips[0].id, { engineMs: 5 * MINUTE_MS });

  expect((await secondEmission).totals.engineMs).toBe(5 * MINUTE_MS);
});
