import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { nameOn, whenOf } from '@/components/chat/wording';
import { Avatar } from '@/components/media/Avatar';
import { CountBadge } from '@/components/ui/CountBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { unreadIn } from '@/domain/chat/match';
import type { MatchEntry } from '@/hooks/matches/useMatches';
import { usePreview } from '@/hooks/matches/usePreview';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

export function ConversationRow({ match, card, now }: MatchEntry & { now: number }) {
  const count = unreadIn(match, useMe().id);
  const { preview, hasFailed } = usePreview(match);
  const [name, when] = [nameOn(card), whenOf(match.lastActivityAt, now)];
  const tone = count > 0 ? 'default' : 'muted';
  const spoken = [name, count > 0 && t('matches.unread', { count }), preview, when];

  return (
    <Touchable
      role="link"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/chat/${match.id}`)}
      style={styles.row}
    >
      <Avatar photo={card?.photos[0]} />
      <View style={styles.words}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        <Text
          variant={count > 0 ? 'captionStrong' : 'caption'}
          tone={hasFailed ? 'danger' : tone}
          numberOfLines={1}
        >
          {preview}
        </Text>
      </View>
      <View style={styles.aside}>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
          {when}
        </Text>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    outlineOffset: -2,
  },
  words: { flex: 1 },
  aside: { alignItems: 'flex-end', gap: space.xs },
});
