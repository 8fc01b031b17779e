import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { signUp } from '../../../test/api-client';
import { buildBoatCreate } from '../../../test/entries';
import { useTestServer } from '../../../test/use-test-server';

const user = await signUp(await useTestServer());
const { epoch: currentEpoch } = await user.pullPage();

test.each([
  ['the current epoch', currentEpoch],
  ['no epoch', null],
])('a push with %s is applied', async (_description, epoch) => {
  const { body } = await user.request('/sync/push', {
    epoch,
    entries: [buildBoatCreate(user.userId)],
  });
  expect(body.outcomes).toMatchObject([{ status: 'applied' }]);
});

test('a push from another epoch applies nothing', async () => {
  const boat = buildBoatCreate(user.userId);
  const response = await user.request('/sync/push', { epoch: randomUUID(), entries: [boat] });
  expect(response).toMatchObject({ status: 409, body: { code: 'epoch_changed' } });
  expect(await user.pullRecord(boat.entityId)).toBeUndefined();
});
