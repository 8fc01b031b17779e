import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { createStraightLeg, generateFixes } from '../simulation/fix-generator';

const SCRIPT_PATH = join(import.meta.dirname, 'replay.ts');
const logDirectory = mkdtempSync(join(tmpdir(), 'replay-test-'));
afterAll(() => rmSync(logDirectory, { recursive: true }));

const fixes = generateFixes({
  seed: 1,
  origin: { lat: 43.171, lon: 16.44 },
  startedAt: Date.UTC(2026, 5, 1, 9),
  legs: [createStraightLeg(60 * MINUTE_MS, 40, 190), createStraightLeg(20 * MINUTE_MS, 0, 0)],
});
const logPath = writeLog('valid.csv', 5);

function writeLog(fileName, accuracyM) {
  const path = join(logDirectory, fileName);
  const lines = fixes.map(({ t, lat, lon }) => [new Date(t).toISOString(), lat, lon, accuracyM]);
  writeFileSync(path, ['t,lat,lon,accuracyM', ...lines].join('\n'));
  return path;
}

function runReplay(...args) {
  return spawnSync(process.execPath, ['--import', 'tsx', SCRIPT_PATH, ...args], {
    encoding: 'utf8',
  });
}

test('the trip is printed as JSON with ISO times and named ends', () => {
  const { status, stdout } = runReplay(logPath, '--type', 'Jet Ski', '--auto-stop', '15');
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    state: 'finished',
    startedAt: '2026-06-01T09:00:00.000Z',
    endedAt: '2026-06-01T10:00:00.000Z',
    startPlace: 'Hvar',
    endPlace: expect.stringMatching(/^42°/),
    distanceNm: expect.closeTo(40, 1),
    avgSogKn: expect.closeTo(40, 1),
    endReason: 'autostop',
    boatType: 'jetski',
  });
});

test('--auto-stop off records up to the last fix', () => {
  const trip = JSON.parse(runReplay(logPath, '--auto-stop', 'off').stdout);
  expect(trip).toMatchObject({ endedAt: '2026-06-01T10:20:00.000Z', endReason: 'manual' });
});

describe('bad input', () => {
  const oversizedPath = writeLog('oversized.csv', 5);
  truncateSync(oversizedPath, 101e6);

  test.each([
    ['no file', [], 'Expected one FILE'],
    ['a missing file', [join(logDirectory, 'missing.csv')], 'no such file'],
    ['a directory', [logDirectory], 'is a directory'],
    ['an oversized file', [oversizedPath], 'larger than 100 MB'],
    ['a malformed cell', [writeLog('malformed.csv', 'good')], 'Line 2: accuracyM must be a number'],
    ['only inaccurate fixes', [writeLog('inaccurate.csv', 500)], 'No trip'],
    ['an unknown type', [logPath, '--type', 'submarine'], '--type must be one of'],
    ['an Auto-Stop out of range', [logPath, '--auto-stop', '4'], '--auto-stop must be'],
    ['an unknown option', [logPath, '--speed'], "Unknown option '--speed'"],
  ])('%s gives a message and exit status 1', (_, args, message) => {
    expect(runReplay(...args)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  });
});

describe('real recordings', () => {
  if (!process.env.REAL_DATA_DIR) {
    test.skip('REAL_DATA_DIR is not set');
    return;
  }
  const trackDirectory = join(process.env.REAL_DATA_DIR, 'tracks');
  const cases = JSON.parse(readFileSync(join(trackDirectory, 'expected.json'), 'utf8'));

  test.each(cases)('$file with Auto-Stop $autoStop gives the expected trip', (testCase) => {
    const { file, type, autoStop } = testCase;
    const { stdout } = runReplay(
      join(trackDirectory, file),
      '--type',
      type,
      '--auto-stop',
      autoStop,
    );
    const trip = JSON.parse(stdout);
    for (const [field, expected] of Object.entries(testCase.expect)) {
      if (Array.isArray(expected)) expect(trip[field], field).within(...expected);
      else expect(trip[field], field).toBe(expected);
    }
  });
});
