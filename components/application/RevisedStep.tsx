import { router } from 'expo-router';
import { StepEditor } from '@/components/application/StepEditor';
import { Button } from '@/components/ui/Button';
import type { Answers } from '@/domain/application/draft';
import type { Step } from '@/domain/application/steps';
import { changeDraft } from '@/hooks/application/useDraft';
import { useStepForm } from '@/hooks/application/useStepForm';
import { t } from '@/i18n';

/** A step of an application that has been submitted. It leads to the overview, which sends it. */
export function RevisedStep({ step, answers }: { step: Step; answers: Answers }) {
  const onDone = () => router.dismissTo('/application');
  const form = useStepForm({ step, answers, onChange: changeDraft, onDone });
  return (
    <StepEditor
      step={step}
      form={form}
      back="/application"
      footer={<Button label={t('common.done')} onPress={form.finish} />}
    />
  );
}
