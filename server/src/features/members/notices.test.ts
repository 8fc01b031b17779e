import { expect, test } from 'vitest';
import { buildEntry } from '../../../test/entries';
import {
  createSyndicate,
  getLatestMail,
  removeMember,
  transferOwnership,
} from '../../../test/syndicate';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();

test('a removed member is mailed their balance', async () => {
  const { ada, ben, boat, buildCost } = await createSyndicate(server);
  await ada.applyEntries(buildCost(ada));
  await removeMember(ada, boat, ben);
  expect(await getLatestMail(server, ben)).toMatchObject({
    subject: 'You’re no longer a co-owner of Curlew',
    text: expect.stringContaining('You owe 33.33 EUR'),
  });
});

test('the remaining members are mailed the balance of a member who leaves', async () => {
  const { ada, ben, cy, boat, buildCost } = await createSyndicate(server);
  await ada.applyEntries(buildCost(ada));
  await removeMember(ben, boat, ben);
  expect(await getLatestMail(server, cy)).toMatchObject({
    subject: 'Ben has left Curlew',
    text: expect.stringContaining('Ben owes 33.33 EUR'),
  });
});

test('a new owner is mailed', async () => {
  const { ada, ben, boat } = await createSyndicate(server);
  await transferOwnership(ada, boat, ben);
  expect((await getLatestMail(server, ben)).text).toContain('Ada has handed Curlew over to you');
});

test("a deleted boat's co-owners are mailed the final balances", async () => {
  const { ada, ben, boat, buildCost } = await createSyndicate(server);
  await ada.applyEntries(buildCost(ada), buildEntry('boat.delete', boat));
  const { subject, text } = await getLatestMail(server, ben);
  expect(subject).toBe('Curlew has been deleted');
  expect(text.match(/.* EUR/g).sort()).toEqual([
    'Ada is owed 66.66 EUR',
    'Cy owes 33.33 EUR',
    'You owe 33.33 EUR',
  ]);
});

test("a deleted boat's former member is mailed only their own balance", async () => {
  const { ada, ben, boat, buildCost } = await createSyndicate(server);
  await ada.applyEntries(buildCost(ada));
  await removeMember(ben, boat, ben);
  await ada.applyEntries(buildEntry('boat.delete', boat));
  expect((await getLatestMail(server, ben)).text.match(/.* EUR/g)).toEqual(['You owe 33.33 EUR']);
});

test('an unconfirmed address gets no notice', async () => {
  const { ada, ben, boat } = await createSyndicate(server);
  await transferOwnership(ada, boat, ben);
  await ben.applyEntries(buildEntry('boat.delete', boat));
  expect(await getLatestMail(server, ada)).toBeUndefined();
});
