import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { space, TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export function TrackMeButton() {
  return (
    <Touchable label="Track Me" onPress={() => router.push('/track-me')} style={styles.button}>
      <Icon name="access-point" color="onPanelAccent" size={22} />
      <Text variant="strong" color="onPanelAccent" maxFontSizeMultiplier={1.3}>
        Track Me
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    marginLeft: 'auto',
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
