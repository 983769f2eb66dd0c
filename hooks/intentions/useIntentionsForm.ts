import { useEffect, useState } from 'react';
import { toast } from '@/components/ui/toast';
import type { Intentions } from '@/domain/intentions/intentions';
import { intentionsSchema } from '@/domain/intentions/schema';
import { check } from '@/domain/schemas';
import { useLeaveGuard } from '@/hooks/profile/useLeaveGuard';
import { useChange } from '@/hooks/server/useChange';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { t } from '@/i18n';

export type IntentionsForm = ReturnType<typeof useIntentionsForm>;

export function useIntentionsForm(stored: Intentions) {
  const goBack = useGoBack('/');
  const [edits, setEdits] = useState<Partial<Intentions>>({});
  const answers = { ...stored, ...edits };
  const checked = check(intentionsSchema, edits);
  const { mutate, isPending, isSuccess } = useChange('intentions.save', {
    refreshes: ['members.cards'],
    onSuccess: () => toast(t('profile.saved'), { tone: 'success' }),
  });

  useLeaveGuard(JSON.stringify(answers) !== JSON.stringify(stored) && !isSuccess);
  // Leaves only once a render has lifted the guard.
  useEffect(() => {
    if (isSuccess) goBack();
  }, [isSuccess, goBack]);

  return {
    answers,
    change: (changes: Partial<Intentions>) => setEdits((earlier) => ({ ...earlier, ...changes })),
    errorAt: (field: keyof Intentions) =>
      !checked.ok && checked.field === field ? checked.reason : undefined,
    save: () => (checked.ok ? mutate(checked.value) : toast(checked.reason, { tone: 'danger' })),
    saving: isPending,
  };
}
