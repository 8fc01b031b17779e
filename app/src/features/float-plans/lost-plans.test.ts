import { expect, test, vi } from 'vitest';
import { createBackup } from '../../../../server/test/backup';
import { setUpTestPhones } from '../../../test/test-phone';
import { startFloatPlan, startTimedLink } from '../../../test/test-sharing';

const { server, signUpWithBoat } = await setUpTestPhones();

test.each([
  ['a float plan', ['Your float plan has stopped'], startFloatPlan],
  ['a timed link', [], startTimedLink],
])('%s that a restored server lacks shows %j', async (_description, expectedTitles, startLink) => {
  const { phone, boatId } = await signUpWithBoat();
  const showNotification = vi.spyOn(phone.account.services.notifications, 'showNotification');
  const restoreBackup = await createBackup(server.services.database);
  await startLink(phone, boatId);
  await phone.runSync();

  await restoreBackup();
  await phone.runSync();

  const getTitles = () => showNotification.mock.calls.map(([{ title }]) => title);
  await expect.poll(getTitles).toEqual(expectedTitles);
});
