import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '../../services/tile-map';
import { Icon } from '../../ui/icon';
import { useColors } from '../../ui/theme';

const SIZE = 30;
/** One element for every position, since Android redraws a marker whose icon changes. */
const ICON = <SplitIcon />;

function SplitIcon() {
  const colors = useColors();
  return (
    <View style={[styles.icon, { backgroundColor: colors.signal, borderColor: colors.surface }]}>
      <Icon name="content-cut" size={16} color="onSignal" />
    </View>
  );
}

export function createSplitMarker(position: Coordinates): MapMarker {
  return {
    id: 'split',
    accessibilityLabel: 'Split point',
    position,
    icon: ICON,
    size: SIZE,
  };
}

const styles = StyleSheet.create({
  icon: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
