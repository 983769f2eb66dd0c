import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '@/components/ui/ErrorState';
import { space } from '@/constants/theme';
import { t } from '@/i18n';

interface QueryStateProps<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    isPaused?: boolean;
    refetch: () => unknown;
  };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Data that is already there stays on screen, whatever becomes of the next fetch. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>) {
  const { data, error, isPaused } = query;
  if (data !== undefined) return children(data);
  if (error || isPaused) {
    return (
      <ErrorState offline={isPaused} message={error?.message} onRetry={() => query.refetch()} />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('ui.loading')} style={styles.loading}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, flexShrink: 1, gap: space.lg, overflow: 'hidden' },
});
