import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors, type ColorName } from './theme';

/** A decorative square at the start of a row: filled, or dashed if it has an `outlineColor`. */
export function Badge({
  outlineColor,
  children,
}: {
  outlineColor?: ColorName;
  children: ReactNode;
}) {
  const colors = useColors();
  const paint = outlineColor
    ? [styles.outline, { borderColor: colors[outlineColor] }]
    : { backgroundColor: colors.panelBorder };
  return (
    <View aria-hidden style={[styles.badge, paint]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: { borderWidth: 1, borderStyle: 'dashed' },
});
