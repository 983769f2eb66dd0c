import { HeightField } from '@/components/intentions/HeightField';
import { Topic } from '@/components/intentions/Topic';
import { CHOICES } from '@/components/intentions/wording';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { ROOTS_WORDS_LIMIT } from '@/domain/intentions/intentions';
import { toggled } from '@/domain/lists';
import type { IntentionsForm } from '@/hooks/intentions/useIntentionsForm';
import { t } from '@/i18n';

export function IntentionsFields({ answers, change, errorAt }: IntentionsForm) {
  const clearing = (field: 'goal' | 'children' | 'faith' | 'heightCm') =>
    answers[field] ? () => change({ [field]: null }) : undefined;
  return (
    <>
      <Text tone="muted">{t('intentions.intro')}</Text>
      <Topic title={CHOICES.goal.label} onClear={clearing('goal')}>
        <ChipGroup {...CHOICES.goal} chosen={answers.goal} onPress={(goal) => change({ goal })} />
      </Topic>
      <Topic title={CHOICES.children.label} onClear={clearing('children')}>
        <ChipGroup
          {...CHOICES.children}
          chosen={answers.children}
          onPress={(children) => change({ children })}
        />
      </Topic>
      <Topic title={CHOICES.faith.label} onClear={clearing('faith')}>
        <ChipGroup
          {...CHOICES.faith}
          chosen={answers.faith}
          onPress={(faith) => change({ faith })}
        />
      </Topic>
      <Topic title={CHOICES.roots.label}>
        <ChipGroup
          {...CHOICES.roots}
          chosen={answers.roots}
          onPress={(root) => change({ roots: toggled(answers.roots, root) })}
        />
        <TextField
          label={t('intentions.rootsWords')}
          placeholder={t('intentions.rootsExample')}
          hint={t('intentions.rootsHint')}
          limit={ROOTS_WORDS_LIMIT}
          error={errorAt('rootsWords')}
          value={answers.rootsWords}
          onChangeText={(rootsWords) => change({ rootsWords })}
        />
      </Topic>
      <Topic title={t('intentions.labels.height')} onClear={clearing('heightCm')}>
        <HeightField cm={answers.heightCm} onChange={(heightCm) => change({ heightCm })} />
      </Topic>
    </>
  );
}
