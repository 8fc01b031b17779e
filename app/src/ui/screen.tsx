import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from './header';
import { space, useColors } from './theme';

export interface ScreenProps extends HeaderProps {
  children: ReactNode;
}

export function Screen({ children, ...header }: ScreenProps) {
  const colors = useColors();
  // Edge-to-edge Android does not resize for the keyboard either, so both platforms need padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <Header {...header} />
      {children}
    </KeyboardAvoidingView>
  );
}

export function ScrollScreen({ children, ...header }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <Screen {...header}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + space.lg }}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
