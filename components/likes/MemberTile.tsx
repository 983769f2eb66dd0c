import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/media/Photo';
import { PhotoCaption } from '@/components/member/PhotoCaption';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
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
      <PhotoCaption style={styles.caption}>
        <View style={styles.words}>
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
        </View>
        <IconButton
          solid
          icon={Heart}
          variant="filled"
          label={t('likes.like', { name })}
          onPress={onLike}
        />
      </PhotoCaption>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, overflow: 'hidden', borderRadius: radius.md },
  photo: { ...StyleSheet.absoluteFillObject, borderRadius: radius.md, outlineOffset: -4 },
  caption: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    padding: 10,
    paddingTop: space.xxl,
  },
  words: { flex: 1, pointerEvents: 'none' },
  name: { fontSize: 17, lineHeight: 21 },
});
