import { describe, expect, test } from 'vitest';
import { getDestination } from '../geo/coordinates';
import { loadGazetteer } from '../places/gazetteer';
import { containsRectangle, createSquare, intersectsPolyline, isOverlapping } from './geometry';
import { layoutGridChart } from './grid-chart';
import { CHART_MARK_RADIUS } from './name-tags';

const gazetteer = await loadGazetteer();

const createSegment = (...pairs) => ({
  isGap: false,
  coordinates: pairs.map(([lat, lon]) => ({ lat, lon })),
});
const layoutChart = (options) =>
  layoutGridChart({
    segments: [],
    width: 390,
    height: 600,
    units: 'nautical',
    gazetteer,
    ...options,
  });
const getPlaceNames = (chart) => chart.places.map(({ label }) => label.text);
const getMarkBounds = (chart) =>
  [chart.start, chart.end].map((point) => createSquare(point, CHART_MARK_RADIUS));
const getTextBounds = (chart) =>
  [...chart.graticule.labels, ...chart.places.map(({ label }) => label), chart.scaleBar].map(
    ({ bounds }) => bounds,
  );

const COWES = { lat: 50.765, lon: -1.297 };
const TRACKS = {
  'a single point': createSegment([52.372, 4.9096]),
  'a day sail': createSegment([47.644, -3.446], [47.704, -3.36], [47.7008, -3.3499]),
  'a Channel crossing': createSegment([50.765, -1.297], [50.66, -1.62], [49.65, -1.62]),
  'an antimeridian crossing': createSegment([-16.8, 179.99], [-16.8, -179.99]),
  'an Arctic passage': createSegment([69.65, 18.96], [77, 14], [78.23, 15.6]),
  'a track to the pole': createSegment([88, 30], [90, 0]),
  'a Pacific crossing': createSegment(
    [8.9, -79.5],
    [-17.5, -149.6],
    [-18.1, 178.4],
    [-35.3, 174.1],
  ),
  'more than a circumnavigation': createSegment([-50, 0], [-55, 120], [-55, -120], [-50, 40]),
};
const VIEWS = {
  'a phone screen': { width: 390, height: 420 },
  'an email image': { width: 560, height: 200 },
};
const CASES = Object.keys(TRACKS).flatMap((track) =>
  Object.keys(VIEWS).map((view) => [track, view]),
);

describe.each(CASES)('%s on %s', (trackName, viewName) => {
  const segment = TRACKS[trackName];
  const { width, height } = VIEWS[viewName];
  const viewport = { left: 0, top: 0, right: width, bottom: height };
  const chart = layoutChart({ segments: [segment], width, height });

  test('marks and text stay inside the chart', () => {
    const rectangles = [...getMarkBounds(chart), ...getTextBounds(chart)];
    expect(rectangles.filter((rectangle) => !containsRectangle(viewport, rectangle))).toEqual([]);
  });

  test('text overlaps neither other text nor the marks', () => {
    const overlapping = getTextBounds(chart).filter((bounds, index, allBounds) =>
      [...allBounds.slice(0, index), ...getMarkBounds(chart)].some((other) =>
        isOverlapping(bounds, other),
      ),
    );
    expect(overlapping).toEqual([]);
  });

  test('the graticule has lines with finite coordinates', () => {
    expect(chart.graticule.path).toMatch(/^(M[\d.]+ [\d.]+L[\d.]+ [\d.]+)+$/);
  });
});

test('the places at both ends are labelled first', () => {
  const chart = layoutChart({ segments: [TRACKS['a day sail']] });
  expect(getPlaceNames(chart).slice(0, 2)).toEqual(['Groix', 'Port-Louis']);
});

test('an island on an ocean route is labelled', () => {
  expect(getPlaceNames(layoutChart({ segments: [TRACKS['a Pacific crossing']] }))).toContain(
    'Papeete',
  );
});

