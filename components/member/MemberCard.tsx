import Briefcase from 'lucide-react-native/icons/briefcase';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useWindowDimensions, View } from 'react-native';
import { Reasons } from '@/components/intentions/Reasons';
import { Fact } from '@/components/member/Fact';
import { PhotoCaption } from '@/components/member/PhotoCaption';
import { PhotoPager } from '@/components/member/PhotoPager';
import { VerifiedBadge } from '@/components/selfie/VerifiedBadge';
import { IconButton } from '@/components/ui/IconButton';
import { PromptCard } from '@/components/ui/PromptCard';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import type { Card } from '@/domain/member/card';
import { useWhereabouts } from '@/hooks/member/useDistance';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { t } from '@/i18n';

interface MemberCardProps {
  card: Card;
  onOpen?: () => void;
  /** Looks the same, but takes no press and no focus: it lies under another card, or is being dragged. */
  inert?: boolean;
}

const LONG_NAME = 12;
// In a shorter window, or with larger text, an answer would cover the face.
const HEIGHT_FOR_A_PROMPT = 660;

/** The face of a card in the deck. It fills its parent. */
export function MemberCard({ card, onOpen, inert }: MemberCardProps) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const whereabouts = useWhereabouts(card);
  const { firstName: name, age, job, prompts } = card;
  const prompt = height / fontScale >= HEIGHT_FOR_A_PROMPT ? prompts[0] : undefined;

  return (
    <View style={styles.card}>
      <PhotoPager card={card} inert={inert} />
      <PhotoCaption>
        {card.verified && <VerifiedBadge />}
        <View style={styles.nameRow}>
          <Text
            role="heading"
            aria-level={2}
            variant={name.length > LONG_NAME ? 'heading' : 'headline'}
            tone="onPhoto"
            maxFontSizeMultiplier={1.3}
            style={styles.name}
          >
            {t('member.nameAndAge', { name, age })}
          </Text>
          {onOpen && (
            <IconButton
              icon={ChevronUp}
              variant="onPhoto"
              label={t('member.openProfile', { name })}
              tabIndex={inert ? -1 : 0}
              onPress={inert ? undefined : onOpen}
            />
          )}
        </View>
        <View style={styles.details}>
          <View style={styles.facts}>
            <Fact onPhoto icon={Briefcase} text={job} />
            <Fact onPhoto icon={MapPin} text={whereabouts} />
          </View>
          <Reasons onPhoto card={card} />
          {prompt && (
            <PromptCard
              onPhoto
              question={t(`member.prompts.${prompt.q}`)}
              answer={prompt.a}
              numberOfLines={2}
            />
          )}
        </View>
      </PhotoCaption>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.surfaceAlt,
  },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: space.md, pointerEvents: 'box-none' },
  name: { flex: 1, minWidth: 0, pointerEvents: 'none' },
  details: { gap: space.sm, pointerEvents: 'none' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: 2 },
}));
