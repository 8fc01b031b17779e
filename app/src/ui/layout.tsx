import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from './theme';

const MIN_TEXT_WIDTH = 140;

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space;
  padding?: keyof typeof space;
  /** Takes the parent's remaining space. */
  isFlexible?: boolean;
}

export function Column({ gap, padding, isFlexible, style, ...props }: LayoutProps) {
  const spacing = { gap: gap && space[gap], padding: padding && space[padding] };
  return <View style={[spacing, isFlexible && { flex: 1 }, style]} {...props} />;
}

export function Row({ isWrapping, style, ...props }: LayoutProps & { isWrapping?: boolean }) {
  return <Column style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />;
}

/** Fills the rest of a row with text. A `trailing` that would squeeze the text goes below it. */
export function RowContent({ trailing, children }: { trailing: ReactNode; children: ReactNode }) {
  return (
    <Row isFlexible isWrapping style={styles.content}>
      <View style={styles.text}>{children}</View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  content: { justifyContent: 'flex-end', columnGap: space.md, rowGap: space.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
});
