import { createStraightLeg, generateFixes } from '@boat-logging/dev/simulation/fix-generator.ts';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';

function createLogFile(lines: string[]) {
  return {
    name: 'log.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(['t,lat,lon', ...lines].join('\n')),
  };
}

/** 1 nm out of Hvar, 900 nm from where the simulated boat lies. */
const HVAR_LOG = createLogFile(
  generateFixes({
    seed: 1,
    origin: { lat: 43.169, lon: 16.438 },
    startedAt: Date.UTC(2020, 5, 1),
    legs: [createStraightLeg(10 * MINUTE_MS, 6, 275)],
  }).map(({ t, lat, lon }) => [new Date(t).toISOString(), lat, lon].join()),
);

async function expectTripFromHvar(phone: Phone) {
  await expect(phone.getText('Departed Hvar')).toBeVisible();
  await expect(phone.getReadout('Distance')).toHaveAccessibleName(/: (0\.99|1\.0) nm$/);
}

test('a log loaded before Start plays from Start', async ({ phone }) => {
  await phone.setUpAccount();
  await phone.controls.loadFixLog(HVAR_LOG);
  await expect(phone.controls.getBoatStatus()).toContainText('Plays when you tap Start');

  await phone.startTrip();
  await phone.controls.finishPlayback();
  await phone.stopTrip();

  await expectTripFromHvar(phone);
});

test('a log loaded after Start, with the boat elsewhere, keeps its true start', async ({
  phone,
}) => {
  await phone.setUpAccount();
  await phone.startTrip();
  await expect(phone.getText(/^50°46\./)).toBeVisible();

  await phone.controls.loadFixLog(HVAR_LOG);
  await phone.controls.finishPlayback();
  await phone.stopTrip();

  await expectTripFromHvar(phone);
});

test('an invalid log is refused with its line and column', async ({ simulator }) => {
  const file = createLogFile(['2020-06-01T00:00:00Z,95,16']);

  await simulator.panel.getByLabel('Load a fix log').setInputFiles(file);

  await expect(simulator.panel.getByRole('alert')).toContainText('log.csv: Line 2: lat must be');
});
