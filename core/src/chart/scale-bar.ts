import type { UnitSystem } from '../accounts/user';
import { formatLatitude } from '../format/coordinates';
import { UNIT_DEFINITIONS } from '../format/units';
import { METRES_PER_NM } from '../geo/coordinates';
import { createPathData, type Rectangle } from './geometry';
import { createLabel, LABEL_HEIGHT, type ChartLabel } from './label';
import type { Projection } from './projection';

const MAX_BAR_LENGTH = 96;
const EDGE_MARGIN = 12;
const TICK_HEIGHT = 4;
/** Mercator scale varies with latitude. Beyond this relative error the label names its latitude. */
const MAX_SCALE_ERROR = 0.1;

export interface ScaleBar {
  path: string;
  length: number;
  label: ChartLabel;
  bounds: Rectangle;
}

/** The largest of 1, 2 or 5 times a power of ten that does not exceed `max`. */
function getRoundDistance(max: number): number {
  const exponent = Math.floor(Math.log10(max));
  const mantissa = [5, 2].find((candidate) => candidate * 10 ** exponent <= max) ?? 1;
  return Number(`${mantissa}e${exponent}`);
}

function isScaleUniform({ centre, getBounds, getNmPerPoint }: Projection, viewport: Rectangle) {
  const { south, north } = getBounds(viewport);
  return [south, north].every(
    (lat) => Math.abs(getNmPerPoint(lat) / getNmPerPoint(centre.lat) - 1) <= MAX_SCALE_ERROR,
  );
}

/** A bar in the bottom left corner of `viewport`, exact at the chart's centre latitude. */
export function layoutScaleBar(
  projection: Projection,
  viewport: Rectangle,
  units: UnitSystem,
): ScaleBar {
  const { lat } = projection.centre;
  const { distanceUnit, metresPerUnit } = UNIT_DEFINITIONS[units];
  const distancePerPoint = (projection.getNmPerPoint(lat) * METRES_PER_NM) / metresPerUnit;
  const distance = getRoundDistance(MAX_BAR_LENGTH * distancePerPoint);
  const length = distance / distancePerPoint;

  const distanceText =
    units === 'metric' && distance < 1
      ? `${distance * metresPerUnit} m`
      : `${distance} ${distanceUnit}`;
  const text = isScaleUniform(projection, viewport)
    ? distanceText
    : `${distanceText} at ${formatLatitude(lat, 'degrees')}`;

  const left = viewport.left + EDGE_MARGIN;
  const right = left + length;
  const bottom = viewport.bottom - EDGE_MARGIN;
  const top = bottom - TICK_HEIGHT;
  const label = createLabel(text, { x: left, y: top - LABEL_HEIGHT / 2 - 1 }, 'start');
  const polyline = [
    { x: left, y: top },
    { x: left, y: bottom },
    { x: right, y: bottom },
    { x: right, y: top },
  ];
  return {
    path: createPathData([polyline]),
    length,
    label,
    bounds: { left, top: label.bounds.top, right: Math.max(right, label.bounds.right), bottom },
  };
}
