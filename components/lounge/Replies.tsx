import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { OpeningPost, Reply } from '@/components/lounge/Post';
import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { PostView } from '@/domain/lounge/post';
import { useReducedMotion } from '@/hooks/ui/useReducedMotion';
import { t } from '@/i18n';

interface RepliesProps {
  thread: PostView;
  /** The latest first. */
  items: PostView[];
  /** The reply just sent, which is brought into view when it arrives. */
  sentId?: string;
  onEarlier?: () => void;
  loadingEarlier: boolean;
}

export function Replies({ thread, items, sentId, onEarlier, loadingEarlier }: RepliesProps) {
  const list = useRef<FlashListRef<PostView>>(null);
  const animated = !useReducedMotion();
  const replies = [...items].reverse();
  // The stored count includes replies that a block or a mute hides.
  const count = onEarlier ? thread.replyCount : replies.length;

  const arrivedId = items.find(({ id }) => id === sentId)?.id;
  useEffect(() => {
    if (arrivedId) list.current?.scrollToEnd({ animated });
  }, [arrivedId, animated]);

  const fresh = replies.filter(({ isNew }) => isNew);
  const [item] = fresh;
  const toNew = item && {
    label: t('lounge.thread.newReplies', { count: fresh.length }),
    onPress: () => list.current?.scrollToItem({ item, animated }),
  };

  return (
    <FlashList
      ref={list}
      data={replies}
      keyExtractor={({ id }) => id}
      renderItem={(row) => <Reply reply={row.item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.top}>
          <OpeningPost thread={thread} />
          <SectionLabel title={t('lounge.replies', { count })} action={toNew} />
          {count === 0 && !thread.locked && <Text tone="muted">{t('lounge.thread.first')}</Text>}
          {onEarlier && (
            <Button
              variant="secondary"
              size="small"
              label={t('lounge.thread.earlier')}
              loading={loadingEarlier}
              onPress={onEarlier}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg },
  top: { gap: space.lg, paddingBottom: space.lg },
});
