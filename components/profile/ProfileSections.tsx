import { OwnIntentions } from '@/components/intentions/OwnIntentions';
import { PhotoCell, PhotoGrid } from '@/components/photos/PhotoGrid';
import { PhotoTile } from '@/components/photos/PhotoTile';
import { DetailRows } from '@/components/profile/DetailRows';
import { EditableLabel } from '@/components/profile/EditableLabel';
import { Card } from '@/components/ui/Card';
import { PromptCard } from '@/components/ui/PromptCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import type { Answers } from '@/domain/application/draft';
import type { Step } from '@/domain/application/steps';
import { t } from '@/i18n';

export interface ProfileSectionsProps {
  answers: Answers;
  onEdit: (step: Step) => void;
}

/** All of a person's own answers, each with its way to be edited. */
export function ProfileSections({ answers, onEdit }: ProfileSectionsProps) {
  const heading = (step: Step) => (
    <EditableLabel title={t(`application.steps.${step}.label`)} onEdit={() => onEdit(step)} />
  );
  return (
    <>
      {heading('photos')}
      <PhotoGrid>
        {answers.photoKeys.map((key, index) => (
          <PhotoCell key={key}>
            <PhotoTile photo={{ key }} index={index} onPress={() => onEdit('photos')} />
          </PhotoCell>
        ))}
      </PhotoGrid>
      {heading('about')}
      <Card>
        <Text>{answers.about}</Text>
      </Card>
      {heading('prompts')}
      {answers.prompts.map(({ q, a }) => (
        <PromptCard key={q} question={t(`member.prompts.${q}`)} answer={a} />
      ))}
      <OwnIntentions />
      <SectionLabel title={t('profile.details')} />
      <DetailRows answers={answers} onEdit={onEdit} />
    </>
  );
}
