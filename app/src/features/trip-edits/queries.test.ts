import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { firstValueFrom } from 'rxjs';
import { expect, test } from 'vitest';
import { setUpSharedBoats } from '../../../test/test-members';
import { recordMile, recordTwoMiles, syncInOrder } from '../../../test/test-trip-edits';
import { observeMergeCandidates } from './queries';

const { createSharedBoat } = await setUpSharedBoats();

test("a co-owner's recording of the same outing does not hide a merge candidate", async () => {
  const { ada, ben, boatId } = await createSharedBoat();
  const { first, second } = await recordTwoMiles(ada, boatId);
  ben.device.now = first.startedAt + MINUTE_MS;
  await recordMile(ben, boatId);
  await syncInOrder(ben, ada);

  const candidates = await firstValueFrom(observeMergeCandidates(ada.account, first.id));

  expect(await ada.getTrips()).toHaveLength(3);
  expect(candidates).toMatchObject([{ id: second.id }]);
});
