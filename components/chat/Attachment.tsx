import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/constants/theme';

interface AttachmentProps {
  removeLabel: string;
  onRemove: () => void;
  children: ReactNode;
}

/** Something that will go with the message being written. */
export function Attachment({ removeLabel, onRemove, children }: AttachmentProps) {
  return (
    <Card style={styles.card}>
      {children}
      <IconButton variant="plain" icon={X} label={removeLabel} onPress={onRemove} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: space.xs,
  },
});
