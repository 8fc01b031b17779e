import type { Weather } from '@boat-logging/core/weather/weather';
import { describeWeatherSource } from '@boat-logging/core/weather/weather-labels';
import { Linking } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';

export function WeatherCredit({ source, color }: { source: Weather['source']; color: ColorName }) {
  const { label, url } = describeWeatherSource(source);
  const [openUrl] = useAction((target: string) => Linking.openURL(target));
  if (url === null)
    return (
      <Text variant="caption" color={color}>
        {label}
      </Text>
    );
  return (
    <Text
      role="link"
      variant="caption"
      color={color}
      style={{ textDecorationLine: 'underline' }}
      onPress={() => openUrl(url)}
    >
      {label}
    </Text>
  );
}
