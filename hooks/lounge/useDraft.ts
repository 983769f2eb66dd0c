import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { confirm } from '@/components/ui/confirm';
import { isRefusal, messageOf } from '@/domain/errors';
import { t } from '@/i18n';
import { haptics } from '@/services/haptics';
import { useLoungeDrafts, type Draft, type Words } from '@/store/loungeDrafts';
import { refreshLounge } from './useLoungePages';

interface DraftOptions {
  start?: Partial<Words>;
  send(draft: Draft): Promise<unknown>;
  onSent(draft: Draft): void;
}

/** Words that stay on the device, under `key`, until the server has taken them. */
export function useDraft(key: string, { start, send, onSent }: DraftOptions) {
  const kept = useLoungeDrafts((drafts) => drafts[key]);
  const words: Words = { title: '', body: '', ...start, ...kept };
  const keep = (draft?: Draft) => useLoungeDrafts.setState({ [key]: draft });

  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: send,
    onSuccess(_, sent) {
      if (useLoungeDrafts.getState()[key]?.id === sent.id) keep();
      haptics.success();
      void refreshLounge();
    },
  });
  const faultyField = isRefusal(error, 'invalidInput') ? error.details.field : undefined;

  return {
    ...words,
    isKept: kept !== undefined,
    isPending,
    /** Without a field, the error that belongs to none. */
    errorOf: (field?: keyof Words) => (error && field === faultyField ? messageOf(error) : null),
    change(change: Partial<Words>) {
      keep({ ...words, ...change, id: randomUUID() });
      if (error) reset();
    },
    submit() {
      const draft = kept ?? { ...words, id: randomUUID() };
      if (!isPending) mutate(draft, { onSuccess: () => onSent(draft) });
    },
    async discard() {
      const sure = await confirm({
        title: t('lounge.form.discardTitle'),
        message: t('lounge.form.discardMessage'),
        confirmLabel: t('lounge.form.discard'),
        cancelLabel: t('lounge.form.keep'),
        destructive: true,
      });
      if (!sure) return;
      keep();
      reset();
    },
  };
}

export type DraftForm = ReturnType<typeof useDraft>;
