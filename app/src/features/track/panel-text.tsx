import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/text';
import { MAX_FIGURE_SCALE } from '../../ui/theme';

/** Text on the instrument panel, which does not scroll and so grows no more than its figures. */
export function PanelText({ style, ...props }: ComponentProps<typeof Text>) {
  return (
    <Text
      variant="caption"
      color="onPanelMuted"
      maxFontSizeMultiplier={MAX_FIGURE_SCALE}
      style={[styles.text, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'] } });
