import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Note } from '@/components/ui/Note';
import { TextField } from '@/components/ui/TextField';
import type { ReceiptForm } from '@/hooks/useReceiptForm';

/** Appears once a scan has found a card, and stays while the user clears or corrects it. */
export function CardField({ form }: { form: ReceiptForm }) {
  const { t } = useTranslation();
  const [isEdited, setIsEdited] = useState(false);
  const { cardText } = form.values;
  if (cardText === '' && !isEdited) return null;
  return (
    <>
      <TextField
        label={t('review.cardLast4')}
        value={cardText}
        inputMode="numeric"
        maxLength={4}
        error={form.getError('cardText')}
        leading={
          <AppText aria-hidden variant="input" tone="textMuted">
            ••••
          </AppText>
        }
        onChangeText={(text) => {
          setIsEdited(true);
          form.setFields({ cardText: text });
        }}
      />
      <Note icon="lock-closed-outline" text={t('review.cardNote')} />
    </>
  );
}
