import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useColors } from '../ui/theme';
import { useAppFonts } from '../ui/use-app-fonts';
import { LoadingState } from '../ui/empty-state';

export function ScreenStack() {
  const colors = useColors();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  );
}

export function RootLayout() {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return <LoadingState />;
  return (
    <>
      <StatusBar style="light" />
      <ScreenStack />
    </>
  );
}
