import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon, type IconName } from './icon';
import { useColors } from './theme';

const SIZE = 112;
const CENTER = SIZE / 2;
const TICK_RADIUS = 49;
const TICK_WIDTH = 1.5;
const TICK_COUNT = 32;
const TICK_GAP = (2 * Math.PI * TICK_RADIUS) / TICK_COUNT - TICK_WIDTH;

/** A large icon on a compass card. */
export function CompassIcon({ name }: { name: IconName }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.card, { backgroundColor: colors.accentSurface }]}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={TICK_RADIUS}
          fill="none"
          stroke={colors.accent}
          strokeOpacity={0.45}
          strokeWidth={5}
          strokeDasharray={[TICK_WIDTH, TICK_GAP]}
          strokeDashoffset={TICK_WIDTH / 2}
        />
      </Svg>
      <Icon name={name} color="accent" size={48} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: SIZE,
    height: SIZE,
    borderRadius: CENTER,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
