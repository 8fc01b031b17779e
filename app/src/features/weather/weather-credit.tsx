import type { Weather } from '@boat-logging/core/weather/weather';
import { describeWeatherSource } from '@boat-logging/core/weather/weather-labels';
import { Linking } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';

/** One word each, so that the credit shares a line with the weather and never breaks. */
const SOURCE_NAMES: Record<Weather['source'], string> = {
  'open-meteo': 'Open-Meteo.com',
  estimate: 'Estimated',
};

interface WeatherCreditProps extends Pick<Weather, 'source'> {
  color: ColorName;
  maxFontSizeMultiplier?: number;
}

export function WeatherCredit({ source, ...textProps }: WeatherCreditProps) {
  const { url } = describeWeatherSource(source);
  const [openUrl] = useAction((target: string) => Linking.openURL(target));
  if (url === null)
    return (
      <Text variant="caption" {...textProps}>
        {SOURCE_NAMES[source]}
      </Text>
    );
  return (
    <Text
      role="link"
      variant="caption"
      style={{ textDecorationLine: 'underline' }}
      onPress={() => openUrl(url)}
      {...textProps}
    >
      {SOURCE_NAMES[source]}
    </Text>
  );
}
