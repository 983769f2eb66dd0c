import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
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

const FROM_THE_BOTTOM = { startRenderingFromBottom: true };
const TYPING: Row = { kind: 'typing', id: 'typing', seq: 0 };

export function MessageList(props: MessageListProps) {
  const { matchId, name, rows, received, earlier, typing, now } = props;
  const data = useMemo(() => (typing ? [...rows, TYPING] : rows), [rows, typing]);
  const { list, listProps, following, seenSeq, toLatest } = useChatScroll(rows, earlier);
  const [chosen, setChosen] = useState<Bubble | null>(null);
  const [viewed, setViewed] = useState<PhotoRef | null>(null);
  const seen = received.filter(({ seq }) => seq <= seenSeq);
  useReceipts(matchId, viewed ? undefined : seen.at(-1));
  useAnnouncement(name, received.at(-1));

  function draw(row: Row) {
    if (row.kind === 'typing') return <TypingBubble name={name} />;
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
      <FlashList
        {...listProps}
        {...dismissOnDrag}
        ref={list}
        data={data}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => draw(item)}
        ListHeaderComponent={<EarlierMessages {...earlier} name={name} />}
        maintainVisibleContentPosition={FROM_THE_BOTTOM}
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
