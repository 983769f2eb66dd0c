import { Topic } from '@/components/intentions/Topic';
import { interestName } from '@/components/intentions/wording';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import {
  INTEREST_GROUPS,
  MOST_INTERESTS as max,
  type Interest,
} from '@/domain/intentions/interests';
import { toggled } from '@/domain/lists';
import type { IntentionsForm } from '@/hooks/intentions/useIntentionsForm';
import { t } from '@/i18n';

export function InterestsFields({ answers, change }: IntentionsForm) {
  function toggle(interest: Interest) {
    const interests = toggled(answers.interests, interest);
    if (interests.length > max) toast(t('intentions.interests.tooMany', { max }));
    else change({ interests });
  }
  return (
    <>
      <Text tone="muted">{t('intentions.interests.intro', { max })}</Text>
      {INTEREST_GROUPS.map(({ name, interests }) => {
        const title = t(`intentions.interests.groups.${name}`);
        return (
          <Topic key={name} title={title}>
            <ChipGroup
              label={title}
              options={interests}
              nameOf={interestName}
              chosen={answers.interests}
              onPress={toggle}
            />
          </Topic>
        );
      })}
    </>
  );
}

export function InterestsTally({ answers }: IntentionsForm) {
  const count = answers.interests.length;
  return (
    <Pill
      tone={count < max ? 'accent' : 'gold'}
      label={t('intentions.interests.chosen', { count, max })}
    />
  );
}
