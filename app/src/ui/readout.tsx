import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { fonts, MAX_FIGURE_SCALE, space, useColors } from './theme';

export const NO_VALUE = '–';

interface ReadoutProps {
  label: string;
  value: string;
  unit?: string;
  size?: 'figureLarge' | 'figure' | 'figureSmall';
}

export function Readout({ label, value, unit = '', size = 'figure' }: ReadoutProps) {
  const colors = useColors();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit}`.trim()}
      style={[styles.cell, { backgroundColor: colors.panel }]}
    >
      <Text variant="label" color="onPanelMuted" maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
        {label}
      </Text>
      <View style={styles.figure}>
        <Text
          variant={size}
          color="onPanel"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FIGURE_SCALE}
          style={styles.value}
        >
          {value}
        </Text>
        {unit !== '' && (
          <Text
            variant="caption"
            color="onPanelMuted"
            maxFontSizeMultiplier={MAX_FIGURE_SCALE}
            style={styles.unit}
          >
            {unit}
          </Text>
        )}
      </View>
    </View>
  );
}

/** The gaps between the cells show the row's background as dividers. */
export function ReadoutRow({ children }: { children: ReactNode }) {
  const colors = useColors();
  return <View style={[styles.row, { backgroundColor: colors.panelBorder }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1, paddingTop: 1 },
  cell: {
    flex: 1,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  value: { flexShrink: 1 },
  unit: { fontFamily: fonts.display, fontSize: 16 },
});
