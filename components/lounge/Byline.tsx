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

const ICONS = { nameless: VenetianMask, gone: MessageSquareOff };

export function AuthorAvatar({ post: { author }, size = 40 }: { post: ShownPost; size?: number }) {
  if (typeof author === 'object') return <Avatar size={size} photo={author.photo} />;
  return <Avatar size={size} photo={null} icon={ICONS[author]} />;
}

interface BylineProps {
  post: ShownPost & { mine?: boolean };
  /** Whether the name opens the author's profile. */
  linked?: boolean;
  /** Gives the time of the last reply, if there is one, in place of the post's. */
  byActivity?: boolean;
  children?: ReactNode;
}

export function Byline({ post, linked, byActivity, children }: BylineProps) {
  const { author, mine, edited, createdAt } = post;
  const name = authorName(post);
  const now = useNow();
  const when =
    byActivity && post.replyCount > 0
      ? t('lounge.lastReply', { when: timeAgo(post.lastActivityAt, now) })
      : timeAgo(createdAt, now);
  const notes = [mine && t('lounge.you'), when, edited && t('lounge.edited')];
  const who = (
    <>
      <AuthorAvatar post={post} />
      <View style={styles.words}>
        <Text variant="bodyStrong" numberOfLines={author === 'nameless' ? 2 : 1}>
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
