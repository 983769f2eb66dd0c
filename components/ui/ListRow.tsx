import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  /** By default, a pressable row has one unless it has a value, a trailing part or danger. */
  chevron?: boolean;
  danger?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, leading, value, trailing, chevron, danger, style, ...rest } =
    props;
  const leadsOn = chevron ?? (rest.onPress !== undefined && !value && !trailing && !danger);

  const content = (
    <>
      {icon && <IconTile icon={icon} tone={danger ? 'danger' : 'accent'} />}
      {leading}
      <View style={styles.words}>
        <Text variant="bodyStrong" tone={danger ? 'danger' : 'default'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="caption" tone="muted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {leadsOn && <Icon icon={ChevronRight} tone="muted" />}
    </>
  );

  if (!rest.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable {...rest} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: 10,
    borderRadius: radius.sm,
  },
  words: { flex: 1 },
  value: { maxWidth: '40%' },
});
