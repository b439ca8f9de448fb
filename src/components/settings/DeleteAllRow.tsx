import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { IconTile } from '@/components/ui/Tile';
import { useSettings } from '@/hooks/useSettings';

export function DeleteAllRow() {
  const { t } = useTranslation();
  const { deleteEverything } = useSettings();
  /** Null while the dialog is closed. */
  const [typedText, setTypedText] = useState<string | null>(null);
  const word = t('settings.deleteAllWord');

  const confirmDeletion = async () => {
    setTypedText(null);
    if (await deleteEverything()) router.dismissTo('/');
  };

  return (
    <>
      <Row
        title={t('settings.deleteAll')}
        titleTone="danger"
        leading={<IconTile icon="trash-outline" />}
        indicator={null}
        onPress={() => setTypedText('')}
      />
      {typedText !== null && (
        <Dialog
          isDestructive
          title={t('settings.deleteAllTitle')}
          message={t('settings.deleteAllMessage')}
          confirmLabel={t('settings.deleteAllConfirm')}
          isConfirmDisabled={typedText.trim().toUpperCase() !== word}
          onConfirm={confirmDeletion}
          onCancel={() => setTypedText(null)}
        >
          <TextField
            label={t('settings.deleteAllPrompt', { word })}
            value={typedText}
            autoCapitalize="characters"
            onChangeText={setTypedText}
          />
        </Dialog>
      )}
    </>
  );
}
