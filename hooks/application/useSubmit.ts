import { router } from 'expo-router';
import { toast } from '@/components/ui/toast';
import { checkApplication, checkStep } from '@/domain/application/check';
import type { Answers } from '@/domain/application/draft';
import { STEPS } from '@/domain/application/steps';
import { useChange } from '@/hooks/server/useChange';
import { localToday } from './useStepForm';

/** Submits the whole application, or leads to the first step that is not ready and says why. */
export function useSubmit(answers: Answers, onSuccess?: () => void) {
  const { mutate, isPending } = useChange('application.submit', { onSuccess });

  function submit() {
    const today = localToday();
    const checked = checkApplication(answers, today);
    if (checked.ok) return mutate({ profile: checked.value, acceptsTerms: true });
    toast(checked.reason, { tone: 'danger' });
    router.push(`/application/${STEPS.find((step) => !checkStep(step, answers, today).ok)}`);
  }

  return { submit, submitting: isPending };
}
