import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

const GRID_PATH = 'M0 40H400M0 100H400M50 0V140M125 0V140M200 0V140M275 0V140M350 0V140';
const TRACK_PATH = 'M32 116C70 118 88 110 104 92L134 58L188 104L238 46L274 78C296 74 318 62 338 46';

export function SignInHeader() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: colors.panel, paddingTop: insets.top }}>
      <View aria-hidden style={styles.illustration}>
        <Svg width="100%" height="100%" viewBox="0 0 400 140" fill="none">
          <Path d={GRID_PATH} stroke={colors.panelBorder} />
          <Path
            d={TRACK_PATH}
            stroke={colors.onPanelAccent}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          <Circle
            cx={32}
            cy={116}
            r={6}
            fill={colors.panel}
            stroke={colors.onPanelAccent}
            strokeWidth={3}
          />
          <Path d="M358 30L346 60L340 45L325 42Z" fill={colors.signal} />
        </Svg>
      </View>
      <Column gap="xs" padding="lg">
        <Text role="heading" variant="figure" color="onPanel">
          Boat Logging
        </Text>
        <Text color="onPanelMuted">One tap, and the log writes itself. No signal needed.</Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({ illustration: { aspectRatio: 400 / 140 } });
