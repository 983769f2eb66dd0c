import Crown from 'lucide-react-native/icons/crown';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/media/Avatar';
import { PreviewButton } from '@/components/profile/PreviewButton';
import { VerifiedMark } from '@/components/selfie/VerifiedBadge';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useMe } from '@/hooks/session/useMe';
import { useMyCard } from '@/hooks/session/useMyProfile';
import { t } from '@/i18n';

export const SUMMARY_AVATAR = 84;

export function ProfileSummary() {
  const { tier } = useMe();
  const card = useMyCard();
  if (!card) return null;
  return (
    <View style={[styles.row, styles.wrapping]}>
      <View style={[styles.row, styles.person]}>
        <Avatar ring photo={card.photos[0]} size={SUMMARY_AVATAR} />
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="heading">
            {t('member.nameAndAge', { name: card.firstName, age: card.age })}
          </Text>
          <Text variant="caption" tone="muted">
            {card.job} · {card.city}
          </Text>
          <View style={styles.pills}>
            {tier !== 'free' && <Pill tone="gold" icon={Crown} label={t(`common.tiers.${tier}`)} />}
            {card.verified && <VerifiedMark />}
          </View>
        </View>
      </View>
      <View style={styles.preview}>
        <PreviewButton size="small" card={card} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  // On a narrow phone the button drops to a line of its own, and fills it.
  wrapping: { flexWrap: 'wrap' },
  person: { flexBasis: 230, flexGrow: 100 },
  preview: { flexGrow: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  words: { flex: 1, gap: 2 },
});
