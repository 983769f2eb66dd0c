import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Chat } from '@/components/chat/Chat';
import { NoChat } from '@/components/chat/NoChat';
import { MemberReportSheet } from '@/components/safety/MemberReportSheet';
import { useMatch } from '@/hooks/chat/useMatch';
import { leaveChat } from '@/hooks/chat/useUnmatch';
import type { NamedMember } from '@/hooks/safety/block';

export function ChatScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const match = useMatch(id);
  // Held outside the chat, so that the other person cannot close a report by ending the match.
  const [reported, setReported] = useState<NamedMember | null>(null);

  return (
    <>
      {match.data ? (
        <Chat key={id} match={match.data} onReport={setReported} />
      ) : (
        <NoChat query={match} />
      )}
      <MemberReportSheet
        offersBlock
        member={reported}
        onClose={() => setReported(null)}
        onBlocked={leaveChat}
      />
    </>
  );
}
