import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';
import { Notice } from '@/components/ui/Notice';
import type { ScannedPhoto } from '@/lib/drafts/scanPhoto';

/** Tells the user when a photo was changed or withheld because of a card number. */
export function PhotoNotice({ photo }: { photo: ScannedPhoto | null }) {
  const { t } = useTranslation();
  if (photo?.kind === 'withheld') {
    return (
      <Notice
        icon="eye-off-outline"
        title={t('review.photoWithheldTitle')}
        message={t(`review.photoWithheld.${photo.reason}`)}
      />
    );
  }
  return photo?.isRedacted ? <Note icon="shield-checkmark-outline" text={t('review.photoRedacted')} /> : null;
}
