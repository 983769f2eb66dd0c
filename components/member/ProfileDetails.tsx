import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Briefcase from 'lucide-react-native/icons/briefcase';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user-round';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IntentionsCard } from '@/components/intentions/IntentionsCard';
import { InterestsCard } from '@/components/intentions/InterestsCard';
import { Reasons } from '@/components/intentions/Reasons';
import { Photo } from '@/components/media/Photo';
import { Fact } from '@/components/member/Fact';
import { Card as Panel } from '@/components/ui/Card';
import { PromptCard } from '@/components/ui/PromptCard';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import type { Card } from '@/domain/member/card';
import type { PromptAnswer } from '@/domain/profile/profile';
import { useWhereabouts } from '@/hooks/member/useDistance';
import { t } from '@/i18n';

interface ProfileDetailsProps {
  card: Card;
  /** A control to put under each answer. */
  promptAction?: (prompt: PromptAnswer) => ReactNode;
}

/** The whole profile, with photos and prompts interleaved. It goes inside something that scrolls. */
export function ProfileDetails({ card, promptAction }: ProfileDetailsProps) {
  const whereabouts = useWhereabouts(card);
  const identity = [card.genderWords || t(`member.genders.${card.gender}`), card.pronouns];
  const rows = Array.from(
    { length: Math.max(card.prompts.length, card.photos.length - 1) },
    (_, index) => card.prompts[index],
  );

  return (
    <View style={styles.column}>
      <NumberedPhoto card={card} index={0} />
      <Reasons card={card} />
      <Panel style={styles.column}>
        {card.verified && <Fact icon={BadgeCheck} text={t('selfie.meaning')} />}
        <Fact icon={Briefcase} text={card.job} />
        <Fact icon={GraduationCap} text={card.education} />
        <Fact icon={MapPin} text={whereabouts} />
        <Fact icon={User} text={identity.filter(Boolean).join(' · ')} />
      </Panel>
      <Panel>
        <Text variant="caption" tone="muted">
          {t('member.about')}
        </Text>
        <Text>{card.about}</Text>
      </Panel>
      {rows.map((prompt, index) => (
        <Fragment key={index}>
          {prompt && (
            <PromptCard question={t(`member.prompts.${prompt.q}`)} answer={prompt.a}>
              {promptAction?.(prompt)}
            </PromptCard>
          )}
          <NumberedPhoto card={card} index={index + 1} />
          {index === 0 && (
            <>
              <IntentionsCard intentions={card.intentions} />
              <InterestsCard
                interests={card.intentions.interests}
                shared={card.shared?.interests}
              />
            </>
          )}
        </Fragment>
      ))}
    </View>
  );
}

function NumberedPhoto({ card: { firstName, photos }, index }: { card: Card; index: number }) {
  const photo = photos[index];
  const label = t('member.photo', { name: firstName, number: index + 1, total: photos.length });
  return photo ? <Photo photo={photo} label={label} style={styles.photo} /> : null;
}

const styles = StyleSheet.create({
  column: { gap: space.md },
  photo: { width: '100%', aspectRatio: 4 / 5, borderRadius: radius.lg },
});
