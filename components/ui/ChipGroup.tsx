import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { space } from '@/constants/theme';

export interface Choices<Option> {
  label: string;
  options: readonly Option[];
  nameOf: (option: Option) => string;
}

interface ChipGroupProps<Option> extends Choices<Option> {
  /** A list makes the chips checkboxes. Otherwise they are radio buttons. */
  chosen: Option[] | Option | null;
  onPress: (option: Option) => void;
}

export function ChipGroup<Option extends string>({
  label,
  options,
  nameOf,
  chosen,
  onPress,
}: ChipGroupProps<Option>) {
  const several = Array.isArray(chosen);
  return (
    <View role={several ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option}
          large
          role={several ? 'checkbox' : 'radio'}
          label={nameOf(option)}
          selected={several ? chosen.includes(option) : chosen === option}
          onPress={() => onPress(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
