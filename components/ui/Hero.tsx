import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

interface HeroProps {
  /** Null while it is not yet known. */
  title: string | null;
  message: string;
  /** The title's rank: 1 where the screen's header has none. */
  level?: 1 | 2;
  /** Takes the screen's spare height, and stands in the middle of it. */
  fills?: boolean;
  action?: ButtonProps;
  children: ReactNode;
}

/** A picture over a title, which says where the person stands. */
export function Hero({ title, message, level = 2, fills, action, children }: HeroProps) {
  return (
    <View style={[styles.column, fills && styles.fills]}>
      <View style={styles.picture}>{children}</View>
      {title === null ? (
        <Skeleton height={34} />
      ) : (
        <Text role="heading" aria-level={level} aria-live="polite" variant="title" align="center">
          {title}
        </Text>
      )}
      <Text tone="muted" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.sm },
  fills: { flexGrow: 1, justifyContent: 'center' },
  picture: { alignItems: 'center', gap: space.md, marginBottom: space.xs },
  action: { alignSelf: 'center', minWidth: 180, maxWidth: '100%', marginTop: space.md },
});
