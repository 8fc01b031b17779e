import type { Weather } from '@boat-logging/core/weather/weather';
import { describeWeather, formatWind } from '@boat-logging/core/weather/weather-labels';
import { uniq } from 'es-toolkit/array';
import { useUser } from '../../hooks/use-account';
import { Text } from '../../ui/text';
import { WeatherCredit } from './weather-credit';

/** "Barometer 1013.2 hPa", or "Barometer 1013.2 to 1009.8 hPa" from the first reading to the last. */
function describeBarometer(readingsHpa: number[]): string[] {
  const ends = [...readingsHpa.slice(0, 1), ...readingsHpa.slice(-1)];
  const range = uniq(ends.map((hpa) => hpa.toFixed(1))).join(' to ');
  return range === '' ? [] : [`Barometer\u00a0${range} hPa`];
}

interface WeatherTextProps {
  weather: Weather | null;
  barometerReadingsHpa: (number | null)[];
  /** Shown when `weather` is null. */
  missingText?: string;
  isOnPanel?: boolean;
}

export function WeatherText({
  weather,
  barometerReadingsHpa,
  missingText,
  isOnPanel,
}: WeatherTextProps) {
  const { units } = useUser();
  const mutedColor = isOnPanel ? 'onPanelMuted' : 'textMuted';
  const details = [
    ...(weather ? describeWeather(weather) : []),
    ...describeBarometer(barometerReadingsHpa.filter((hpa) => hpa !== null)),
  ];
  return (
    <>
      <Text variant="strong" color={isOnPanel ? 'onPanel' : 'text'}>
        {weather ? formatWind(weather, units) : missingText}
      </Text>
      {(weather !== null || details.length > 0) && (
        <Text variant="caption" color={mutedColor}>
          {(weather ? [...details, ''] : details).join(' · ')}
          {weather && <WeatherCredit source={weather.source} color={mutedColor} />}
        </Text>
      )}
    </>
  );
}
