import type { Weather } from '@boat-logging/core/weather/weather';
import { describeWeather, formatWind } from '@boat-logging/core/weather/weather-labels';
import { useUser } from '../../hooks/use-account';
import { Text } from '../../ui/text';
import { formatBarometer } from './barometer-label';
import { WeatherCredit } from './weather-credit';

interface WeatherTextProps {
  weather: Weather | null;
  barometerReadingsHpa: (number | null)[];
  /** Shown when `weather` is null. */
  missingText?: string;
}

export function WeatherText({ weather, barometerReadingsHpa, missingText }: WeatherTextProps) {
  const { units } = useUser();
  const barometer = formatBarometer(barometerReadingsHpa);
  return (
    <>
      <Text variant="strong">{weather ? formatWind(weather, units) : missingText}</Text>
      {weather && (
        <Text variant="caption" color="textMuted">
          {describeWeather(weather).map((condition) => `${condition} · `)}
          <WeatherCredit source={weather.source} color="textMuted" />
        </Text>
      )}
      {barometer !== null && (
        <Text variant="caption" color="textMuted">
          {barometer}
        </Text>
      )}
    </>
  );
}
