import { HOUR_MS } from '@boat-logging/core/time/durations';
import type { Weather } from '@boat-logging/core/weather/weather';
import { minBy, round } from 'es-toolkit';
import climate from './climate.json' with { type: 'json' };

/** The table has no gusts. This is a typical ratio over open sea. */
const GUST_FACTOR = 1.3;
const WEATHER_SYSTEM_PERIOD_HOURS = 53;
const DEGREES_PER_SOLAR_HOUR = 15;
const WARMEST_SOLAR_HOUR = 15;
/** The largest departures from the monthly means. */
const AMPLITUDES = { tempC: 1.5, windFraction: 0.3, windDirDeg: 30, pressureHpa: 4 };

/** The table omits the bands without data, so the nearest one stands in for them. */
function getMonthlyMeans(lat: number, t: number) {
  const bands = climate.bandsByMonth[new Date(t).getUTCMonth()] ?? [];
  const nearestBand = minBy(bands, (band) => Math.abs(band.lat - lat));
  if (!nearestBand) throw new RangeError(`t must be epoch milliseconds but is ${t}`);
  return nearestBand;
}

function describeSky(pressureAnomaly: number): string {
  if (pressureAnomaly > 0.5) return 'Mostly clear';
  return pressureAnomaly < -0.5 ? 'Overcast' : 'Partly cloudy';
}

/** The open-sea monthly means at `lat`, varied smoothly so that a trip's observations differ. */
export function estimateWeather(lat: number, lon: number, t: number): Weather {
  const means = getMonthlyMeans(lat, t);
  const solarHours = t / HOUR_MS + lon / DEGREES_PER_SOLAR_HOUR;
  const dayPhase = (2 * Math.PI * (solarHours - WARMEST_SOLAR_HOUR)) / 24;
  const systemPhase = (2 * Math.PI * t) / (WEATHER_SYSTEM_PERIOD_HOURS * HOUR_MS);
  const pressureAnomaly = Math.sin(systemPhase);
  const windKn = means.windKn * (1 - AMPLITUDES.windFraction * pressureAnomaly);
  const windDirDeg = means.windDirDeg + AMPLITUDES.windDirDeg * Math.cos(systemPhase);

  return {
    t,
    tempC: round(means.tempC + AMPLITUDES.tempC * Math.cos(dayPhase), 1),
    windKn: round(windKn, 1),
    windDirDeg: Math.round(windDirDeg + 360) % 360,
    gustKn: round(windKn * GUST_FACTOR, 1),
    pressureHpa: round(means.pressureHpa + AMPLITUDES.pressureHpa * pressureAnomaly, 1),
    waveHeightM: null,
    summary: describeSky(pressureAnomaly),
    source: 'estimate',
  };
}
