import { router, useFocusEffect } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useCallback } from 'react';
import { FIELDS } from '@/components/application/fields';
import { StepHeader } from '@/components/application/StepHeader';
import { SubmitBar } from '@/components/application/SubmitBar';
import { LegalLinks } from '@/components/signIn/LegalLinks';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Question } from '@/components/ui/Question';
import { Screen } from '@/components/ui/Screen';
import type { Answers } from '@/domain/application/draft';
import { STEPS, type Step } from '@/domain/application/steps';
import { changeDraft } from '@/hooks/application/useDraft';
import { useStepForm } from '@/hooks/application/useStepForm';
import { useSubmit } from '@/hooks/application/useSubmit';
import { t } from '@/i18n';

/** One of the ten steps of a first application. */
export function ApplicationStep({ step, answers }: { step: Step; answers: Answers }) {
  const index = STEPS.indexOf(step);
  const next = STEPS[index + 1];
  const Fields = FIELDS[step];
  const { submit, submitting } = useSubmit(answers);
  const form = useStepForm({
    step,
    answers,
    onChange: changeDraft,
    onDone: next ? () => router.navigate(`/application/${next}`) : submit,
  });
  useFocusEffect(useCallback(() => changeDraft({ step: index }), [index]));

  const footer = next ? (
    <Button label={t('common.continue')} onPress={form.finish} />
  ) : (
    <SubmitBar
      answers={answers}
      label={t('application.submit')}
      loading={submitting}
      onPress={form.finish}
    />
  );
  return (
    <Screen scroll header={<StepHeader index={index} />} footer={footer}>
      <Question
        title={t(`application.steps.${step}.title`)}
        hint={t(`application.steps.${step}.hint`)}
      />
      <Fields {...form} />
      {index === 0 && <Banner tone="accent" icon={Clock} message={t('application.opening')} />}
      {!next && <LegalLinks />}
    </Screen>
  );
}
