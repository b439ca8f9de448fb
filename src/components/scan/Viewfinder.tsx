import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { hideToast, showToast } from '@/hooks/useToastStore';

import { CaptureControls } from './CaptureControls';
import { FramingGuide } from './FramingGuide';

interface ViewfinderProps {
  isCameraAllowed: boolean;
  hint: string;
  onPhoto: (uri: string) => void;
  onPickPhoto: () => void;
  onEnterManually: () => void;
  onClose: () => void;
}

export function Viewfinder({
  isCameraAllowed,
  hint,
  onPhoto,
  onPickPhoto,
  onEnterManually,
  onClose,
}: ViewfinderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { errorLog } = useServices();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const camera = useRef<CameraView>(null);
  const [isShutterReady, setIsShutterReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  // The previous screen's toast would cover the shutter.
  useEffect(hideToast, []);

  const reportFailure = (error: unknown) => {
    errorLog.recordError('takePhoto', error);
    showToast({ kind: 'problem', message: t('scan.captureFailed') });
  };

  const takePhoto = async () => {
    setIsShutterReady(false);
    try {
      const photo = await camera.current?.takePictureAsync();
      if (photo) onPhoto(photo.uri);
    } catch (error) {
      reportFailure(error);
    }
    setIsShutterReady(true);
  };

  return (
    <View style={[styles.fill, { backgroundColor: colors.surface }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.fill, { paddingTop: top }]}>
        {/* Only one camera preview can be active, so it unmounts under another screen. */}
        {isCameraAllowed && isFocused && (
          <View style={StyleSheet.absoluteFill}>
            <CameraView
              ref={camera}
              facing="back"
              enableTorch={isTorchOn}
              onCameraReady={() => setIsShutterReady(true)}
              onMountError={reportFailure}
              style={styles.fill}
            />
          </View>
        )}
        <NavigationHeader
          exit="close"
          onExit={onClose}
          action={
            <IconButton
              icon={isTorchOn ? 'flash' : 'flash-outline'}
              accessibilityLabel={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          }
        />
        <FramingGuide hint={hint} />
      </View>
      <CaptureControls
        isShutterReady={isShutterReady}
        onTakePhoto={takePhoto}
        onPickPhoto={onPickPhoto}
        onEnterManually={onEnterManually}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
