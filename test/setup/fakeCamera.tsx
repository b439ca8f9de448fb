import { createPermissionHook, type PermissionResponse, PermissionStatus } from 'expo';
import type { CameraViewProps } from 'expo-camera';
import { type Ref, useEffect, useEffectEvent, useImperativeHandle } from 'react';

interface CameraState {
  isGranted: boolean;
  canAskAgain: boolean;
  isTorchOn: boolean;
  /** When set, `takePictureAsync` rejects with it. */
  captureError: Error | null;
}

const INITIAL_STATE: CameraState = {
  isGranted: true,
  canAskAgain: false,
  isTorchOn: false,
  captureError: null,
};

/** The state behind the mock of expo-camera. */
export const fakeCamera = { ...INITIAL_STATE };

export function resetCamera() {
  Object.assign(fakeCamera, INITIAL_STATE);
}

async function getPermission(): Promise<PermissionResponse> {
  const { isGranted, canAskAgain } = fakeCamera;
  const status = isGranted ? PermissionStatus.GRANTED : PermissionStatus.DENIED;
  return { status, granted: isGranted, canAskAgain, expires: 'never' };
}

export const useCameraPermissions = createPermissionHook({
  getMethod: getPermission,
  requestMethod: getPermission,
});

async function takePictureAsync() {
  if (fakeCamera.captureError) throw fakeCamera.captureError;
  return { uri: 'file:///cache/camera.jpg' };
}

export function CameraView({ ref, enableTorch, onCameraReady }: CameraViewProps & { ref?: Ref<object> }) {
  const reportReady = useEffectEvent(() => onCameraReady?.());
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  useEffect(() => reportReady(), []);
  useEffect(() => {
    fakeCamera.isTorchOn = Boolean(enableTorch);
  }, [enableTorch]);
  return null;
}