test('place names do not cover the track', () => {
  const segment = TRACKS['a Channel crossing'];
  const chart = layoutChart({ segments: [segment] });
  const polyline = segment.coordinates.map(chart.project);
  expect(chart.places.filter(({ label }) => intersectsPolyline(label.bounds, polyline))).toEqual(
    [],
  );
});

test('an antimeridian crossing is drawn as 1.15 nm eastwards', () => {
  const { start, end, scaleBar } = layoutChart({ segments: [TRACKS['an antimeridian crossing']] });
  const nmPerPoint = parseFloat(scaleBar.label.text) / scaleBar.length;
  expect((end.x - start.x) * nmPerPoint).toBeCloseTo(1.15, 2);
});

test('meridians are labelled on both sides of the antimeridian', () => {
  const { graticule } = layoutChart({ segments: [TRACKS['an antimeridian crossing']] });
  expect(graticule.labels.map(({ text }) => text)).toEqual(
    expect.arrayContaining(["179°59.5'E", "179°59.5'W"]),
  );
});

test('a gap is in the dashed path only', () => {
  const segment = TRACKS['a day sail'];
  const { trackPath } = layoutChart({ segments: [segment] });
  expect(layoutChart({ segments: [{ ...segment, isGap: true }] })).toMatchObject({
    trackPath: '',
    gapPath: trackPath,
  });
});

test.each([
  ['nautical', 0, '1 nm', 1852],
  ['nautical', 78, '1 nm', 1852],
  ['metric', -35, '2 km', 2000],
])('the %s scale bar at latitude %d is as long as %s', (units, lat, expectedText, distanceM) => {
  const position = { lat, lon: 15 };
  const { scaleBar, project } = layoutChart({ positions: [position], units });
  const expectedLength = project(position).y - project(getDestination(position, 0, distanceM)).y;
  expect(scaleBar).toMatchObject({
    label: { text: expectedText },
    length: expect.closeTo(expectedLength, 0),
  });
});

test('a metric scale bar under 1 km is in metres', () => {
  const { scaleBar } = layoutChart({ segments: [TRACKS['a single point']], units: 'metric' });
  expect(scaleBar.label.text).toBe('200 m');
});

test('the scale bar names its latitude where the scale varies across the chart', () => {
  const { scaleBar } = layoutChart({ segments: [TRACKS['an Arctic passage']] });
  expect(scaleBar.label.text).toBe('100 nm at 75°N');
});

test('without a track, the position is centred', () => {
  const chart = layoutChart({ positions: [COWES] });
  expect(chart.project(COWES)).toEqual({ x: expect.closeTo(195), y: expect.closeTo(300) });
});

test("place names keep clear of boats' names", () => {
  const positions = [0, 90, 180, 270].map((bearingDeg) => getDestination(COWES, bearingDeg, 600));
  const chart = layoutChart({ positions, names: positions.map(() => 'Kittiwake') });
  const coveringTags = chart.nameTags.filter(
    (tag) => tag && getTextBounds(chart).some((bounds) => isOverlapping(bounds, tag.bounds)),
  );
  expect(chart.nameTags[0]).not.toBeNull();
  expect(coveringTags).toEqual([]);
});

test('without a track, neighbouring places are labelled', () => {
  expect(getPlaceNames(layoutChart({ positions: [COWES] }))).toContain('Gurnard');
});

test.each([
  ['a thumbnail', { segments: [TRACKS['a day sail']], width: 64, height: 64 }],
  ['a chart with no track and no position', {}],
])('%s is a grid without text', (_, options) => {
  expect(layoutChart(options)).toMatchObject({
    graticule: { path: expect.stringMatching(/^M/), labels: [] },
    scaleBar: null,
    places: [],
  });
});

test('a view of zero size gives finite coordinates', () => {
  const chart = layoutChart({ segments: [TRACKS['a day sail']], width: 0, height: 0 });
  expect(chart.trackPath).toMatch(/^M[-\d. L]+$/);
});
