import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useServices } from '@/hooks/useServices';

interface FailureProps {
  cause: 'unreadable' | 'newerVersion' | 'crash';
  onRetry: () => void;
}

export function FailureView({ cause, onRetry }: FailureProps) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <StateView
        icon="alert"
        tone="warning"
        title={t(`failures.${cause}.title`)}
        message={t(`failures.${cause}.message`)}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </StateView>
    </ScrollView>
  );
}

export function FailureScreen(props: FailureProps) {
  return (
    <Screen>
      <FailureView {...props} />
    </Screen>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { errorLog } = useServices();
  useEffect(() => errorLog.recordError('render', error), [errorLog, error]);
  return <FailureScreen cause="crash" onRetry={() => void retry()} />;
}
