import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';

import { fontAssets } from '@/constants/fonts';
import { type AppContext, openAppContext } from '@/lib/receipts/appContext';
import type { Services } from '@/lib/services/types';
import { loadSettings } from '@/lib/settings/settings';
import { DEFAULT_SETTINGS } from '@/lib/settings/types';
import { DatabaseVersionError } from '@/lib/storage/migrations';

import { useServices } from './useServices';
import { applySettings } from './useSettingsStore';
import { deferTemporaryFileCleanup } from './useTemporaryFileCleanup';

type Startup =
  | { status: 'pending' }
  | { status: 'ready'; context: AppContext }
  | { status: 'failed'; cause: 'newerVersion' | 'unreadable'; retry: () => void };

async function openApp(services: Services): Promise<AppContext> {
  try {
    const context = await openAppContext(deferTemporaryFileCleanup(services));
    applySettings(await loadSettings(context), services.getDeviceLanguageCodes());
    return context;
  } catch (error) {
    services.errorLog.recordError('openApp', error);
    applySettings(DEFAULT_SETTINGS, services.getDeviceLanguageCodes());
    throw error;
  }
}

/** Pending until the fonts, the theme and the language are all known, so that the first frame is the final one. */
export function useStartup(): Startup {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { data, error, refetch } = useQuery({
    queryKey: ['startup'],
    queryFn: () => openApp(services),
    structuralSharing: false,
  });

  if (!areFontsLoaded && !fontError) return { status: 'pending' };
  if (data) return { status: 'ready', context: data };
  if (!error) return { status: 'pending' };
  const cause = error instanceof DatabaseVersionError ? 'newerVersion' : 'unreadable';
  return { status: 'failed', cause, retry: () => void refetch() };
}
