import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { usePhotoScan } from '@/hooks/usePhotoScan';
import type { ScannedPhoto } from '@/lib/drafts/scanPhoto';

import { CaptureStep } from './CaptureStep';
import { ProcessingStep } from './ProcessingStep';

interface PhotoScannerProps {
  /** Whether the photo continues a receipt that already has one. */
  isContinuation?: boolean;
  /** `rows` is null when the user chose to type the details. */
  onFinish: (rows: string[] | null, photo: ScannedPhoto | null) => void;
  onClose: () => void;
}

export function PhotoScanner({ isContinuation = false, onFinish, onClose }: PhotoScannerProps) {
  const { t } = useTranslation();
  const { step, processPhoto, returnToCapture } = usePhotoScan(onFinish);

  switch (step.name) {
    case 'capture':
      return (
        <CaptureStep
          hint={t(isContinuation ? 'scan.nextPartHint' : 'scan.hint')}
          onPhoto={processPhoto}
          onEnterManually={() => onFinish(null, null)}
          onClose={onClose}
        />
      );
    case 'processing':
      return <ProcessingStep uri={step.uri} onCancel={returnToCapture} />;
    case 'unreadable':
      return (
        <ScrollScreen header={<NavigationHeader exit="close" onExit={onClose} />}>
          <StateView
            icon="alert"
            tone="warning"
            title={t('scan.unreadableTitle')}
            message={t('scan.unreadableMessage')}
          >
            <Button label={t('common.retry')} onPress={returnToCapture} />
            <Button
              label={t('scan.enterManually')}
              variant="secondary"
              onPress={() => onFinish(null, step.photo)}
            />
          </StateView>
        </ScrollScreen>
      );
  }
}
