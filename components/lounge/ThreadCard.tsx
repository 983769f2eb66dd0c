import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { View } from 'react-native';
import { Byline } from '@/components/lounge/Byline';
import { PostFooter, Tally } from '@/components/lounge/PostFooter';
import { wordsOf } from '@/components/lounge/wording';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import type { PostView } from '@/domain/lounge/post';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { t } from '@/i18n';

export function ThreadCard({ thread }: { thread: PostView }) {
  const styles = useStyles();
  const { title, body } = wordsOf(thread);
  const { pinned, locked, isNew } = thread;
  const flags = [pinned && 'pinned', locked && 'locked', isNew && 'new'] as const;
  const open = () => router.push(`/lounge/${thread.id}`);
  return (
    <Card role="article" style={styles.card}>
      <View style={styles.tabs}>
        {flags.map(
          (flag) =>
            flag && (
              <View key={flag} style={[styles.tab, flag === 'new' && styles.bright]}>
                <Text
                  variant="smallStrong"
                  tone={flag === 'new' ? 'onPrimary' : 'gold'}
                  maxFontSizeMultiplier={1.3}
                >
                  {t(`lounge.${flag}`)}
                </Text>
              </View>
            ),
        )}
      </View>
      <Byline linked byActivity post={thread}>
        <Pill tone="neutral" label={t(`lounge.topics.${thread.topic}`)} />
      </Byline>
      <Touchable role="link" onPress={open} style={styles.words}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {body.replace(/\n+/g, ' ')}
        </Text>
      </Touchable>
      <PostFooter post={thread}>
        <Tally
          role="link"
          icon={MessageSquare}
          tone="accent"
          label={
            thread.replyCount > 0 || thread.locked
              ? t('lounge.replies', { count: thread.replyCount })
              : t('lounge.reply')
          }
          onPress={open}
        />
      </PostFooter>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { marginTop: 10, marginBottom: 6, paddingTop: 14 },
  tabs: { position: 'absolute', top: -9, right: space.lg, flexDirection: 'row', gap: space.xs },
  tab: { paddingHorizontal: space.sm, borderRadius: radius.pill, backgroundColor: colors.border },
  bright: { backgroundColor: colors.primary },
  words: { gap: 6 },
}));
