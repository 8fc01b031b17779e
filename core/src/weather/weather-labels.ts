import { compact, uniq } from 'es-toolkit/array';
import { isNotNil } from 'es-toolkit/predicate';
import type { UnitSystem } from '../accounts/user';
import { UNIT_DEFINITIONS } from '../format/units';
import { METRES_PER_NM } from '../geo/coordinates';
import type { WeatherObservation } from '../log-entries/log-entry';
import type { Weather } from './weather';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const MAX_SUMMARY_COUNT = 3;

interface SourceLabel {
  label: string;
  /** The source's licence requires this link wherever its data is displayed. */
  url: string | null;
}

const SOURCE_LABELS: Record<Weather['source'], SourceLabel> = {
  'open-meteo': { label: 'Weather data by Open-Meteo.com', url: 'https://open-meteo.com/' },
  estimate: { label: 'Estimated weather', url: null },
};

function getCompassPoint(directionDeg: number): string | undefined {
  const index = Math.round((directionDeg / 360) * COMPASS_POINTS.length);
  return COMPASS_POINTS[index % COMPASS_POINTS.length];
}

/** "12", "8–14" or "-2 to 3". Null if every value is null. */
function formatRange(values: (number | null)[], decimalCount = 0): string | null {
  const numbers = values.filter(isNotNil);
  if (numbers.length === 0) return null;
  // The round trip through Number turns "-0" into "0".
  const format = (value: number) => Number(value.toFixed(decimalCount)).toFixed(decimalCount);
  const min = format(Math.min(...numbers));
  const max = format(Math.max(...numbers));
  return uniq([min, max]).join(min.startsWith('-') ? ' to ' : '–');
}

function formatWindRange(readings: Weather[], units: UnitSystem): string | null {
  const { speedUnit, metresPerUnit } = UNIT_DEFINITIONS[units];
  const convertSpeeds = (speedsKn: (number | null)[]) =>
    speedsKn.filter(isNotNil).map((kn) => Math.round((kn * METRES_PER_NM) / metresPerUnit));

  const speeds = convertSpeeds(readings.map(({ windKn }) => windKn));
  if (speeds.length === 0) return null;
  const maxSpeed = Math.max(...speeds);
  const maxGust = Math.max(...convertSpeeds(readings.map(({ gustKn }) => gustKn)));
  const gusts = maxGust > maxSpeed ? `, gusts ${maxGust}` : '';
  if (maxSpeed === 0) return gusts ? `Calm${gusts} ${speedUnit}` : 'Calm';

  const directionsDeg = readings.map(({ windDirDeg }) => windDirDeg).filter(isNotNil);
  const points = directionsDeg.map(getCompassPoint);
  const direction = uniq(compact([points[0], points.at(-1)])).join(' to ') || 'Wind';
  return `${direction} ${formatRange(speeds)} ${speedUnit}${gusts}`;
}

function describeConditions(readings: Weather[]): string[] {
  const summaries = uniq(compact(readings.map(({ summary }) => summary.trim())));
  const temperature = formatRange(readings.map(({ tempC }) => tempC));
  const waveHeightsM = readings.map(({ waveHeightM }) => waveHeightM);
  const waveHeight = formatRange(waveHeightsM, 1);
  const pressure = formatRange(readings.map(({ pressureHpa }) => pressureHpa));
  return compact([
    summaries.length > MAX_SUMMARY_COUNT
      ? 'Changeable'
      : summaries.map((text, index) => (index === 0 ? text : text.toLowerCase())).join(', '),
    temperature && `${temperature} °C`,
    waveHeight && `Waves ${waveHeight} m`,
    pressure && `${pressure} hPa`,
  ]);
}

/** "SW 12 kn, gusts 18", "Calm" or "No wind data". */
export function formatWind(weather: Weather, units: UnitSystem): string {
  return formatWindRange([weather], units) ?? 'No wind data';
}

/**
 * The parts other than wind that have values: ["Overcast", "14 °C", "Waves 0.8 m", "1013 hPa"].
 * Both unit systems use these units.
 */
export function describeWeather(weather: Weather): string[] {
  return describeConditions([weather]);
}

export function describeWeatherSource(source: Weather['source']): SourceLabel {
  return SOURCE_LABELS[source];
}

/** The range of a trip's weather: ["SW to W 8–14 kn, gusts 18", "Overcast", "12–15 °C"]. */
export function summarizeWeather(observations: WeatherObservation[], units: UnitSystem): string[] {
  const readings = observations.map(({ weather }) => weather).filter(isNotNil);
  const parts = compact([formatWindRange(readings, units), ...describeConditions(readings)]);
  if (parts.length === 0) {
    const pressure = formatRange(observations.map(({ barometerHpa }) => barometerHpa));
    return compact(['No weather recorded', pressure && `Barometer ${pressure} hPa`]);
  }

  const estimateCount = readings.filter(({ source }) => source === 'estimate').length;
  const missingCount = observations.length - readings.length;
  return compact([
    estimateCount > 0 && (estimateCount === readings.length ? 'Estimated' : 'Partly estimated'),
    ...parts,
    missingCount > 0 && `${missingCount} of ${observations.length} readings missing`,
  ]);
}
