import { StyleSheet } from 'react-native';
import { Text, type TextVariant } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { radius } from '@/constants/theme';
import type { Tone } from '@/hooks/ui/useToneColor';

export interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: TextVariant;
  tone?: Tone;
}

export function TextButton(props: TextButtonProps) {
  const { label, variant = 'captionStrong', tone = 'accent', style, ...rest } = props;
  return (
    <Touchable {...rest} style={[styles.button, style]}>
      <Text variant={variant} tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
});
