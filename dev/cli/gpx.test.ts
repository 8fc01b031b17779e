import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createGpx, createSegment } from '../../core/test/gpx-files';
import { createMovingLeg, simulateFixes } from '../../core/test/voyages';

const inputDirectory = mkdtempSync(join(tmpdir(), 'gpx-test-'));
afterAll(() => rmSync(inputDirectory, { recursive: true }));

function runCommand(text) {
  const path = join(inputDirectory, 'track.gpx');
  writeFileSync(path, text);
  const args = ['--import', 'tsx', join(import.meta.dirname, 'gpx.ts'), path];
  return spawnSync(process.execPath, args, { encoding: 'utf8' });
}

test('the trips are printed as a JSON array', () => {
  const { status, stdout } = runCommand(
    createGpx(createSegment(simulateFixes([createMovingLeg(20, 6)]))),
  );
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject([
    { startedAt: '2026-06-01T09:00:00.000Z', distanceNm: expect.closeTo(2, 1) },
  ]);
});

test('a file without a trip gives its message and exit status 1', () => {
  expect(runCommand('<gpx><rte/></gpx>')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('a planned route'),
  });
});
