import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/Screen';
import { useWrite } from '@/hooks/useWrite';
import { exportReceipts } from '@/lib/transfer/exportReceipts';
import { importReceipts, type ImportResult } from '@/lib/transfer/importReceipts';

function ImportOutcome({ result }: { result: ImportResult }) {
  const { t } = useTranslation();
  if (result.kind === 'cancelled') return null;
  return (
    <View role="alert" aria-live="polite">
      {result.kind === 'imported' ? (
        <Notice
          icon="checkmark-circle"
          tone="success"
          title={t('transfer.importedTitle')}
          message={t('transfer.importedMessage', result)}
        />
      ) : (
        <Notice
          icon="alert-circle"
          tone="danger"
          title={t('transfer.refusedTitle')}
          message={t(`transfer.refused.${result.cause}`)}
        />
      )}
    </View>
  );
}

export function TransferScreen() {
  const { t } = useTranslation();
  const write = useWrite();
  const [runningTask, setRunningTask] = useState<'export' | 'import' | null>(null);
  const [importResult, setImportResult] = useState<ImportResult | null>(null);

  const exportFile = async () => {
    setRunningTask('export');
    await write('exportReceipts', exportReceipts, t('transfer.exportFailed'));
    setRunningTask(null);
  };

  const importFile = async () => {
    setRunningTask('import');
    setImportResult(null);
    await write(
      'importReceipts',
      (context) => importReceipts(context).then(setImportResult),
      t('transfer.importFailed'),
    );
    setRunningTask(null);
  };

  return (
    <ScrollScreen header={<NavigationHeader title={t('transfer.title')} />}>
      <Notice
        icon="share-outline"
        tone="textSecondary"
        title={t('transfer.exportTitle')}
        message={t('transfer.exportMessage')}
      >
        <Button label={t('transfer.export')} isBusy={runningTask === 'export'} onPress={exportFile} />
      </Notice>
      <Notice
        icon="download-outline"
        tone="textSecondary"
        title={t('transfer.importTitle')}
        message={t('transfer.importMessage')}
      >
        <Button
          label={t('transfer.import')}
          variant="secondary"
          isBusy={runningTask === 'import'}
          onPress={importFile}
        />
      </Notice>
      {importResult && <ImportOutcome result={importResult} />}
    </ScrollScreen>
  );
}
