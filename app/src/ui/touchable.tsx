import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. Without it, a screen reader reads the text inside. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, (pressed || disabled) && { opacity: 0.55 }]}
      {...props}
    />
  );
}
