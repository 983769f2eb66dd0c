import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { Curtain } from '@/components/shell/Curtain';
import { ErrorState } from '@/components/ui/ErrorState';
import { t } from '@/i18n';
import { reportError } from '@/services/crashReports';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportError(error), [error]);
  return (
    <Curtain>
      <ErrorState message={t('common.crash')} onRetry={retry} />
    </Curtain>
  );
}
