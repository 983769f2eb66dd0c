import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, shadows, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/ui/makeStyles';

interface SegmentedProps<Value> {
  label?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function Segmented<Value extends string | number>(props: SegmentedProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const selected = value === props.value;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={selected}
            onPress={() => props.onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text
                variant="bodyStrong"
                tone={selected ? 'default' : 'muted'}
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, dark }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: dark ? colors.surface : colors.surfaceAlt,
  },
  target: { flex: 1, padding: space.xs, borderRadius: radius.md, outlineOffset: -2 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: space.sm, borderRadius: radius.sm },
  selected: { ...shadows.soft, backgroundColor: dark ? colors.border : colors.surface },
  label: { fontSize: 14, textAlign: 'center' },
}));
