import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { STEP_FIELDS } from '@/domain/application/steps';
import { PROFILE_LIMITS as LIMITS } from '@/domain/profile/profile';
import { cleanParagraphs, lengthOf } from '@/domain/text';
import type { StepForm } from '@/hooks/application/useStepForm';
import { t } from '@/i18n';

interface LineProps extends Partial<TextFieldProps> {
  form: StepForm;
  step: 'name' | 'job' | 'education';
}

function Line({ form, step, ...input }: LineProps) {
  const [field] = STEP_FIELDS[step];
  return (
    <TextField
      autoFocus
      label={t(`application.steps.${step}.label`)}
      limit={LIMITS[step]}
      error={form.errorAt(field)}
      autoCapitalize="words"
      enterKeyHint="next"
      value={form.answers[field]}
      onChangeText={(text) => form.change({ [field]: text })}
      onSubmitEditing={form.finish}
      {...input}
    />
  );
}

export const NameField = (form: StepForm) => (
  <Line form={form} step="name" autoComplete="given-name" autoCorrect={false} />
);

export const JobField = (form: StepForm) => (
  <Line
    form={form}
    step="job"
    placeholder={t('application.examples.job')}
    autoComplete="organization-title"
    autoCapitalize="sentences"
  />
);

export const EducationField = (form: StepForm) => (
  <Line form={form} step="education" placeholder={t('application.examples.education')} />
);

export function AboutField({ answers, change, errorAt }: StepForm) {
  const count = LIMITS.aboutMin - lengthOf(cleanParagraphs(answers.about));
  return (
    <TextField
      autoFocus
      multiline
      hideLabel
      minLines={6}
      label={t('application.steps.about.label')}
      hint={count > 0 ? t('application.toGo', { count }) : undefined}
      limit={LIMITS.aboutMax}
      error={errorAt('about')}
      value={answers.about}
      onChangeText={(about) => change({ about })}
    />
  );
}
