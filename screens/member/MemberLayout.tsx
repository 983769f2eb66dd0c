import { ChatUpkeep } from '@/components/chat/ChatUpkeep';
import { MatchCelebration } from '@/components/discover/MatchCelebration';
import { CommitteeNotices } from '@/components/moderation/CommitteeNotices';
import { PlainStack } from '@/components/shell/PlainStack';

export function MemberLayout() {
  return (
    <>
      <PlainStack />
      <MatchCelebration />
      <CommitteeNotices />
      <ChatUpkeep />
    </>
  );
}
