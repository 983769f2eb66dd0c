import { router } from 'expo-router';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { authorName, timeAgo } from '@/components/lounge/wording';
import { Avatar } from '@/components/media/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, radius, space } from '@/constants/theme';
import type { ShownPost } from '@/domain/lounge/post';
import { useNow } from '@/hooks/session/useNow';
import { t } from '@/i18n';

export function AuthorAvatar({ post: { author }, size = 40 }: { post: ShownPost; size?: number }) {
  const photo = typeof author === 'object' ? author.photo : null;
  return <Avatar size={size} photo={photo} icon={ICONS.get(author)} />;
}

const ICONS = new Map<ShownPost['author'], typeof VenetianMask>([
  ['nameless', VenetianMask],
  ['gone', MessageSquareOff],
]);

interface BylineProps {
  post: ShownPost & { mine?: boolean };
  /** Whether the name opens the author's profile. */
  linked?: boolean;
  children?: ReactNode;
}

export function Byline({ post, linked, children }: BylineProps) {
  const { author, mine, edited, createdAt } = post;
  const name = authorName(post);
  const notes = [
    mine && t('lounge.you'),
    timeAgo(createdAt, useNow()),
    edited && t('lounge.edited'),
  ];
  const who = (
    <>
      <AuthorAvatar post={post} />
      <View style={styles.words}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" tone="muted">
          {notes.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {linked && !mine && typeof author === 'object' && author.photo ? (
        <Touchable
          role="link"
          aria-label={t('lounge.openProfile', { name })}
          onPress={() => router.push(`/member/${author.id}`)}
          style={styles.who}
        >
          {who}
        </Touchable>
      ) : (
        <View style={styles.who}>{who}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  who: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.md,
    minHeight: layout.touchTarget,
    marginRight: 'auto',
    borderRadius: radius.sm,
  },
  words: { flexShrink: 1 },
});
