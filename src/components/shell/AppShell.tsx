import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/ui/ToastHost';
import { OpenAppContext } from '@/hooks/useAppContext';
import { useStartup } from '@/hooks/useStartup';
import { createQueryClient } from '@/hooks/useStoredData';
import { useTheme } from '@/hooks/useTheme';
import { TodayContext, useCurrentDate } from '@/hooks/useToday';

import { AppNavigator } from './AppNavigator';
import { FailureScreen } from './FailureScreen';

/** Renders nothing, under the splash screen, until startup has succeeded or failed. */
function StartedApp() {
  const startup = useStartup();
  const today = useCurrentDate();
  const { colors, colorScheme } = useTheme();
  const isPending = startup.status === 'pending';

  useEffect(() => {
    if (isPending) return;
    // The native root view shows behind screen transitions and the keyboard.
    void setBackgroundColorAsync(colors.background);
    void SplashScreen.hideAsync();
  }, [isPending, colors]);

  if (isPending) return null;
  return (
    <TodayContext value={today}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {startup.status === 'ready' ? (
        <OpenAppContext value={startup.context}>
          <startup.context.photoRedactor.Host />
          <AppNavigator />
          <ToastHost />
        </OpenAppContext>
      ) : (
        <FailureScreen cause={startup.cause} onRetry={startup.retry} />
      )}
    </TodayContext>
  );
}

export function AppShell() {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StartedApp />
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
