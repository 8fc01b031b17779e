import { expect, test, vi } from 'vitest';
import { POSITION, signUpSharer } from '../../../test/sharing-client';
import { useTestServer } from '../../../test/use-test-server';
import { getPositionSummary } from './position-summary';

const server = await useTestServer();
const { database, clock } = server.services;

async function createSummaryGetter() {
  const skipper = await signUpSharer(server);
  const link = await skipper.createLink();
  const position = { ...POSITION, updatedAt: clock.now() };
  return () => getPositionSummary(database, link.fields.token, position);
}

test('concurrent watchers of one position share its summary', async () => {
  const getSummary = await createSummaryGetter();
  const [first, second] = await Promise.all([getSummary(), getSummary()]);
  expect(second).toBe(first);
});

test('a summary that failed is computed again', async () => {
  const getSummary = await createSummaryGetter();
  const spy = vi.spyOn(database, 'selectFrom').mockImplementation(() => {
    throw new Error('Injected fault');
  });
  const failedSummary = getSummary();
  spy.mockRestore();

  await expect(failedSummary).rejects.toThrow('Injected fault');
  expect(await getSummary()).toMatchObject({ isMoving: true });
});
