import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useServices } from '@/hooks/useServices';
import { FixedColorSchemeContext } from '@/hooks/useTheme';
import { showToast } from '@/hooks/useToastStore';

import { Viewfinder } from './Viewfinder';

interface CaptureStepProps {
  hint: string;
  onPhoto: (uri: string) => void;
  onEnterManually: () => void;
  onClose: () => void;
}

/** The camera, or the explanation of a denied camera or photo library. */
export function CaptureStep(props: CaptureStepProps) {
  const { t } = useTranslation();
  const { photoPicker, errorLog, openSystemSettings } = useServices();
  const camera = useCameraPermission();
  const [isLibraryDenied, setIsLibraryDenied] = useState(false);

  const pickPhoto = async () => {
    try {
      const picked = await photoPicker.pickPhoto();
      setIsLibraryDenied(picked.kind === 'denied');
      if (picked.kind === 'picked') props.onPhoto(picked.uri);
    } catch (error) {
      errorLog.recordError('pickPhoto', error);
      showToast({ kind: 'problem', message: t('scan.pickFailed') });
    }
  };

  if (camera.status !== 'denied' && !isLibraryDenied) {
    return (
      <FixedColorSchemeContext value="dark">
        <Viewfinder {...props} isCameraAllowed={camera.status === 'granted'} onPickPhoto={pickPhoto} />
      </FixedColorSchemeContext>
    );
  }

  const source = isLibraryDenied ? 'library' : 'camera';
  const requestPermission = camera.status === 'denied' && !isLibraryDenied && camera.requestPermission;
  return (
    <ScrollScreen header={<NavigationHeader exit="close" onExit={props.onClose} />}>
      <StateView
        icon={isLibraryDenied ? 'images' : 'camera'}
        tone="warning"
        title={t(`scan.${source}DeniedTitle`)}
        message={t(`scan.${source}DeniedMessage`)}
      >
        {requestPermission && <Button label={t('scan.allowCamera')} onPress={requestPermission} />}
        <Button
          label={t('common.openSettings')}
          variant={requestPermission ? 'secondary' : 'primary'}
          onPress={openSystemSettings}
        />
        <Button label={t('scan.chooseFromLibrary')} variant="secondary" onPress={pickPhoto} />
        {camera.status === 'granted' ? (
          <Button label={t('scan.useCamera')} variant="secondary" onPress={() => setIsLibraryDenied(false)} />
        ) : (
          <Button label={t('scan.enterManually')} variant="secondary" onPress={props.onEnterManually} />
        )}
      </StateView>
    </ScrollScreen>
  );
}
