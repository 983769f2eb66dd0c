import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { MOST_HIDDEN_NUMBERS as limit } from '@/domain/hiding/keys';
import { useNumbersForm } from '@/hooks/hiding/useNumbersForm';
import { t } from '@/i18n';

export function NumbersForm() {
  const { typed, type, problem, submit, isPending } = useNumbersForm();
  return (
    <>
      <TextField
        multiline
        minLines={2}
        maxLines={6}
        label={t('hiding.label')}
        placeholder={t('hiding.placeholder')}
        hint={t('hiding.hint', { limit })}
        // A phone pad has no key to put between two numbers.
        keyboardType="numbers-and-punctuation"
        autoComplete="off"
        autoCorrect={false}
        readOnly={isPending}
        value={typed}
        error={problem}
        onChangeText={type}
      />
      <Button label={t('hiding.add')} loading={isPending} onPress={submit} />
    </>
  );
}
