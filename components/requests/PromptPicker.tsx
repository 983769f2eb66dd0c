import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { PromptAnswer } from '@/domain/profile/profile';
import type { PromptId } from '@/domain/profile/prompts';
import { t } from '@/i18n';

interface PromptPickerProps {
  prompts: PromptAnswer[];
  value: PromptId | undefined;
  onChange: (prompt: PromptId | undefined) => void;
}

/** Quotes one of a member's prompts. Pressing it again takes the quote away. */
export function PromptPicker({ prompts, value, onChange }: PromptPickerProps) {
  return (
    <View role="group" aria-label={t('requests.composer.prompts')} style={styles.picker}>
      <Text variant="captionStrong">{t('requests.composer.prompts')}</Text>
      <View style={styles.chips}>
        {prompts.map(({ q }) => (
          <Chip
            key={q}
            role="checkbox"
            label={t(`member.prompts.${q}`)}
            selected={q === value}
            onPress={() => onChange(q === value ? undefined : q)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { marginBottom: -space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
