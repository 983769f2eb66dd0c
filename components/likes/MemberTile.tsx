import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/media/Photo';
import { PhotoCaption } from '@/components/member/PhotoCaption';
import { VerifiedMark } from '@/components/selfie/VerifiedBadge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, shadows, space } from '@/constants/theme';
import type { LikesList } from '@/domain/likes/lists';
import type { Card } from '@/domain/member/card';
import { t } from '@/i18n';

interface MemberTileProps {
  card: Card;
  list: LikesList;
  onLike: () => void;
}

export function MemberTile({ card, list, onLike }: MemberTileProps) {
  const { id, firstName: name, age, job } = card;
  const [photo] = card.photos;
  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={t('member.openProfile', { name })}
        onPress={() => router.navigate(`/member/${id}?from=${list}`)}
        style={styles.photo}
      >
        {photo && <Photo photo={photo} />}
      </Touchable>
      {card.verified && <VerifiedMark style={styles.verified} />}
      <PhotoCaption style={styles.caption}>
        <Text
          variant="heading"
          tone="onPhoto"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {t('member.nameAndAge', { name, age })}
        </Text>
        <Text variant="small" tone="onPhotoMuted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {job}
        </Text>
      </PhotoCaption>
      <IconButton
        solid
        icon={Heart}
        variant="filled"
        label={t('likes.like', { name })}
        onPress={onLike}
        style={styles.like}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, overflow: 'hidden', borderRadius: radius.md },
  photo: { ...StyleSheet.absoluteFillObject, borderRadius: radius.md, outlineOffset: -4 },
  caption: { gap: 0, padding: space.md, paddingTop: space.xxl, pointerEvents: 'none' },
  verified: { alignSelf: 'flex-start', margin: space.md },
  name: { fontSize: 17, lineHeight: 21 },
  like: { ...shadows.raised, position: 'absolute', top: 6, right: 6 },
});
