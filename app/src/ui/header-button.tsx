import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { MAX_CHROME_FONT_SCALE, space, TOUCH_TARGET } from './theme';
import { Touchable } from './touchable';

interface HeaderButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function HeaderButton({ label, icon, onPress }: HeaderButtonProps) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color="onPanelAccent" size={22} />
      <Text variant="strong" color="onPanelAccent" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {label}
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
