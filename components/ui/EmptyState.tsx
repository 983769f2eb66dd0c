import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Arch } from '@/components/ui/Arch';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      <Arch centered width={84} height={104} style={styles.arch}>
        <Icon icon={icon} size={30} tone="accent" />
      </Arch>
      <Text role="heading" aria-level={2} variant="heading" style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" style={styles.words}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  arch: { marginBottom: space.md },
  words: { width: '100%', maxWidth: 320, textAlign: 'center' },
  action: { minWidth: 180, maxWidth: '100%', marginTop: space.lg },
});
