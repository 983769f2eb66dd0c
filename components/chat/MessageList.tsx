import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EarlierMessages } from '@/components/chat/EarlierMessages';
import { dismissOnDrag } from '@/components/chat/keys';
import { LatestButton } from '@/components/chat/LatestButton';
import { MessageBubble } from '@/components/chat/MessageBubble';
import { MessageMenu } from '@/components/chat/MessageMenu';
import { PhotoViewer } from '@/components/chat/PhotoViewer';
import { TypingBubble } from '@/components/chat/TypingBubble';
import { dayOf } from '@/components/chat/wording';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { Message } from '@/domain/chat/records';
import type { Bubble, Row } from '@/domain/chat/rows';
import { LIVE_MESSAGES } from '@/domain/chat/thread';
import type { PhotoRef } from '@/domain/photos';
import { useAnnouncement } from '@/hooks/chat/useAnnouncement';
import { useChatScroll } from '@/hooks/chat/useChatScroll';
import { useReceipts } from '@/hooks/chat/useReceipts';
import type { Earlier } from '@/hooks/chat/useThread';
import { t } from '@/i18n';

interface MessageListProps {
  matchId: string;
  name: string;
  rows: Row[];
  /** The other person's messages among the rows. */
  received: Message[];
  earlier: Earlier;
  typing: boolean;
  now: number;
}

/** Inverted, which FlashList cannot be, so that neither earlier messages nor the keyboard move it. */
export function MessageList(props: MessageListProps) {
  const { matchId, name, rows, received, earlier, typing, now } = props;
  const data = useMemo(() => [...rows].reverse(), [rows]);
  const { list, listProps, following, seenSeq, toLatest } = useChatScroll(rows, earlier);
  const [chosen, setChosen] = useState<Bubble | null>(null);
  const [viewed, setViewed] = useState<PhotoRef | null>(null);
  const seen = received.filter(({ seq }) => seq <= seenSeq);
  useReceipts(matchId, viewed ? undefined : seen.at(-1));
  useAnnouncement(name, received.at(-1));

  function draw(row: Row) {
    if (row.kind === 'bubble') {
      return (
        <MessageBubble row={row} name={name} now={now} onChoose={setChosen} onView={setViewed} />
      );
    }
    return (
      <Text variant="overline" tone="muted" align="center" style={styles.day}>
        {dayOf(row.at, now)}
      </Text>
    );
  }

  return (
    <View role="region" aria-label={t('chat.messages', { name })} style={styles.fill}>
      <FlatList
        inverted
        {...listProps}
        {...dismissOnDrag}
        ref={list}
        data={data}
        keyExtractor={({ id }) => id}
        initialNumToRender={LIVE_MESSAGES}
        windowSize={7}
        renderItem={({ item }) => draw(item)}
        ListHeaderComponent={typing ? <TypingBubble name={name} /> : null}
        ListFooterComponent={<EarlierMessages {...earlier} name={name} />}
      />
      {!following && <LatestButton count={received.length - seen.length} onPress={toLatest} />}
      {chosen && <MessageMenu bubble={chosen} now={now} onClose={() => setChosen(null)} />}
      <PhotoViewer photo={viewed} onClose={() => setViewed(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  day: { paddingVertical: space.sm },
});
