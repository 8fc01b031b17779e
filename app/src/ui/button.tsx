import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { MAX_FIGURE_SCALE, radius, space, TOUCH_TARGET, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

type Variant = 'primary' | 'secondary' | 'plain' | 'signal' | 'destructive' | 'panel';

const VARIANTS: Record<Variant, { content: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { content: 'onAccent', fill: 'accent' },
  secondary: { content: 'accent', border: 'controlBorder' },
  plain: { content: 'accent' },
  signal: { content: 'onSignal', fill: 'signal' },
  destructive: { content: 'alert', border: 'alert' },
  panel: { content: 'onPanel', fill: 'panelBorder' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  isLarge?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLarge,
  isBusy,
  isDisabled,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { content, fill, border } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isBusy === true || isDisabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        isLarge && styles.large,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: 1 },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} color={content} size={isLarge ? 32 : 22} />}
      <Text
        variant={isLarge ? 'title' : 'strong'}
        color={content}
        isCentered
        maxFontSizeMultiplier={variant === 'panel' ? MAX_FIGURE_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  large: { minHeight: 76 },
  label: { flexShrink: 1 },
});
