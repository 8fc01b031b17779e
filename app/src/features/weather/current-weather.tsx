import { formatTime } from '@boat-logging/core/format/time';
import { StyleSheet } from 'react-native';
import { useQuery } from '../../hooks/use-observable';
import { useServices } from '../../hooks/use-runtime';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/theme';
import { observeActiveEntries } from '../log-entries/queries';
import { WeatherText } from './weather-text';

/** The running trip's latest observation. The barometer is shown only when there is no weather. */
export function CurrentWeather() {
  const colors = useColors();
  const { clock } = useServices();
  const observation = useQuery(observeActiveEntries)
    ?.flatMap(({ t, content }) => (content.kind === 'weather' ? { ...content, t } : []))
    .at(-1);

  return (
    <Row
      role="group"
      aria-label="Weather"
      gap="md"
      style={[styles.row, { borderColor: colors.panelBorder }]}
    >
      <Column style={styles.icon}>
        <Icon name="weather-windy" color="onPanelAccent" />
        {observation && (
          <Text variant="caption" color="onPanelMuted">
            {formatTime(observation.t, clock.getTimeZone())}
          </Text>
        )}
      </Column>
      <Column isFlexible>
        <WeatherText
          isOnPanel
          weather={observation?.weather ?? null}
          barometerReadingsHpa={observation?.weather === null ? [observation.barometerHpa] : []}
          missingText={observation ? 'No weather available' : 'Waiting for the weather'}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingTop: space.sm, borderTopWidth: 1 },
  icon: { alignItems: 'center' },
});
