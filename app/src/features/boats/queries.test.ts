import { firstValueFrom } from 'rxjs';
import { expect, test } from 'vitest';
import { setUpTestPhones } from '../../../test/test-phone';
import { recordTrip } from '../../../test/test-voyages';
import { observeBoatTotals } from '../trips/queries';
import { observeBoatTripCount } from './queries';

const { signUpWithBoat } = await setUpTestPhones();

test("a boat's trip count includes each recording of one outing", async () => {
  const { phone, boatId } = await signUpWithBoat();
  phone.setOnline(false);
  const startedAt = phone.device.now;
  await recordTrip(phone, boatId);
  phone.device.now = startedAt;
  await recordTrip(phone, boatId);

  const totals = await firstValueFrom(observeBoatTotals(phone.account, boatId));
  const tripCount = await firstValueFrom(observeBoatTripCount(phone.account, boatId));

  expect({ outingCount: totals.tripCount, tripCount }).toEqual({ outingCount: 1, tripCount: 2 });
});
