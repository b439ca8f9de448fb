import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { showToast } from '@/hooks/useToastStore';
import { useWrite } from '@/hooks/useWrite';
import { deleteReceipt } from '@/lib/receipts/deleteReceipt';

export function DeleteButton({ receiptId }: { receiptId: string }) {
  const { t } = useTranslation();
  const write = useWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmDeletion = async () => {
    setIsConfirming(false);
    const isDeleted = await write('deleteReceipt', (context) => deleteReceipt(context, receiptId));
    if (isDeleted) showToast({ kind: 'success', message: t('detail.deleted') });
  };

  return (
    <>
      <Button
        label={t('detail.delete')}
        icon="trash-outline"
        variant="destructiveText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          isDestructive
          title={t('detail.deleteTitle')}
          message={t('detail.deleteMessage')}
          confirmLabel={t('detail.deleteConfirm')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
