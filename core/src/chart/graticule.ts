import { formatLatitude, formatLongitude, type AnglePrecision } from '../format/coordinates';
import { createPathData, type Rectangle } from './geometry';
import { createLabel, isLabelClear, LABEL_HEIGHT, LABEL_MARGIN, type ChartLabel } from './label';
import type { Projection } from './projection';

const MAX_INTERVAL_MINUTES = 90 * 60;
const INTERVALS_MINUTES = [
  ...[0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 30],
  ...[1, 2, 5, 10, 20, 30, 60].map((degrees) => degrees * 60),
];
/** Wider than the longest meridian label. */
const MIN_LINE_SPACING = 76;
const LABEL_CENTRE_OFFSET = (LABEL_HEIGHT + LABEL_MARGIN) / 2;

export interface Graticule {
  path: string;
  labels: ChartLabel[];
}

function getPrecision(intervalMinutes: number): AnglePrecision {
  if (intervalMinutes >= 60) return 'degrees';
  return intervalMinutes >= 1 ? 0 : 1;
}

/** The multiples of a round interval, no smaller than `minIntervalMinutes`, within the range. */
function getTicks(fromDeg: number, toDeg: number, minIntervalMinutes: number) {
  const intervalMinutes =
    INTERVALS_MINUTES.find((interval) => interval >= minIntervalMinutes) ?? MAX_INTERVAL_MINUTES;
  const firstIndex = Math.ceil((fromDeg * 60) / intervalMinutes);
  const lastIndex = Math.floor((toDeg * 60) / intervalMinutes);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => ({
    angleDeg: ((firstIndex + offset) * intervalMinutes) / 60,
    precision: getPrecision(intervalMinutes),
  }));
}

/** Labels follow the top and left edges of `viewport`. */
export function layoutGraticule(
  { centre, project, getBounds, getNmPerPoint }: Projection,
  viewport: Rectangle,
  obstacles: Rectangle[],
): Graticule {
  const { south, north, west, east } = getBounds(viewport);
  // A thumbnail is smaller than the usual spacing and would otherwise have no lines.
  const spacing = Math.min(MIN_LINE_SPACING, Math.max(viewport.right, viewport.bottom) / 3);

  // A nautical mile is one minute of latitude anywhere, and one minute of longitude at the equator.
  const meridians = getTicks(west, east, spacing * getNmPerPoint(0)).map((tick) => {
    const { x } = project({ lat: centre.lat, lon: tick.angleDeg });
    const position = { x: x + LABEL_MARGIN, y: viewport.top + LABEL_CENTRE_OFFSET };
    return {
      line: [viewport.top, viewport.bottom].map((y) => ({ x, y })),
      label: createLabel(formatLongitude(tick.angleDeg, tick.precision), position, 'start'),
    };
  });
  const parallels = getTicks(south, north, spacing * getNmPerPoint(centre.lat)).map((tick) => {
    const { y } = project({ lat: tick.angleDeg, lon: centre.lon });
    const position = { x: viewport.left + LABEL_MARGIN, y: y - LABEL_CENTRE_OFFSET };
    return {
      line: [viewport.left, viewport.right].map((x) => ({ x, y })),
      label: createLabel(formatLatitude(tick.angleDeg, tick.precision), position, 'start'),
    };
  });

  const gridLines = [...meridians, ...parallels];
  const labels: ChartLabel[] = [];
  const occupied = [...obstacles];
  for (const { label } of gridLines) {
    if (!isLabelClear(label, viewport, occupied)) continue;
    labels.push(label);
    occupied.push(label.bounds);
  }
  return { path: createPathData(gridLines.map(({ line }) => line)), labels };
}
