import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { radius } from '@/constants/theme';
import { makeStyles } from '@/hooks/ui/makeStyles';

interface ChoiceProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  kind?: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
}

export function Choice({ kind = 'radio', checked, ...row }: ChoiceProps) {
  const styles = useStyles();
  const mark =
    kind === 'radio' ? (
      <View style={styles.dot} />
    ) : (
      <Icon icon={Check} size={16} tone="onPrimary" />
    );
  return (
    <ListRow
      {...row}
      role={kind}
      aria-checked={checked}
      trailing={
        <View style={[styles.box, styles[kind], checked && styles.checked]}>{checked && mark}</View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  radio: { borderRadius: radius.pill },
  checkbox: { borderRadius: 7 },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.onPrimary },
}));
