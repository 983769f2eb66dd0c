import { TextField } from '@/components/ui/TextField';
import { POST_LIMITS } from '@/domain/lounge/post';
import type { DraftForm } from '@/hooks/lounge/useDraft';
import { t } from '@/i18n';

export function PostFields({ draft, titled = true }: { draft: DraftForm; titled?: boolean }) {
  const field = (name: 'title' | 'body') => ({
    label: t(`lounge.form.${name}`),
    placeholder: t(`lounge.form.${name}Hint`),
    limit: POST_LIMITS[name],
    value: draft[name],
    error: draft.errorOf(name),
    onChangeText: (text: string) => draft.change({ [name]: text }),
  });
  return (
    <>
      {titled && <TextField {...field('title')} />}
      <TextField {...field('body')} multiline minLines={5} />
    </>
  );
}
