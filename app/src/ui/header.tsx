import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { navigateBack } from './navigate-back';
import { Text } from './text';
import { MAX_CHROME_FONT_SCALE, space, useColors } from './theme';

/** The status bar's text is light on every screen, so it needs the panel behind it. */
export function StatusBarBackground() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return <View style={{ height: insets.top, backgroundColor: colors.panel }} />;
}

export function HeaderBar({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <View style={{ backgroundColor: colors.panel }}>
      <StatusBarBackground />
      <Row style={styles.bar}>{children}</Row>
    </View>
  );
}

export interface HeaderProps {
  title: string;
  /** Adds a back button, which goes here when there is no history. Tab screens omit it. */
  parentPath?: string;
  actions?: ReactNode;
}

export function Header({ title, parentPath, actions }: HeaderProps) {
  return (
    <HeaderBar>
      {parentPath && (
        <IconButton label="Back" icon="arrow-left" onPress={() => navigateBack(parentPath)} />
      )}
      <Text
        role="heading"
        variant={parentPath ? 'heading' : 'title'}
        color="onPanel"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={[styles.title, !parentPath && { marginLeft: space.md }]}
      >
        {title}
      </Text>
      {actions}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: space.xs },
  title: { flex: 1, marginRight: space.md },
});
