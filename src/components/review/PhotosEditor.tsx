import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from '@/components/receipts/PhotoThumbnail';
import { PhotoScanner } from '@/components/scan/PhotoScanner';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { FullScreenModal } from '@/components/ui/Overlay';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { IconTile } from '@/components/ui/Tile';
import { spacing } from '@/constants/theme';
import { useDraftEnvironment } from '@/hooks/useDraftEnvironment';
import type { ReceiptForm } from '@/hooks/useReceiptForm';
import { showToast } from '@/hooks/useToastStore';
import { mergeScan } from '@/lib/drafts/mergeScan';
import type { ScannedPhoto } from '@/lib/drafts/scanPhoto';
import { appendPhoto } from '@/lib/forms/draftEdits';
import { MAX_PHOTO_COUNT } from '@/lib/receipts/limits';

interface PhotosEditorProps {
  form: ReceiptForm;
  onPhotoScanned: (photo: ScannedPhoto) => void;
}

export function PhotosEditor({ form, onPhotoScanned }: PhotosEditorProps) {
  const { t } = useTranslation();
  const environment = useDraftEnvironment();
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const { photos } = form.values;
  const closeScanner = () => setIsScannerOpen(false);

  const addScan = (rows: string[] | null, photo: ScannedPhoto | null) => {
    closeScanner();
    form.editDraft((draft) => appendPhoto(rows ? mergeScan(draft, rows, environment) : draft, photo));
    if (photo) onPhotoScanned(photo);
    // The notice with the reason is at the top of the form, out of view from here.
    if (photo?.kind === 'withheld') showToast({ kind: 'problem', message: t('review.photoWithheldTitle') });
  };

  return (
    <Section label={t('review.photos')}>
      <RowGroup>
        {photos.length > 0 && (
          <View style={styles.photos}>
            {photos.map((photo, index) => (
              <View key={photo.kind === 'stored' ? photo.fileName : photo.uri} style={styles.photo}>
                <PhotoThumbnail photo={photo} />
                <IconButton
                  icon="trash-outline"
                  fill="none"
                  accessibilityLabel={t('review.removePhoto', { number: index + 1 })}
                  onPress={() => form.setFields({ photos: photos.filter((other) => other !== photo) })}
                />
              </View>
            ))}
          </View>
        )}
        {photos.length < MAX_PHOTO_COUNT && (
          <Row
            title={t('review.addPhoto')}
            subtitle={photos.length > 0 ? t('review.addPhotoHint') : undefined}
            leading={<IconTile icon="camera-outline" />}
            onPress={() => setIsScannerOpen(true)}
          />
        )}
      </RowGroup>
      {isScannerOpen && (
        <FullScreenModal onClose={closeScanner}>
          <PhotoScanner isContinuation={photos.length > 0} onFinish={addScan} onClose={closeScanner} />
        </FullScreenModal>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  photos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: 14,
    paddingTop: 14,
  },
  photo: { alignItems: 'center' },
});
