import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';

import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useTheme } from '@/hooks/useTheme';

export function AppNavigator() {
  const { colors, colorScheme } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  useAppLifecycle();

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  );
}
