import { DAY_MS, HOUR_MS } from '@boat-logging/core/time/durations';
import { DEV_PATHS } from '@boat-logging/dev/server/dev-api.ts';
import { expect, test } from '../support/fixtures';

test("sailing moves the server's clock", async ({ server, phone }) => {
  const startedAt = server.services.clock.now();

  await phone.controls.sailLeg({ minutes: 60, speedKn: 5 });

  expect(server.services.clock.now()).toBeGreaterThanOrEqual(startedAt + HOUR_MS);
});

test('the page follows a jump that another browser made', async ({
  server,
  simulator,
  request,
}) => {
  await expect(simulator.panel).toBeVisible();
  const expectedTime = server.services.clock.now() + DAY_MS;

  await request.put(DEV_PATHS.clock, { data: { offsetMs: expectedTime - Date.now() } });

  await expect.poll(() => simulator.getTime()).toBeGreaterThanOrEqual(expectedTime);
});

test("the clock is set in the phone's time zone", async ({ simulator, phone }) => {
  const date = new Date((await simulator.getTime()) + 2 * DAY_MS).toISOString().slice(0, 10);
  await phone.controls.setTimeZone('Asia/Tokyo');

  await simulator.panel.getByLabel('Date and time').fill(`${date}T21:00`);
  await simulator.panel.getByRole('button', { name: 'Set clock' }).click();

  await expect(simulator.panel.getByRole('time')).toHaveAttribute(
    'datetime',
    new RegExp(`^${date}T12:00`),
  );
});

test('a time in the past is refused', async ({ simulator }) => {
  await simulator.panel.getByLabel('Date and time').fill('2020-01-01T12:00');
  await simulator.panel.getByRole('button', { name: 'Set clock' }).click();

  await expect(simulator.panel.getByRole('alert')).toContainText('only goes forward');
});
