import { Redirect, useLocalSearchParams } from 'expo-router';
import { ApplicationStep } from '@/components/application/ApplicationStep';
import { FormLoader } from '@/components/application/FormLoader';
import { RevisedStep } from '@/components/application/RevisedStep';
import { isStep } from '@/domain/application/steps';
import { useDraft } from '@/hooks/application/useDraft';
import { useMe } from '@/hooks/session/useMe';

export function ApplicationStepScreen() {
  const { step } = useLocalSearchParams();
  const draft = useDraft();
  const Step = useMe().user.status === 'draft' ? ApplicationStep : RevisedStep;
  if (!isStep(step)) return <Redirect href="/application" />;
  return (
    <FormLoader query={draft}>{(answers) => <Step step={step} answers={answers} />}</FormLoader>
  );
}
