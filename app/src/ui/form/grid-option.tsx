import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../text';
import { radius, TOUCH_TARGET, useColors } from '../theme';
import { Touchable } from '../touchable';

interface GridOptionProps {
  label: string;
  text: string;
  isSelected: boolean;
  isDisabled?: boolean;
  style: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** One day, hour or minute in a picker's grid. */
export function GridOption({ text, isSelected, isDisabled, style, ...touchable }: GridOptionProps) {
  const colors = useColors();
  return (
    <Touchable
      {...touchable}
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      style={[styles.option, isSelected && { backgroundColor: colors.accent }, style]}
    >
      <Text
        variant={isDisabled ? 'body' : 'strong'}
        color={isSelected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1.5}
        isCentered
      >
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.control },
});
