import { range } from 'es-toolkit/math';
import { expect, test } from 'vitest';
import { getDestination, getDistanceNm } from '../geo/coordinates';
import { createPlaceTable } from './place-table';
import { PLACE_RECORD } from './places-file';
import file from './places.json';
import { createSpatialIndex } from './spatial-index';

const table = createPlaceTable(file);
const spatialIndex = createSpatialIndex(table, file.bands);
const rows = range(PLACE_RECORD.countRecords(file.records));
const positions = rows.map(table.getCoordinates);

test('the index finds the same rows as a scan, including at the edges of bands', () => {
  for (const band of file.bands.filter((_, index) => index % 8 === 0)) {
    const bandPositions = positions.slice(band.firstRow, band.firstRow + band.rowCount);
    const centre = getDestination(
      bandPositions.find(({ lat }) => lat === band.north),
      20,
      3000,
    );
    const expected = rows.filter((row) => getDistanceNm(centre, positions[row]) <= 5);
    expect(new Set(spatialIndex.findRowsWithin(centre, 5))).toEqual(new Set(expected));
  }
});

test.each([
  ['east of the antimeridian', { lat: -17, lon: -179.9 }, 200],
  ['west of the antimeridian', { lat: -17, lon: 179.9 }, 200],
  ['at a high latitude', { lat: 75, lon: 20 }, 600],
  ['around the pole', { lat: 88, lon: -100 }, 900],
])('a circle %s has the same rows as a scan', (_name, centre, radiusNm) => {
  const expected = rows.filter((row) => getDistanceNm(centre, positions[row]) <= radiusNm);
  const actual = spatialIndex.findRowsWithin(centre, radiusNm);
  expect(expected).not.toEqual([]);
  expect(actual.toSorted((first, second) => first - second)).toEqual(expected);
});
