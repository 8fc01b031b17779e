import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Overlay } from './overlay';
import { Text } from './text';
import { MAX_CHROME_FONT_SCALE, radius, space, useColors } from './theme';

interface SheetProps {
  title: string;
  /** For content whose height changes while the user types. */
  isFullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ title, isFullHeight, onClose, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} alignment="flex-end" onClose={onClose}>
      <View
        style={[
          styles.sheet,
          isFullHeight && { flex: 1 },
          { backgroundColor: colors.surface, paddingBottom: insets.bottom },
        ]}
      >
        <Row style={[styles.header, { borderColor: colors.border }]}>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton label="Close" icon="close" color="textMuted" onPress={onClose} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxHeight: '85%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { padding: space.xs, paddingLeft: space.lg, borderBottomWidth: 1 },
  title: { flex: 1, minWidth: 0 },
});
