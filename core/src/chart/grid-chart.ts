import { uniq } from 'es-toolkit/array';
import type { UnitSystem } from '../accounts/user';
import type { Coordinates } from '../geo/coordinates';
import type { TrackSegment } from '../track/types';
import { layoutAnnotations, layoutUnlabelledGrid, type Annotations } from './annotations';
import {
  createPathData,
  createSquare,
  expandRectangle,
  type Point,
  type Rectangle,
} from './geometry';
import { CHART_MARK_RADIUS, layoutNameTags, type NameTag } from './name-tags';
import type { ChartGazetteer } from './place-selection';
import {
  fitProjection,
  getEnclosingBounds,
  unwrapCoordinates,
  unwrapSegments,
  type Projection,
} from './projection';

/** A viewport with a shorter side is a thumbnail, which has no text. */
const MIN_LABELLED_SIZE = 140;
const PADDING_FRACTION = 0.16;
/** Keeps the marks above the scale bar. */
const MIN_LABELLED_PADDING = 42;
const MIN_SPAN_NM = 0.3;
/** Around a single position, the chart is wide enough to include neighbouring places. */
const MIN_POSITION_SPAN_NM = 4;
const WORLD_CORNERS = [
  { lat: -60, lon: -120 },
  { lat: 60, lon: 120 },
];

export interface GridChartOptions {
  segments: TrackSegment[];
  /** Further coordinates to fit, such as the boat's position. */
  positions?: Coordinates[];
  /** The name to show beside each of `positions`. */
  names?: (string | undefined)[];
  width: number;
  height: number;
  units: UnitSystem;
  gazetteer?: ChartGazetteer | null;
}

/** Every `path` is SVG path data, to be stroked and not filled. */
export interface GridChart extends Annotations {
  /** The solid segments that have no speed band. */
  trackPath: string;
  speedBandPaths: { speedBand: number; path: string }[];
  /** Drawn dashed. */
  gapPath: string;
  start: Point | null;
  end: Point | null;
  /** One for each of `positions`. */
  nameTags: (NameTag | null)[];
  project: (coordinates: Coordinates) => Point;
}

function fitContent(track: Coordinates[], positions: Coordinates[], frame: Rectangle): Projection {
  const hasTrack = track.length > 0;
  if (!hasTrack && positions.length === 0) return fitProjection(WORLD_CORNERS, frame, 0);
  const { west, east } = getEnclosingBounds(hasTrack ? track : positions.slice(0, 1));
  return fitProjection(
    track.concat(positions.map((position) => unwrapCoordinates(position, (west + east) / 2))),
    frame,
    hasTrack || positions.length > 1 ? MIN_SPAN_NM : MIN_POSITION_SPAN_NM,
  );
}

/** Lays out a track on a blank Mercator grid. The caller draws the result. */
export function layoutGridChart(options: GridChartOptions): GridChart {
  const { positions = [], names = [], width, height, units, gazetteer } = options;
  const viewport = { left: 0, top: 0, right: width, bottom: height };
  const shorterSide = Math.min(width, height);

  const segments = unwrapSegments(options.segments);
  const track = segments.flatMap((segment) => segment.coordinates);
  const hasText = shorterSide >= MIN_LABELLED_SIZE && track.length + positions.length > 0;
  const padding = Math.max(shorterSide * PADDING_FRACTION, hasText ? MIN_LABELLED_PADDING : 0);
  const projection = fitContent(track, positions, expandRectangle(viewport, -padding));
  const project = (coordinates: Coordinates) =>
    projection.project(unwrapCoordinates(coordinates, projection.centre.lon));

  const polylines = segments.map((segment) => segment.coordinates.map(projection.project));
  const trackEnds = [...track.slice(0, 1), ...track.slice(-1)];
  const endPoints = trackEnds.map(projection.project);
  const points = positions.map(project);
  const marks = [...endPoints, ...points].map((point) => createSquare(point, CHART_MARK_RADIUS));
  const nameTags = layoutNameTags(points, names);
  const obstacles = nameTags.flatMap((tag) => tag?.bounds ?? []);

  const content = { viewport, marks, obstacles, polylines, units, gazetteer };
  const annotations = hasText
    ? layoutAnnotations(projection, {
        ...content,
        namedPositions: [...trackEnds, ...positions.slice(0, 1)],
      })
    : layoutUnlabelledGrid(projection, viewport);

  const speedBands = uniq(segments.flatMap((segment) => segment.speedBand ?? []));
  const createSolidPath = (speedBand?: number) =>
    createPathData(
      polylines.filter(
        (_, index) => !segments[index]?.isGap && segments[index]?.speedBand === speedBand,
      ),
    );

  return {
    ...annotations,
    trackPath: createSolidPath(),
    speedBandPaths: speedBands.map((speedBand) => ({
      speedBand,
      path: createSolidPath(speedBand),
    })),
    gapPath: createPathData(polylines.filter((_, index) => segments[index]?.isGap)),
    start: endPoints[0] ?? null,
    end: endPoints[1] ?? null,
    nameTags,
    project,
  };
}
