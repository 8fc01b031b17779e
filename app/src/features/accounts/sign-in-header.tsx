import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/theme';
import { Seascape } from './seascape';

/** Takes whatever height the form leaves. */
export function SignInHeader() {
  const colors = useColors();
  return (
    <View style={{ flexGrow: 1, backgroundColor: colors.panel }}>
      <View style={styles.introduction}>
        <Text role="heading" variant="figure" color="onPanel">
          Boat Logging
        </Text>
        <Text color="onPanelMuted">
          The logbook that writes itself. Tap Start and cast off, with or without a signal.
        </Text>
      </View>
      <Seascape />
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: space.xs, paddingTop: space.xl, paddingHorizontal: space.lg },
});
