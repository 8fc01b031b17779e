import { ticks } from 'd3-array';
import { clamp, range } from 'es-toolkit/math';
import type { UnitSystem } from '../accounts/user';
import { convertFromNautical } from '../format/units';
import { DAY_MS } from '../time/durations';
import { getZonedDateTime } from '../time/time-zone';
import { SPEED_BAND_COUNT, type SpeedProfile } from '../track/speed-profile';
import { getTripDays } from '../trips/trip-days';
import type { TripTimes } from '../trips/trip-labels';
import { createPathData } from './geometry';
import { createLabel, LABEL_HEIGHT, LABEL_MARGIN } from './label';

/** Right of the bars, for the speed labels. */
const AXIS_WIDTH = 22;
/** Above the bars, for the weekdays. */
const TOP_MARGIN = LABEL_HEIGHT + 2;
const BAR_WIDTH_FRACTION = 0.66;
/** A hint to `ticks`, which gives two to five labels for any speed. */
const SPEED_TICK_COUNT = 3.2;
/** Keeps the position noise of a boat that never moved from filling the chart. */
const MIN_AXIS_SPEED = 1;
/** Narrower days are not marked. */
const MIN_DAY_WIDTH = 32;

interface SpeedChartOptions {
  trip: TripTimes;
  profile: Pick<SpeedProfile, 'speedsKn' | 'speedBands'>;
  width: number;
  height: number;
  units: UnitSystem;
}

/** Lays out one bar for each interval of `profile`. Every path is SVG path data, to be stroked. */
export function layoutSpeedChart({ trip, profile, width, height, units }: SpeedChartOptions) {
  const plotWidth = Math.max(1, width - AXIS_WIDTH);
  const msPerPoint = Math.max(1, trip.endedAt - trip.startedAt) / plotWidth;
  const getX = (t: number) => (t - trip.startedAt) / msPerPoint;
  const getTime = (x: number) => trip.startedAt + Math.round(clamp(x, 0, plotWidth) * msPerPoint);

  const speeds = profile.speedsKn.map((speedKn) => convertFromNautical(speedKn, units));
  const maxSpeed = Math.max(MIN_AXIS_SPEED, ...speeds);
  const getY = (speed: number) => height - (speed / maxSpeed) * (height - TOP_MARGIN);
  const createUpright = (x: number, top: number) => [height, top].map((y) => ({ x, y }));

  const barSpacing = plotWidth / speeds.length;
  const bars = speeds.map((speed, index) => createUpright((index + 0.5) * barSpacing, getY(speed)));

  const speedLines = ticks(0, maxSpeed, SPEED_TICK_COUNT).map((speed) => ({
    line: [0, plotWidth].map((x) => ({ x, y: getY(speed) })),
    label: speed > 0 ? createLabel(String(speed), { x: width, y: getY(speed) }, 'end') : null,
  }));
  const markedDays = DAY_MS / msPerPoint < MIN_DAY_WIDTH ? [] : getTripDays(trip).slice(1);
  const midnightLines = markedDays.map(({ from }) => {
    const weekday = getZonedDateTime(from, trip.timezone).toFormat('ccc');
    const position = { x: getX(from) + LABEL_MARGIN, y: LABEL_HEIGHT / 2 };
    const label = createLabel(weekday, position, 'start');
    return {
      line: createUpright(getX(from), 0),
      label: label.bounds.right < plotWidth ? label : null,
    };
  });
  const gridLines = [...speedLines, ...midnightLines];

  return {
    barWidth: barSpacing * BAR_WIDTH_FRACTION,
    /** Indexed by speed band. */
    barPaths: range(SPEED_BAND_COUNT).map((speedBand) =>
      createPathData(bars.filter((_, index) => profile.speedBands[index] === speedBand)),
    ),
    gridPath: createPathData(gridLines.map(({ line }) => line)),
    labels: gridLines.flatMap(({ label }) => label ?? []),
    getX,
    getTime,
  };
}
