import type { Position } from '@boat-logging/core/positions/position';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '../../services/tile-map';
import { Text } from '../../ui/text';
import { fonts, radius, space, useColors, type ColorName } from '../../ui/theme';
import { BoatIcon } from './markers';

const MARKER_SIZE = 76;
const ICON_COLORS = {
  own: 'signal',
  live: 'accent',
  stale: 'controlBorder',
} satisfies Record<string, ColorName>;

interface VesselIconProps {
  name: string;
  position: Position;
  kind: keyof typeof ICON_COLORS;
}

function VesselIcon({ name, position, kind }: VesselIconProps) {
  const colors = useColors();
  // The user's own name goes above, so that it stays readable beside a boat rafted alongside.
  const placement = kind === 'own' ? { top: space.xs } : { bottom: space.xs };
  return (
    <View style={styles.marker}>
      <BoatIcon cogDeg={kind === 'stale' ? null : position.cogDeg} color={ICON_COLORS[kind]} />
      <View style={[styles.label, placement, { backgroundColor: colors.text }]}>
        <Text color="surface" numberOfLines={1} allowFontScaling={false} style={styles.name}>
          {name}
        </Text>
      </View>
    </View>
  );
}

export function createVesselMarker({
  id,
  onPress,
  ...vessel
}: VesselIconProps & Pick<MapMarker, 'id' | 'onPress'>): MapMarker {
  return {
    id,
    onPress,
    position: vessel.position,
    accessibilityLabel: `Position of ${vessel.name}`,
    icon: <VesselIcon {...vessel} />,
    size: MARKER_SIZE,
  };
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    position: 'absolute',
    maxWidth: MARKER_SIZE,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  name: { fontFamily: fonts.display, fontSize: 13, lineHeight: 19 },
});
