import { SplashScreen } from 'expo-router';

export { AppShell as default } from '@/components/shell/AppShell';
export { CrashScreen as ErrorBoundary } from '@/components/shell/FailureScreen';

// A screen that a notification or a link opens has the list beneath it.
export const unstable_settings = { anchor: 'index' };

void SplashScreen.preventAutoHideAsync();
