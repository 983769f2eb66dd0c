import { useState } from 'react';
import { MemberReportSheet } from '@/components/safety/MemberReportSheet';
import { SealedList } from '@/components/safety/SealedList';
import type { NamedMember } from '@/hooks/safety/block';
import { usePages } from '@/hooks/server/usePages';

export function PastMatchesScreen() {
  const pages = usePages('safety.pastMatches', {}, { staleTime: 0 });
  const [reported, setReported] = useState<NamedMember | null>(null);
  return (
    <>
      <SealedList
        of="past"
        pages={pages}
        beganAt={({ matchedAt }) => matchedAt}
        onReport={setReported}
      />
      <MemberReportSheet member={reported} onClose={() => setReported(null)} />
    </>
  );
}
