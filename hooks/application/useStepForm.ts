import moment from 'moment';
import { useState } from 'react';
import { checkStep } from '@/domain/application/check';
import type { Answers } from '@/domain/application/draft';
import type { Problem, Step } from '@/domain/application/steps';
import type { ProfileForm } from '@/domain/profile/schema';
import { usePhotoUploads } from '@/hooks/photos/usePhotoUploads';
import { serverNow } from '@/services/clock';
import { haptics } from '@/services/haptics';

interface StepOptions {
  step: Step;
  answers: Answers;
  onChange(changes: Partial<Answers>): void;
  /** Gets the step's own answers, cleaned, once they are valid. */
  onDone(values: Partial<ProfileForm>): void;
}

export type StepForm = ReturnType<typeof useStepForm>;

export const localToday = () => moment(serverNow()).format('YYYY-MM-DD');

/** One step's fields, in the application or in the profile's editor. */
export function useStepForm({ step, answers, onChange, onDone }: StepOptions) {
  const [problem, setProblem] = useState<Problem>();

  function change(changes: Partial<Answers>) {
    setProblem(undefined);
    onChange(changes);
  }

  const photos = usePhotoUploads(answers.photoKeys, (photoKeys) => change({ photoKeys }));

  function report(found: Problem) {
    haptics.error();
    setProblem(found);
  }

  function finish() {
    if (photos.unfinished) return report({ field: 'photoKeys', reason: photos.unfinished });
    const checked = checkStep(step, answers, localToday());
    if (checked.ok) onDone(checked.value);
    else report(checked);
  }

  const errorAt = (field: string) => (problem?.field === field ? problem.reason : undefined);

  return { answers, photos, change, errorAt, finish };
}
