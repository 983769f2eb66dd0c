import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { space } from '@/constants/theme';
import { t } from '@/i18n';

interface TopicProps {
  title: string;
  /** Given while there is an answer to take back. */
  onClear?: () => void;
  children: ReactNode;
}

export function Topic({ title, onClear, children }: TopicProps) {
  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
          {title}
        </Text>
        {onClear && (
          <TextButton
            label={t('intentions.clear')}
            aria-label={t('intentions.clearAnswer', { title })}
            onPress={onClear}
            style={styles.clear}
          />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
  clear: { alignItems: 'flex-end', marginVertical: -space.md },
});
