import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { ChatHeader } from '@/components/chat/ChatHeader';
import { ChatSkeleton } from '@/components/chat/ChatSkeleton';
import { Composer } from '@/components/chat/Composer';
import { MessageList } from '@/components/chat/MessageList';
import { Starters } from '@/components/chat/Starters';
import { nameOn } from '@/components/chat/wording';
import { Screen } from '@/components/ui/Screen';
import { partnerIn } from '@/domain/chat/match';
import type { Match } from '@/domain/chat/records';
import { useRows } from '@/hooks/chat/useRows';
import { useThread } from '@/hooks/chat/useThread';
import { usePartnerTyping } from '@/hooks/chat/useTyping';
import { useCard } from '@/hooks/member/useCards';
import type { NamedMember } from '@/hooks/safety/block';
import { useMe } from '@/hooks/session/useMe';
import { useNow } from '@/hooks/session/useNow';
import { makeStyles } from '@/hooks/ui/makeStyles';

interface ChatProps {
  match: Match;
  onReport: (member: NamedMember) => void;
}

export function Chat({ match, onReport }: ChatProps) {
  const styles = useStyles();
  const partnerId = partnerIn(match, useMe().id);
  const { data: card, isLoading } = useCard(partnerId);
  const { messages, earlier } = useThread(match);
  const rows = useRows(match.id, messages);
  const received = messages?.filter(({ fromId }) => fromId === partnerId) ?? [];
  const typing = usePartnerTyping(match, received.at(-1)?.sentAt ?? 0);
  const now = useNow();
  const input = useRef<TextInput>(null);

  const beginning = messages ? (
    <Starters
      matchId={match.id}
      card={card}
      typing={typing}
      onChoose={() => input.current?.focus()}
    />
  ) : (
    <ChatSkeleton />
  );

  return (
    <Screen
      padded={false}
      contentStyle={styles.body}
      header={
        <ChatHeader
          match={match}
          card={card}
          isCardLoading={isLoading}
          now={now}
          onReport={onReport}
        />
      }
      footer={<Composer matchId={match.id} name={card?.firstName} input={input} />}
    >
      {rows.length === 0 ? (
        beginning
      ) : (
        <MessageList
          matchId={match.id}
          name={nameOn(card)}
          rows={rows}
          received={received}
          earlier={earlier}
          typing={typing}
          now={now}
        />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  body: { paddingTop: 0, borderTopWidth: 1, borderColor: colors.border },
}));
