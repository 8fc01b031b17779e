import type { Weather } from '@boat-logging/core/weather/weather';
import { describeWeather, formatWind } from '@boat-logging/core/weather/weather-labels';
import { compact } from 'es-toolkit/array';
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
  const conditions = weather ? describeWeather(weather) : [];
  const details = compact([...conditions, formatBarometer(barometerReadingsHpa)]);
  return (
    <>
      <Text variant="strong">{weather ? formatWind(weather, units) : missingText}</Text>
      {(weather !== null || details.length > 0) && (
        <Text variant="caption" color="textMuted">
          {(weather ? [...details, ''] : details).join(' · ')}
          {weather && <WeatherCredit source={weather.source} color="textMuted" />}
        </Text>
      )}
    </>
  );
}
