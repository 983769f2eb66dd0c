import { StyleSheet } from 'react-native';
import { PhotoGrid } from '@/components/console/PhotoGrid';
import { Tiles } from '@/components/console/Tiles';
import { IntentionsCard } from '@/components/intentions/IntentionsCard';
import { InterestsCard } from '@/components/intentions/InterestsCard';
import { Card } from '@/components/ui/Card';
import { PromptCard } from '@/components/ui/PromptCard';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { PhotoRef } from '@/domain/photos';
import type { ProfileContent } from '@/domain/profile/profile';
import { t } from '@/i18n';

interface ProfileReviewProps {
  content: Pick<ProfileContent, 'firstName' | 'about' | 'prompts' | 'intentions'>;
  photos: PhotoRef[];
  newKeys?: string[];
}

/** A profile's photos and words, laid out to be taken in at a glance. */
export function ProfileReview({ content, photos, newKeys }: ProfileReviewProps) {
  return (
    <>
      <PhotoGrid name={content.firstName} photos={photos} newKeys={newKeys} />
      <Card style={styles.about}>
        <Text variant="caption" tone="muted">
          {t('member.about')}
        </Text>
        <Text selectable>{content.about}</Text>
      </Card>
      <Tiles minWidth={200}>
        {content.prompts.map(({ q, a }) => (
          <PromptCard
            key={q}
            question={t(`member.prompts.${q}`)}
            answer={a}
            style={styles.prompt}
          />
        ))}
      </Tiles>
      <IntentionsCard intentions={content.intentions} />
      <InterestsCard interests={content.intentions.interests} />
    </>
  );
}

const styles = StyleSheet.create({
  about: { gap: space.xs },
  prompt: { flexGrow: 1 },
});
