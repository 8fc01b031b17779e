import { formatTime } from '@boat-logging/core/format/time';
import type { WeatherObservation } from '@boat-logging/core/log-entries/log-entry';
import { describeWeather, formatWind } from '@boat-logging/core/weather/weather-labels';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../hooks/use-account';
import { useQuery } from '../../hooks/use-observable';
import { useServices } from '../../hooks/use-runtime';
import { Row } from '../../ui/layout';
import { MAX_FIGURE_SCALE, space, useColors } from '../../ui/theme';
import { observeActiveEntries } from '../log-entries/queries';
import { PanelText } from '../track/panel-text';
import { formatBarometer } from './barometer-label';
import { WeatherCredit } from './weather-credit';

/** The barometer is shown only when there is no weather. */
function ObservationLines({ t, weather, barometerHpa }: WeatherObservation & { t: number }) {
  const { clock } = useServices();
  const { units } = useUser();
  return (
    <>
      <Row gap="sm" style={styles.line}>
        <PanelText variant="strong" color="onPanel" style={styles.reading}>
          {weather ? formatWind(weather, units) : 'No weather available'}
        </PanelText>
        {weather && (
          <WeatherCredit
            source={weather.source}
            color="onPanelMuted"
            maxFontSizeMultiplier={MAX_FIGURE_SCALE}
          />
        )}
      </Row>
      <Row gap="sm" style={styles.line}>
        <PanelText style={styles.reading}>
          {weather ? describeWeather(weather).join(' · ') : formatBarometer([barometerHpa])}
        </PanelText>
        <PanelText>{formatTime(t, clock.getTimeZone())}</PanelText>
      </Row>
    </>
  );
}

/** The running trip's latest observation. */
export function CurrentWeather() {
  const colors = useColors();
  const observation = useQuery(observeActiveEntries)
    ?.flatMap(({ t, content }) => (content.kind === 'weather' ? { ...content, t } : []))
    .at(-1);

  return (
    <View
      role="group"
      aria-label="Weather"
      style={[styles.weather, { borderColor: colors.panelBorder }]}
    >
      {observation ? (
        <ObservationLines {...observation} />
      ) : (
        <PanelText>Waiting for the weather</PanelText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  weather: { paddingHorizontal: space.lg, paddingTop: space.sm, borderTopWidth: 1 },
  line: { alignItems: 'baseline' },
  reading: { flex: 1 },
});
