import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWrite } from '@/hooks/useWrite';
import { exportReceipts } from '@/lib/transfer/exportReceipts';
import { importReceipts, type ImportResult } from '@/lib/transfer/importReceipts';

function ImportOutcome({ result }: { result: Exclude<ImportResult, { kind: 'cancelled' }> }) {
  const { t } = useTranslation();
  const isImported = result.kind === 'imported';
  const title = t(isImported ? 'transfer.importedTitle' : 'transfer.refusedTitle');
  const message = isImported ? t('transfer.importedMessage', result) : t(`transfer.refused.${result.cause}`);
  useAnnouncement(`${title}. ${message}`);
  return (
    <View role="alert">
      <Notice
        icon={isImported ? 'checkmark-circle' : 'alert-circle'}
        tone={isImported ? 'success' : 'danger'}
        title={title}
        message={message}
      />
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
      {importResult && importResult.kind !== 'cancelled' && <ImportOutcome result={importResult} />}
    </ScrollScreen>
  );
}
