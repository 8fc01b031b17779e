import type { UserSettings } from '@boat-logging/core/accounts/user';
import { formatCoordinates } from '@boat-logging/core/format/coordinates';
import type { RecorderReadout } from '@boat-logging/core/track/recorder';
import { StyleSheet } from 'react-native';
import { useUser } from '../../hooks/use-account';
import { IconLabel, type IconLabelProps } from '../../ui/icon-label';
import { Row } from '../../ui/layout';
import { MAX_FIGURE_SCALE, space, useColors } from '../../ui/theme';
import { PanelText } from './panel-text';

function describeStatus(
  { status, stillSince }: RecorderReadout,
  { autoStop }: UserSettings,
): IconLabelProps {
  if (status === 'acquiring') return { icon: 'crosshairs-question', text: 'Finding GPS' };
  if (status === 'paused') return { icon: 'pause', text: 'Paused, no GPS' };
  if (stillSince === null) return { icon: 'record-circle-outline', text: 'Logging' };
  return { icon: 'anchor', text: autoStop ? 'Still, Auto-Stop on' : 'Still' };
}

/** Without GPS the whole line turns orange, because small coloured text is lost in sunlight. */
export function RecordingStatus({ readout }: { readout: RecorderReadout }) {
  const colors = useColors();
  const status = describeStatus(readout, useUser());
  const hasGps = readout.status === 'recording';
  return (
    <Row isWrapping style={[styles.line, !hasGps && { backgroundColor: colors.signal }]}>
      <IconLabel
        {...status}
        color={hasGps ? 'onPanelAccent' : 'onSignal'}
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
      />
      {readout.lastFix && (
        <PanelText color={hasGps ? 'onPanel' : 'onSignal'}>
          {formatCoordinates(readout.lastFix)}
        </PanelText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
