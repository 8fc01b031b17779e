import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from './header';
import { Column } from './layout';
import { space, useColors } from './theme';

export function ScreenFrame({ children }: { children: ReactNode }) {
  const colors = useColors();
  // Edge-to-edge Android does not resize for the keyboard either, so both platforms need padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

export function ScreenScrollView({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      // A hardware keyboard must be able to scroll a screen that has no control.
      focusable
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + space.lg }}
    >
      {children}
    </ScrollView>
  );
}

/** Keeps a screen's main action in view below its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Column
      gap="sm"
      padding="lg"
      style={{
        paddingTop: space.md,
        paddingBottom: insets.bottom + space.md,
        borderTopWidth: 1,
        borderColor: colors.border,
      }}
    >
      {children}
    </Column>
  );
}

export interface ScreenProps extends HeaderProps {
  children: ReactNode;
}

export function Screen({ children, ...header }: ScreenProps) {
  return (
    <ScreenFrame>
      <Header {...header} />
      {children}
    </ScreenFrame>
  );
}

export function ScrollScreen({ children, ...header }: ScreenProps) {
  return (
    <Screen {...header}>
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
