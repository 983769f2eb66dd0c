import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

export function FieldError({ message, id }: { message?: string | null; id?: string }) {
  // Only a browser speaks an alert of its own accord.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon icon={CircleAlert} size={18} tone="danger" />
      <Text id={id} role="alert" variant="captionStrong" tone="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  message: { flexShrink: 1 },
});
