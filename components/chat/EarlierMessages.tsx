import { StyleSheet, View } from 'react-native';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { space } from '@/constants/theme';
import type { Earlier } from '@/hooks/chat/useThread';
import { t } from '@/i18n';

/** Stands above the first message. */
export function EarlierMessages({ state, load, name }: Earlier & { name: string }) {
  const note = (text: string) => (
    <Text variant="caption" tone="muted" align="center" style={styles.note}>
      {text}
    </Text>
  );
  const content = {
    none: note(t('chat.beginning', { name })),
    offline: note(t('chat.earlier.offline')),
    loading: <Spinner />,
    more: <TextButton label={t('chat.earlier.show')} onPress={load} />,
    failed: <TextButton label={t('chat.earlier.retry')} onPress={load} />,
  };
  return <View style={styles.slot}>{content[state]}</View>;
}

const styles = StyleSheet.create({
  note: { maxWidth: '100%' },
  slot: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
});
