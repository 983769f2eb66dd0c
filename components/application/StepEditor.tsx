import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { FIELDS } from '@/components/application/fields';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Step } from '@/domain/application/steps';
import type { StepForm } from '@/hooks/application/useStepForm';
import { t } from '@/i18n';

interface StepEditorProps {
  step: Step;
  form: StepForm;
  back: Href;
  footer: ReactNode;
  children?: ReactNode;
}

/** One step on its own, for changing an answer that was given before. */
export function StepEditor({ step, form, back, footer, children }: StepEditorProps) {
  const Fields = FIELDS[step];
  return (
    <Screen
      scroll
      header={<Header title={t(`application.steps.${step}.label`)} back={back} />}
      footer={footer}
    >
      <Text tone="muted">{t(`application.steps.${step}.hint`)}</Text>
      <Fields {...form} />
      {children}
    </Screen>
  );
}
