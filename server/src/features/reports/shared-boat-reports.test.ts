import { expect, test } from 'vitest';
import { HOUR_MS } from '@boat-logging/core/time/durations';
import { signUp } from '../../../test/api-client';
import { buildRecording, buildTripCreate } from '../../../test/entries';
import { setTime } from '../../../test/skipper';
import { createSyndicate, getLatestMail, joinBoat, removeMember } from '../../../test/syndicate';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();
const REPORT_TIME = '2026-09-01T12:00Z';

/** Ada has logged two hours on 10 August. */
async function createAugustSyndicate() {
  setTime(server, '2026-08-10T12:00Z');
  const syndicate = await createSyndicate(server);
  const { userId, applyEntries } = syndicate.ada;
  const { entries, range } = buildRecording(userId);
  const startedAt = Date.parse('2026-08-10T09:00Z');
  const boatId = syndicate.boat.entityId;
  await applyEntries(
    ...entries,
    buildTripCreate({
      userId,
      boatId,
      ranges: [range],
      startedAt,
      endedAt: startedAt + 2 * HOUR_MS,
      movingMs: 2 * HOUR_MS,
    }),
  );
  return syndicate;
}

test("the monthly mail has that month's spending, the reader's part and the cost per hour", async () => {
  const { ada, ben, buildCost } = await createAugustSyndicate();
  await ada.applyEntries(buildCost(ada), buildCost(ada, { date: '2026-07-31' }));
  setTime(server, REPORT_TIME);
  expect((await getLatestMail(server, ben)).text).toMatch(
    /Fuel 100\.00 EUR\s+Your part 33\.33 EUR\s+50\.00 EUR per hour/,
  );
});

test("a shared boat's monthly mail has each skipper's hours", async () => {
  const { ben } = await createAugustSyndicate();
  setTime(server, REPORT_TIME);
  expect((await getLatestMail(server, ben)).text).toContain('Ada: 1 trip · 2.0 h');
});

test("a member who joins after the month's last trip gets its report", async () => {
  const { ada, boat } = await createAugustSyndicate();
  setTime(server, '2026-08-20T12:00Z');
  const newMember = await signUp(server);
  await joinBoat(server, ada, boat, newMember);
  setTime(server, REPORT_TIME);
  expect((await getLatestMail(server, newMember)).subject).toContain('August 2026');
});

test('a member who has left gets no report', async () => {
  const { ben, boat } = await createAugustSyndicate();
  await removeMember(ben, boat, ben);
  setTime(server, REPORT_TIME);
  expect((await getLatestMail(server, ben)).subject).not.toContain('August 2026');
});
