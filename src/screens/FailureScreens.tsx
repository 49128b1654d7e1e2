import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { useRuntime } from '../hooks/useRuntime';
import { SPACING } from '../theme/metrics';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState icon="construct" title={t('errors.crashTitle')} body={t('errors.crashBody')}>
        <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
      </EmptyState>
    </ScrollView>
  );
}

export function ReadFailureScreen() {
  const { t } = useTranslation();
  const { store, device } = useRuntime();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState icon="file-tray" title={t('errors.readTitle')} body={t('errors.readBody')}>
        <Button label={t('common.tryAgain')} onPress={() => void store.loadRecords()} />
        <Button label={t('common.openAppInfo')} variant="plain" onPress={device.openAppInfo} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: SPACING.xxl },
});
