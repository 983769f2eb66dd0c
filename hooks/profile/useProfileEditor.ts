import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { answersOf, type Answers } from '@/domain/application/draft';
import type { Step } from '@/domain/application/steps';
import { asProposed } from '@/domain/profile/changes';
import { isMove, MOVE_RULES } from '@/domain/profile/moving';
import type { Profile } from '@/domain/profile/profile';
import { useStepForm } from '@/hooks/application/useStepForm';
import { useChange } from '@/hooks/server/useChange';
import { t } from '@/i18n';
import { useLeaveGuard } from './useLeaveGuard';

const confirmMove = ({ home }: Answers) =>
  confirm({
    title: t('profile.move.title', { ...home }),
    message: t('profile.move.message', MOVE_RULES),
    confirmLabel: t('profile.move.confirm'),
  });

export function useProfileEditor(step: Step, profile: Profile) {
  const [edits, setEdits] = useState<Partial<Answers>>({});
  const stored = answersOf(asProposed(profile));
  const answers = { ...stored, ...edits };
  const { mutate, isPending, isSuccess } = useChange('profile.edit', {
    refreshes: ['members.cards'],
    onSuccess: () => toast(t('profile.saved'), { tone: 'success' }),
  });

  const form = useStepForm({
    step,
    answers,
    onChange: (changes) => setEdits((earlier) => ({ ...earlier, ...changes })),
    async onDone(values) {
      const movesAway = values.home && isMove(profile, values.home);
      if (!movesAway || (await confirmMove(answers))) mutate(values);
    },
  });

  const isEdited = JSON.stringify(answers) !== JSON.stringify(stored);
  useLeaveGuard((isEdited || form.photos.pending.length > 0) && !isSuccess);
  // Leaves only once a render has lifted the guard.
  useEffect(() => {
    if (isSuccess) router.dismissTo('/profile');
  }, [isSuccess]);

  return { form, saving: isPending };
}
