import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PenLine from 'lucide-react-native/icons/pen-line';
import { ScrollView, StyleSheet } from 'react-native';
import { ThreadCard } from '@/components/lounge/ThreadCard';
import { TopicChips } from '@/components/lounge/TopicChips';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { space } from '@/constants/theme';
import type { Topic } from '@/domain/lounge/post';
import { useLoungePages } from '@/hooks/lounge/useLoungePages';
import { useTopic } from '@/hooks/lounge/useTopic';
import { t } from '@/i18n';

const choose = (topic?: Topic) => router.setParams({ topic });

export function Threads() {
  const topic = useTopic();
  const { query, loadMore } = useLoungePages('lounge.threads', { topic });
  const start = {
    icon: PenLine,
    label: t('lounge.start'),
    onPress: () => router.push({ pathname: '/lounge/new', params: topic && { topic } }),
  };
  const skeleton = (key: number) => <Skeleton key={key} height={176} style={styles.skeleton} />;

  return (
    <Screen
      contentStyle={styles.content}
      header={
        <Header
          overline={t('lounge.overline')}
          title={t('lounge.title')}
          actions={<IconButton variant="filled" {...start} />}
        />
      }
    >
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('lounge.topic')}
        showsHorizontalScrollIndicator={false}
        style={styles.topics}
        contentContainerStyle={styles.chips}
      >
        <Chip label={t('lounge.allTopics')} selected={!topic} onPress={choose} />
        <TopicChips value={topic} onChange={choose} />
      </ScrollView>
      <QueryState query={query} skeleton={[0, 1, 2].map(skeleton)}>
        {({ items }) =>
          items.length === 0 && !query.hasNextPage ? (
            <EmptyState
              icon={MessagesSquare}
              title={
                topic
                  ? t('lounge.empty.topicTitle', { topic: t(`lounge.topics.${topic}`) })
                  : t('lounge.empty.title')
              }
              message={t('lounge.empty.message')}
              action={start}
            />
          ) : (
            <FlashList
              key={topic}
              data={items}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <ThreadCard thread={item} />}
              onEndReached={loadMore}
              ListFooterComponent={query.hasNextPage ? skeleton(0) : null}
              maintainVisibleContentPosition={{ disabled: true }}
              showsVerticalScrollIndicator={false}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: 0 },
  topics: { flexGrow: 0, flexShrink: 0, marginTop: -space.xs, marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  skeleton: { marginTop: 10, marginBottom: -10 },
});
