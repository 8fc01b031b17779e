import { expect, test } from 'vitest';
import { setUpTestPhones } from '../../../test/test-phone';
import { recordTrip } from '../../../test/test-voyages';
import { printShipsLog } from './actions';

const { signUpWithBoat, signInOnNewPhone } = await setUpTestPhones();

/** Returns the progress reports. */
async function printAllTrips(phone) {
  const reports = [];
  await printShipsLog(phone.account, {
    title: 'June 2026',
    trips: await phone.getTrips(),
    units: 'nautical',
    onProgress: (progress) => reports.push(progress),
  });
  return reports;
}

async function createPhoneWithoutTrack() {
  const { phone, email, boatId } = await signUpWithBoat();
  await recordTrip(phone, boatId);
  await phone.runSync();
  return signInOnNewPhone(email);
}

test('a trip recorded on this phone prints offline', async () => {
  const { phone, boatId } = await signUpWithBoat();
  phone.setOnline(false);
  await recordTrip(phone, boatId);

  await printAllTrips(phone);

  expect(phone.device.printedPages).toEqual([expect.stringMatching(/Tern.*Departed.*Arrived/s)]);
});

test('progress is reported for each trip', async () => {
  const { phone, boatId } = await signUpWithBoat();
  await recordTrip(phone, boatId);
  await recordTrip(phone, boatId);

  expect(await printAllTrips(phone)).toEqual([
    { tripNumber: 1, tripCount: 2, isDownloading: false },
    { tripNumber: 2, tripCount: 2, isDownloading: false },
  ]);
});

test("another phone's track is downloaded and printed", async () => {
  const phone = await createPhoneWithoutTrack();

  expect(await printAllTrips(phone)).toMatchObject([{ isDownloading: true }]);
  expect(phone.device.printedPages).toEqual([expect.stringContaining('50°4')]);
});

test('offline, a missing track is named and nothing is printed', async () => {
  const phone = await createPhoneWithoutTrack();
  phone.setOnline(false);

  await expect(printAllTrips(phone)).rejects.toThrow(/Cowes.* is not on this phone yet/);
  expect(phone.device.printedPages).toEqual([]);
});
