import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { WORDS_LIMITS } from '@/domain/vouching/invitation';
import { useInvitationForm } from '@/hooks/vouching/useInvitationForm';
import { t } from '@/i18n';

export function InvitationSheet(sheet: Pick<SheetProps, 'visible' | 'onClose'>) {
  const { field, refusal, isPending, submit } = useInvitationForm(sheet.onClose);
  const footer = (
    <>
      <FieldError message={refusal} />
      <Button label={t('vouching.write.confirm')} loading={isPending} onPress={submit} />
    </>
  );
  return (
    <Sheet {...sheet} title={t('vouching.write.title')} footer={footer}>
      <TextField
        {...field('forName')}
        label={t('vouching.write.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        {...field('words')}
        multiline
        minLines={4}
        label={t('vouching.write.words')}
        placeholder={t('vouching.write.placeholder')}
        hint={t('vouching.write.hint')}
        limit={WORDS_LIMITS.max}
      />
    </Sheet>
  );
}
