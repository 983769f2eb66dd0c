import { useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { EmptySlot } from '@/components/application/EmptySlot';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/constants/theme';
import { PROFILE_LIMITS as LIMITS, type PromptAnswer } from '@/domain/profile/profile';
import { PROMPT_IDS } from '@/domain/profile/prompts';
import type { StepForm } from '@/hooks/application/useStepForm';
import { t } from '@/i18n';

// Brings a refused answer into view, since the three may not fit on the screen.
const focus = (input: TextInput | null) => input?.focus();

export function PromptsField({ answers: { prompts }, change, errorAt }: StepForm) {
  const [choosing, setChoosing] = useState({ open: false, index: -1 });
  const choose = (index: number) => setChoosing({ open: true, index });
  const put = (index: number, prompt: PromptAnswer) =>
    change({ prompts: [...prompts.slice(0, index), prompt, ...prompts.slice(index + 1)] });
  const unused = PROMPT_IDS.filter((id) => prompts.every(({ q }) => q !== id));

  return (
    <>
      {prompts.map(({ q, a }, index) => {
        const prompt = t(`member.prompts.${q}`);
        const error = errorAt(`prompts.${index}.a`);
        return (
          <View key={q}>
            <View style={styles.heading}>
              <Text aria-hidden variant="bodyStrong" style={styles.prompt}>
                {prompt}
              </Text>
              <TextButton
                label={t('application.prompts.change')}
                aria-label={t('application.prompts.changeNamed', { prompt })}
                onPress={() => choose(index)}
              />
            </View>
            <TextField
              multiline
              hideLabel
              autoFocus={index === choosing.index}
              minLines={2}
              label={prompt}
              placeholder={t('application.prompts.placeholder')}
              limit={LIMITS.answer}
              error={error}
              ref={error ? focus : undefined}
              value={a}
              onChangeText={(text) => put(index, { q, a: text })}
            />
          </View>
        );
      })}
      <FieldError message={errorAt('prompts')} />
      {Array.from({ length: LIMITS.prompts - prompts.length }, (_, index) => (
        <EmptySlot
          key={prompts.length + index}
          label={t('application.prompts.choose')}
          onPress={() => choose(prompts.length)}
        />
      ))}
      <ActionSheet
        visible={choosing.open}
        title={t('application.prompts.choose')}
        onClose={() => setChoosing({ ...choosing, open: false })}
        actions={unused.map((q) => ({
          title: t(`member.prompts.${q}`),
          onPress: () => put(choosing.index, { q, a: prompts[choosing.index]?.a ?? '' }),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  prompt: { flex: 1 },
});
