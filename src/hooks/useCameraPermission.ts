import { useCameraPermissions } from 'expo-camera';

import { useForegroundEffect } from './useForegroundEffect';

type CameraPermission =
  | { status: 'pending' | 'granted' }
  | {
      status: 'denied';
      /** Null once the OS no longer shows its prompt. */
      requestPermission: (() => void) | null;
    };

/** Asks on mount, and checks again when the user returns from the system settings. */
export function useCameraPermission(): CameraPermission {
  const [permission, requestPermission, checkPermission] = useCameraPermissions({ request: true });
  useForegroundEffect(() => void checkPermission());
  if (!permission) return { status: 'pending' };
  if (permission.granted) return { status: 'granted' };
  return {
    status: 'denied',
    requestPermission: permission.canAskAgain ? () => void requestPermission() : null,
  };
}
