import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useColors } from '../theme';

/** Puts `FieldCell`s side by side if their values fit, and below each other if not. */
export function FieldRow({ children }: { children: ReactNode }) {
  return <View style={styles.fieldRow}>{children}</View>;
}

export function FieldCell({ children }: { children: ReactNode }) {
  return <View style={styles.fieldCell}>{children}</View>;
}

/** Lets rows run edge to edge inside a form's padding. */
export function FormRows({ children }: { children: ReactNode }) {
  const colors = useColors();
  return <View style={[styles.formRows, { borderColor: colors.border }]}>{children}</View>;
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.lg },
  fieldCell: { flexGrow: 1, flexShrink: 1 },
  formRows: { marginHorizontal: -space.lg, borderTopWidth: 1 },
});
