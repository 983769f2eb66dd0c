import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { whenOf } from '@/components/chat/wording';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import type { Receipt } from '@/domain/chat/rows';
import { t } from '@/i18n';

const ICONS = { sending: Clock, sent: Check, read: CheckCheck };

interface ReceiptLineProps {
  receipt: Receipt;
  now: number;
  /** Offers what can be done about a message that failed. */
  onMend: () => void;
}

export function ReceiptLine({ receipt, now, onMend }: ReceiptLineProps) {
  if (receipt.state === 'failed') {
    return (
      <Touchable onPress={onMend} style={styles.line}>
        <Text role="alert" variant="caption" tone="danger" align="right" style={styles.reason}>
          {t('chat.receipt.failed', { reason: receipt.reason })}
        </Text>
        <Icon icon={CircleAlert} size={20} tone="danger" />
      </Touchable>
    );
  }
  const when = receipt.state === 'read' ? whenOf(receipt.at, now) : '';
  return (
    <View style={styles.line}>
      <Icon icon={ICONS[receipt.state]} size={14} tone="muted" />
      <Text variant="caption" tone="muted">
        {t(`chat.receipt.${receipt.state}`, { when })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '90%',
    paddingTop: 2,
  },
  reason: { flexShrink: 1, marginRight: space.xs },
});
