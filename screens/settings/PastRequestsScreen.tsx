import { useState } from 'react';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { SealedList } from '@/components/safety/SealedList';
import type { NamedMember } from '@/hooks/safety/block';
import { usePages } from '@/hooks/server/usePages';
import { useLingering } from '@/hooks/ui/useLingering';
import { t } from '@/i18n';
import { call } from '@/services/api';

export function PastRequestsScreen() {
  const pages = usePages('safety.pastRequests', {}, { staleTime: 0 });
  const [chosen, setChosen] = useState<NamedMember | null>(null);
  const seal = useLingering(chosen);
  return (
    <>
      <SealedList
        of="pastRequests"
        pages={pages}
        beganAt={({ sentAt }) => sentAt}
        onReport={setChosen}
      />
      {seal && (
        <ReportSheet
          visible={chosen !== null}
          onClose={() => setChosen(null)}
          title={t('safety.report.title', { name: seal.firstName })}
          hint={t('safety.pastRequests.evidence')}
          subjectId={seal.id}
          send={(report) => call('safety.reportPastRequest', { ...report, seal: seal.id })}
        />
      )}
    </>
  );
}
