import { View } from 'react-native';
import { Byline } from '@/components/lounge/Byline';
import { PostFooter } from '@/components/lounge/PostFooter';
import { ThreadFlags } from '@/components/lounge/ThreadFlags';
import { wordsOf } from '@/components/lounge/wording';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { PostView } from '@/domain/lounge/post';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { t } from '@/i18n';

export function OpeningPost({ thread }: { thread: PostView }) {
  const { title, body } = wordsOf(thread);
  return (
    <View role="article" style={useStyles().opening}>
      <ThreadFlags thread={thread} />
      <Text role="heading" aria-level={2} variant="title" maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      {thread.author !== 'gone' && <Byline linked post={thread} />}
      <Text selectable>{body}</Text>
      {thread.author !== 'gone' && <PostFooter post={thread} />}
    </View>
  );
}

export function Reply({ reply }: { reply: PostView }) {
  return (
    <Card role="article" style={useStyles().reply}>
      <Byline linked post={reply}>
        {reply.isNew && <Pill label={t('lounge.new')} />}
      </Byline>
      <Text selectable>{reply.body}</Text>
      <PostFooter post={reply} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  opening: {
    gap: space.md,
    paddingBottom: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  reply: { marginBottom: space.md, paddingTop: space.md },
}));
