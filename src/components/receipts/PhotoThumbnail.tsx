import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { radius } from '@/constants/theme';
import { usePhotoUri } from '@/hooks/useStoredData';
import { useTheme } from '@/hooks/useTheme';
import type { DraftPhoto } from '@/lib/receipts/types';

// Uncached, so that deleting a receipt leaves no copy of its photo in the image cache.
const PhotoImage = ({ uri }: { uri: string }) => (
  <Image
    source={{ uri }}
    cachePolicy="none"
    contentFit="cover"
    contentPosition="top"
    style={StyleSheet.absoluteFill}
  />
);

function StoredPhotoImage({ fileName }: { fileName: string }) {
  const uri = usePhotoUri(fileName).data;
  return uri ? <PhotoImage uri={uri} /> : null;
}

/** Shows a placeholder for a receipt without a photo, and for a photo whose file is missing. */
export function PhotoThumbnail({ photo }: { photo: DraftPhoto | undefined }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: colors.surfaceRaised, borderColor: colors.border }]}
    >
      <Icon name={photo ? 'image-outline' : 'receipt-outline'} size={24} tone="textMuted" />
      {photo?.kind === 'temporary' && <PhotoImage uri={photo.uri} />}
      {photo?.kind === 'stored' && <StoredPhotoImage fileName={photo.fileName} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 56,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
