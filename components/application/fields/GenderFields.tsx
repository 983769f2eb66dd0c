import { Choice } from '@/components/ui/Choice';
import { FieldError } from '@/components/ui/FieldError';
import { ListGroup } from '@/components/ui/ListGroup';
import { TextField } from '@/components/ui/TextField';
import { GENDERS, type Gender } from '@/domain/profile/profile';
import type { StepForm } from '@/hooks/application/useStepForm';
import { t } from '@/i18n';

export function GenderField({ answers, change, errorAt }: StepForm) {
  return (
    <>
      <ListGroup role="radiogroup" aria-label={t('application.steps.gender.label')}>
        {GENDERS.map((gender) => (
          <Choice
            key={gender}
            title={t(`member.genders.${gender}`)}
            checked={answers.gender === gender}
            onPress={() => change({ gender })}
          />
        ))}
      </ListGroup>
      <FieldError message={errorAt('gender')} />
      <TextField
        label={t('application.pronouns')}
        placeholder={t('application.examples.pronouns')}
        error={errorAt('pronouns')}
        autoCapitalize="none"
        value={answers.pronouns}
        onChangeText={(pronouns) => change({ pronouns })}
      />
      <TextField
        label={t('application.genderWords')}
        hint={t('application.genderWordsHint')}
        error={errorAt('genderWords')}
        value={answers.genderWords}
        onChangeText={(genderWords) => change({ genderWords })}
      />
    </>
  );
}

export function SeekingField({ answers: { interestedIn }, change, errorAt }: StepForm) {
  const toggled = (pressed: Gender) =>
    GENDERS.filter((gender) => interestedIn.includes(gender) !== (gender === pressed));
  return (
    <>
      <ListGroup role="group" aria-label={t('application.steps.seeking.label')}>
        {GENDERS.map((gender) => (
          <Choice
            key={gender}
            kind="checkbox"
            title={t(`member.genderGroups.${gender}`)}
            checked={interestedIn.includes(gender)}
            onPress={() => change({ interestedIn: toggled(gender) })}
          />
        ))}
      </ListGroup>
      <FieldError message={errorAt('interestedIn')} />
    </>
  );
}
